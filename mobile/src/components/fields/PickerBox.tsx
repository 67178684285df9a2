import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconType } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, useInputStyles } from './FieldFrame';

type Props = {
  label: string;
  text?: string;
  error?: string;
  hint?: string;
  icon?: IconType;
  onPress: () => void;
};

/** A field that opens a picker. */
export function PickerBox({ label, text, error, hint, icon = ChevronDown, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const shownText = text ?? t('Choose');
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${shownText}`}
        onPress={onPress}
        style={[styles.box, error !== undefined && styles.invalidBox]}
      >
        <Text variant="paragraph" color={text === undefined ? 'mutedText' : 'text'} numberOfLines={1} grow>
          {shownText}
        </Text>
        <Icon icon={icon} color="mutedText" size={18} />
      </Touchable>
    </FieldFrame>
  );
}
