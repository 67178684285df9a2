import type { EventDetail } from '@parvis/core/api/events';
import type { Violation } from '@parvis/core/messages/errors';
import { addDays } from '@parvis/core/rules/dates';
import { eventLimits, validateEventCapacity, validateEventEnd } from '@parvis/core/rules/events';
import { limits } from '@parvis/core/rules/limits';
import { validateLength, validateRequiredText } from '@parvis/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateTimeField,
  type LocalDateTime,
  toInstant,
  toLocalDateTime,
  validateLocalDateTime,
} from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { useCompanyToday } from '../../context/ProfileContext';
import { submitForm, useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useEvent, useEventCommands } from '../../services/events';
import { FormPage } from '../../templates/FormPage';

type EventValues = {
  title: string;
  description: string;
  place: string;
  capacity: string;
  startAt: LocalDateTime;
  endAt: LocalDateTime;
};

function createEmptyValues(today: string): EventValues {
  const date = addDays(today, 7);
  return {
    title: '',
    description: '',
    place: '',
    capacity: '',
    startAt: { date, time: '18:00' },
    endAt: { date, time: '20:00' },
  };
}

function toEventValues({ title, description, place, capacity, startAt, endAt }: EventDetail): EventValues {
  return {
    title,
    description,
    place,
    capacity: String(capacity),
    startAt: toLocalDateTime(startAt),
    endAt: toLocalDateTime(endAt),
  };
}

/** Returns `NaN` unless `text` holds only digits. */
function parseCapacity(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

function validateEndField(endAt: LocalDateTime, { startAt }: EventValues): Violation | null {
  if (validateLocalDateTime(startAt)) return validateLocalDateTime(endAt);
  return validateLocalDateTime(endAt) ?? validateEventEnd(toInstant(startAt), toInstant(endAt), new Date());
}

function EventForm({ event }: { event?: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const today = useCompanyToday();
  const { createEvent, updateEvent } = useEventCommands();
  const [id] = useState(() => event?.id ?? createId());

  const form = useForm({ defaultValues: event ? toEventValues(event) : createEmptyValues(today) });
  const title = useField(form, 'title', (text) => validateRequiredText(text, limits.nameLength));
  const description = useField(form, 'description', (text) =>
    validateLength(text, eventLimits.descriptionLength),
  );
  const place = useField(form, 'place', (text) => validateRequiredText(text, eventLimits.placeLength));
  const capacity = useField(form, 'capacity', (text) =>
    validateEventCapacity(parseCapacity(text), event?.registeredCount ?? 0),
  );
  const startAt = useField(form, 'startAt', validateLocalDateTime);
  const endAt = useField(form, 'endAt', validateEndField);

  function handleStartChange(value: LocalDateTime): void {
    const isSingleDay = endAt.value.date === startAt.value.date;
    startAt.onChange(value);
    if (isSingleDay) endAt.onChange({ ...endAt.value, date: value.date });
  }

  async function handleSave(values: EventValues): Promise<void> {
    const fields = {
      ...values,
      capacity: parseCapacity(values.capacity),
      startAt: toInstant(values.startAt),
      endAt: toInstant(values.endAt),
    };
    await (event ? updateEvent(id, fields) : createEvent({ ...fields, id }));
    navigation.popTo('Event', { id });
  }

  return (
    <FormPage
      isDirty={form.formState.isDirty}
      actions={[
        { label: event ? t('Save') : t('Publish the event'), run: () => submitForm(form, handleSave) },
      ]}
    >
      <SectionCard>
        <TextField {...title} label={t('Title')} />
        <TextField {...place} label={t('Place')} />
        <TextField
          {...capacity}
          label={t('Number of seats')}
          inputMode="numeric"
          hint={t('Once they are taken, people join a waitlist.')}
        />
        <DateTimeField
          {...startAt}
          label={t('Start date')}
          timeLabel={t('Start time')}
          onChange={handleStartChange}
        />
        <DateTimeField {...endAt} label={t('End date')} timeLabel={t('End time')} />
        <TextField {...description} label={t('Description (optional)')} lineCount={4} />
      </SectionCard>
      <Notice
        message={
          event
            ? t('If the time or place changes, everyone registered or on the waitlist is told.')
            : t('Everyone in the company will be notified.')
        }
      />
    </FormPage>
  );
}

export function NewEventScreen(): ReactNode {
  return <EventForm />;
}

type Props = { id: string };

export function EditEventScreen({ id }: Props): ReactNode {
  return <QueryState query={useEvent(id)}>{(event) => <EventForm event={event} />}</QueryState>;
}
