import { type ReactNode, use, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '../../context/PreferencesContext';
import { type FieldProps, SubmitContext } from '../../lib/forms';
import { scaleWithText } from '../../theme';
import { Icon, type IconType } from '../Icon';
import { FieldFrame, useInputStyles } from './FieldFrame';

const lineHeight = 24;

type Props = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'style'> & {
    icon?: IconType;
    trailing?: ReactNode;
    lineCount?: number;
  };

/** The input without a visible label. */
export function TextBox({
  label,
  onChange,
  error,
  inputRef,
  icon,
  trailing,
  lineCount,
  ...inputProps
}: Omit<Props, 'hint'>): ReactNode {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const multilineStyle = lineCount !== undefined && [
    styles.multilineInput,
    { minHeight: scaleWithText((lineCount + 1) * lineHeight) },
  ];
  return (
    <View style={[styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox]}>
      {icon && <Icon icon={icon} color="mutedText" size={18} />}
      <TextInput
        {...inputProps}
        ref={inputRef}
        aria-label={label}
        aria-invalid={error !== undefined}
        multiline={lineCount !== undefined}
        placeholderTextColor={colors.mutedText}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, multilineStyle]}
      />
      {trailing}
    </View>
  );
}

export function TextField({ hint, ...props }: Props): ReactNode {
  const submitForm = use(SubmitContext);
  return (
    <FieldFrame label={props.label} error={props.error} hint={hint}>
      <TextBox onSubmitEditing={Platform.select({ web: submitForm })} {...props} />
    </FieldFrame>
  );
}
