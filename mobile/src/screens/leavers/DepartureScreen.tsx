import type { Departure } from '@parvis/core/api/leavers';
import type { Person } from '@parvis/core/api/people';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBar, type Actions } from '../../components/ActionBar';
import { PersonField } from '../../components/fields/PersonField';
import { QueryState } from '../../components/QueryState';
import { SectionCard } from '../../components/SectionCard';
import { DetailRow } from '../../components/DetailRow';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../lib/formatters';
import { submitForm, useField } from '../../lib/forms';
import { useDeparture, useLeaverCommands } from '../../services/leavers';
import { DetailHead } from '../../templates/DetailHead';
import { ScrollPage } from '../../templates/ScrollPage';
import { CommitmentsCard } from './CommitmentsCard';
import { CompanyCardSection } from './CompanyCardSection';
import { ErasureCard } from './ErasureCard';
import { MoneyCard } from './MoneyCard';

function DepartureHead({
  departure: { person, active, leftAt, erasedAt },
}: {
  departure: Departure;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  if (active)
    return (
      <DetailHead
        person={person}
        title={t('Before they leave')}
        caption={t('Check what is still open. Nothing changes until you confirm.')}
      />
    );
  if (erasedAt)
    return (
      <DetailHead person={person} title={t('Personal data erased')} caption={formatDateTime(erasedAt)} />
    );
  return (
    <DetailHead
      person={person}
      title={t('Has left the company')}
      caption={leftAt ? formatDateTime(leftAt) : undefined}
    />
  );
}

function DepartureDetail({
  departure,
  onRefresh,
}: {
  departure: Departure;
  onRefresh: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatNumber } = useFormatters();
  const { person, active, actions, directReportCount, waitingReviewCount } = departure;
  const { deactivateUser, reactivateUser } = useLeaverCommands(person.id);
  const form = useForm<{ newManager: Person | null }>({ defaultValues: { newManager: null } });
  const newManagerField = useField(form, 'newManager');

  async function handleDeactivate(): Promise<void> {
    await submitForm(form, ({ newManager }) => deactivateUser({ newManagerId: newManager?.id }));
    form.reset();
  }

  async function handleReactivate(): Promise<void> {
    await reactivateUser();
    showToast(t('{{name}} can sign in again', { name: person.name }));
  }

  const footerActions: Actions = [
    actions.includes('deactivate') && {
      label: t('Confirm departure'),
      icon: UserMinus,
      variant: 'danger',
      confirmation: {
        title: t('Is {{name}} leaving now?', { name: person.name }),
        message: t(
          'They are signed out on every device at once. Money owed either way stays on this screen.',
        ),
      },
      run: handleDeactivate,
    },
    actions.includes('reactivate') && {
      label: t('Reactivate'),
      icon: UserCheck,
      variant: 'secondary',
      confirmation: {
        title: t('Reactivate {{name}}?', { name: person.name }),
        message: t(
          'They can sign in again. A frozen card stays frozen until you unfreeze it, and what was cancelled or handed over is not restored.',
        ),
      },
      run: handleReactivate,
    },
  ];
  return (
    <ScrollPage actions={footerActions} onRefresh={onRefresh}>
      <DepartureHead departure={departure} />
      {directReportCount > 0 && (
        <SectionCard title={t('Direct reports')}>
          <DetailRow label={t('Team size')} value={formatNumber(directReportCount)} />
          {waitingReviewCount > 0 && (
            <DetailRow label={t('Requests to review')} value={formatNumber(waitingReviewCount)} />
          )}
          <PersonField
            {...newManagerField}
            clearable
            label={t('New manager (optional)')}
            hint={t('Without a manager, their requests go to HR.')}
            excludedIds={[person.id]}
          />
          {!active && newManagerField.value && (
            <ActionBar actions={[{ label: t('Hand over the team'), run: handleDeactivate }]} />
          )}
        </SectionCard>
      )}
      <MoneyCard departure={departure} />
      <CompanyCardSection departure={departure} />
      <CommitmentsCard departure={departure} />
      {!active && departure.erasedAt === null && <ErasureCard departure={departure} />}
    </ScrollPage>
  );
}

type Props = { id: string };

export function DepartureScreen({ id }: Props): ReactNode {
  const query = useDeparture(id);
  return (
    <QueryState query={query}>
      {(departure) => <DepartureDetail departure={departure} onRefresh={query.refetch} />}
    </QueryState>
  );
}
