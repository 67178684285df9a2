import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../context/PreferencesContext';
import { radius, sizes, space, typography } from '../../theme';
import { Column } from '../Flex';
import { Text } from '../Text';

type Props = { label: string; error?: string; hint?: string; children: ReactNode };

export function FieldFrame({ label, error, hint, children }: Props): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="dangerText">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useInputStyles = createStyleHook((colors) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: sizes.control,
      paddingHorizontal: 12,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalidBox: { borderColor: colors.danger, boxShadow: 'none' },
    // The box shows the focus instead of the browser's outline.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.control - 2,
      padding: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.text,
      fontSize: typography.paragraph.fontSize,
    },
    multilineInput: {
      paddingVertical: 12,
      lineHeight: typography.title.lineHeight,
      textAlignVertical: 'top',
    },
  }),
);
