import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Violation } from '@parvis/core/messages/errors';
import { validatePlainDate } from '@parvis/core/rules/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from '../../lib/forms';
import { Column, Row } from '../Flex';
import { DateField } from './DateField';
import { scaleWithText } from '../../theme';

/** In the device's time zone. Either part may be empty while it is being entered. */
export type LocalDateTime = { date: string; time: string };

export function toLocalDateTime(instant: string | Date): LocalDateTime {
  return { date: format(instant, 'yyyy-MM-dd'), time: format(instant, 'HH:mm') };
}

/** `value` must have passed `validateLocalDateTime`. */
export function toInstant({ date, time }: LocalDateTime): string {
  return parseISO(`${date}T${time}`).toISOString();
}

export function validateLocalDateTime({ date, time }: LocalDateTime): Violation | null {
  return validatePlainDate(date) ?? (time === '' ? { code: 'time_required' } : null);
}

type Props = FieldProps<LocalDateTime> & { timeLabel: string };

export function DateTimeField({ value, onChange, timeLabel, ...dateProps }: Props): ReactNode {
  return (
    <Row align="flex-start" wrap>
      <Column reflow>
        <DateField {...dateProps} value={value.date} onChange={(date) => onChange({ ...value, date })} />
      </Column>
      <View style={styles.time}>
        <DateField
          mode="time"
          label={timeLabel}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { width: '44%', minWidth: scaleWithText(110) },
});
