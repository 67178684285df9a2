import type { NewRide, Ride } from '@parvis/core/api/rides';
import type { Violation } from '@parvis/core/messages/errors';
import type { Point } from '@parvis/core/rules/geo';
import { limits } from '@parvis/core/rules/limits';
import {
  getDestination,
  getOrigin,
  maxRideSeats,
  toRideEnds,
  validateDeparture,
  validateSeats,
} from '@parvis/core/rules/rides';
import { validateLength, validateRequiredText } from '@parvis/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/fields/ChoiceField';
import {
  DateTimeField,
  type LocalDateTime,
  toInstant,
  toLocalDateTime,
  validateLocalDateTime,
} from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { QueryState, UnavailableState } from '../../components/QueryState';
import { RideMap } from '../../components/rides/RideMap';
import { SectionCard } from '../../components/SectionCard';
import { submitForm, useField } from '../../lib/forms';
import { createId } from '../../lib/ids';
import { useDevicePosition } from '../../lib/position';
import { useRide, useRideCommands } from '../../services/rides';
import { FormPage } from '../../templates/FormPage';
import { PointField } from './PointField';

const defaultTime = '08:00';
const defaultSeats = 3;
const seatOptions = Array.from({ length: maxRideSeats }, (_value, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

type RideValues = Pick<Ride, 'originLabel' | 'destLabel' | 'seats' | 'note'> & {
  origin: Point | null;
  destination: Point | null;
  departAt: LocalDateTime;
};

function toRideValues(ride: Ride): RideValues {
  const { originLabel, destLabel, seats, note } = ride;
  return {
    originLabel,
    destLabel,
    seats,
    note,
    origin: getOrigin(ride),
    destination: getDestination(ride),
    departAt: toLocalDateTime(ride.departAt),
  };
}

/** A new ride leaves tomorrow, or the day after `copiedRide` when that is still to come. */
function createRideValues(copiedRide?: Ride): RideValues {
  const { date } = toLocalDateTime(
    addDays(copiedRide?.departed === false ? copiedRide.departAt : new Date(), 1),
  );
  if (!copiedRide)
    return {
      originLabel: '',
      destLabel: '',
      origin: null,
      destination: null,
      seats: defaultSeats,
      note: '',
      departAt: { date, time: defaultTime },
    };
  const values = toRideValues(copiedRide);
  return { ...values, departAt: { ...values.departAt, date } };
}

function validateLabel(text: string): Violation | null {
  return validateRequiredText(text, limits.nameLength);
}

function validatePoint(point: Point | null): Violation | null {
  return point ? null : { code: 'ride_point_required' };
}

type FormProps = {
  initialValues: RideValues;
  acceptedCount?: number;
  submitLabel: string;
  onSave: (ride: NewRide) => Promise<void>;
};

function RideForm({ initialValues, acceptedCount = 0, submitLabel, onSave }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { position } = useDevicePosition({ shouldPrompt: false });
  const form = useForm({ defaultValues: initialValues });
  const originLabelField = useField(form, 'originLabel', validateLabel);
  const originField = useField(form, 'origin', validatePoint);
  const destLabelField = useField(form, 'destLabel', validateLabel);
  const destinationField = useField(form, 'destination', validatePoint);
  const departAtField = useField(
    form,
    'departAt',
    (value) => validateLocalDateTime(value) ?? validateDeparture(toInstant(value), new Date()),
  );
  const seatsField = useField(form, 'seats', (seats) => validateSeats(seats, acceptedCount));
  const noteField = useField(form, 'note', (text) => validateLength(text, limits.noteLength));
  const origin = originField.value;
  const destination = destinationField.value;

  function handleSwap(): void {
    originLabelField.onChange(destLabelField.value);
    destLabelField.onChange(originLabelField.value);
    originField.onChange(destination);
    destinationField.onChange(origin);
  }

  async function saveRide({ originLabel, destLabel, seats, note, departAt }: RideValues): Promise<void> {
    if (origin && destination)
      await onSave({
        originLabel,
        destLabel,
        seats,
        note,
        ...toRideEnds(origin, destination),
        departAt: toInstant(departAt),
      });
  }

  return (
    <FormPage
      isDirty={form.formState.isDirty}
      actions={[{ label: submitLabel, run: () => submitForm(form, saveRide) }]}
    >
      <Notice
        message={t(
          'All colleagues can read what you type here, so name a landmark rather than your home. Only your passengers see the exact points.',
        )}
      />
      <SectionCard>
        <TextField {...originLabelField} label={t('Leaving from')} />
        <PointField {...originField} label={t('Meeting point')} otherEnd={destination} position={position} />
        <TextField {...destLabelField} label={t('Going to')} />
        <PointField {...destinationField} label={t('Drop-off point')} otherEnd={origin} position={position} />
        {origin && destination && (
          <>
            <RideMap
              focus={[origin, destination]}
              routes={[{ id: 'preview', label: t('Meeting point'), origin, destination }]}
              style={styles.map}
            />
            <Button
              variant="secondary"
              icon={ArrowUpDown}
              label={t('Swap the direction')}
              onPress={handleSwap}
            />
          </>
        )}
      </SectionCard>
      <SectionCard>
        <DateTimeField {...departAtField} label={t('Date')} timeLabel={t('Leaving at')} />
        <ChoiceField {...seatsField} label={t('Seats for passengers')} options={seatOptions} />
        <TextField
          {...noteField}
          label={t('Good to know (optional)')}
          hint={t('Your car, room for luggage, stops on the way.')}
          lineCount={2}
        />
      </SectionCard>
    </FormPage>
  );
}

export function NewRideScreen({ copyId }: { copyId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { createRide } = useRideCommands();
  const [id] = useState(createId);
  const copyQuery = useRide(copyId ?? null);

  async function handleSave(ride: NewRide): Promise<void> {
    await createRide({ ...ride, id });
    navigation.replace('Ride', { id });
  }

  function renderForm(copiedRide?: Ride): ReactNode {
    return (
      <RideForm
        initialValues={createRideValues(copiedRide)}
        submitLabel={t('Offer the ride')}
        onSave={handleSave}
      />
    );
  }

  return copyId ? <QueryState query={copyQuery}>{renderForm}</QueryState> : renderForm();
}

export function EditRideScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const { updateRide } = useRideCommands();

  async function handleSave(ride: NewRide): Promise<void> {
    await updateRide(id, ride);
    navigation.popTo('Ride', { id });
  }

  return (
    <QueryState query={useRide(id)}>
      {(ride) =>
        ride.actions.includes('edit') ? (
          <RideForm
            initialValues={toRideValues(ride)}
            acceptedCount={ride.seats - ride.seatsLeft}
            submitLabel={t('Save')}
            onSave={handleSave}
          />
        ) : (
          <UnavailableState />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
