import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useFormatters } from '../../lib/formatters';
import type { FieldProps } from '../../lib/forms';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { PickerBox } from './PickerBox';

/** The value is `YYYY-MM-DD`, or `HH:mm` in `time` mode, or empty. */
export type DateFieldProps = FieldProps<string> & { mode?: 'date' | 'time' };

export function DateField({ label, value, onChange, error, hint, mode = 'date' }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatPlainDate, language } = useFormatters();
  const [iosSelection, setIosSelection] = useState<Date | null>(null);
  const isDate = mode === 'date';

  function commitSelection(selection: Date): void {
    onChange(format(selection, isDate ? 'yyyy-MM-dd' : 'HH:mm'));
    setIosSelection(null);
  }

  function handleOpen(): void {
    Keyboard.dismiss();
    const selection = value ? parseISO(isDate ? value : `2000-01-01T${value}`) : new Date();
    if (Platform.OS === 'ios') return setIosSelection(selection);
    DateTimePickerAndroid.open({
      mode,
      value: selection,
      is24Hour: true,
      onValueChange: (_event, date) => commitSelection(date),
    });
  }

  const text = isDate && value ? formatPlainDate(value) : value;
  return (
    <>
      <PickerBox
        label={label}
        text={text || undefined}
        error={error}
        hint={hint}
        icon={isDate ? Calendar : Clock}
        onPress={handleOpen}
      />
      {iosSelection && (
        <Dialog
          title={label}
          onClose={() => setIosSelection(null)}
          footer={<Button label={t('Done')} onPress={() => commitSelection(iosSelection)} />}
        >
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            locale={language}
            value={iosSelection}
            onValueChange={(_event, date) => setIosSelection(date)}
          />
        </Dialog>
      )}
    </>
  );
}
