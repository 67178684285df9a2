import type { CSSProperties, ReactNode } from 'react';
import { useColors } from '../../context/PreferencesContext';
import { radius, sizes, typography } from '../../theme';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './FieldFrame';

export function DateField({
  label,
  value,
  onChange,
  error,
  hint,
  inputRef,
  mode = 'date',
}: DateFieldProps): ReactNode {
  const colors = useColors();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minWidth: 0,
    minHeight: sizes.control,
    padding: '0 12px',
    border: `1px solid ${error === undefined ? colors.border : colors.danger}`,
    borderRadius: radius.md,
    outlineColor: colors.primary,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.paragraph.fontSize,
    fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  };
  // `max` limits the year to four digits.
  const max = mode === 'date' ? '2100-12-31' : undefined;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </FieldFrame>
  );
}
