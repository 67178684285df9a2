import type { Departure } from '@parvis/core/api/leavers';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { Text } from '../../components/Text';
import { useFormatters } from '../../lib/formatters';
import { useLeaverCommands } from '../../services/leavers';

type Props = { departure: Departure };

export function ErasureCard({ departure: { person, actions } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatViolation } = useFormatters();
  const { eraseUser } = useLeaverCommands(person.id);
  const confirmation = {
    title: t('Erase the data of {{name}}?', { name: person.name }),
    message: t('This cannot be undone, and the account can never be reactivated.'),
  };
  return (
    <SectionCard title={t('Personal data')}>
      <Text color="secondaryText">
        {t(
          'Erasing removes their name, contact details, photo, salary, bank details and what they shared with colleagues. Accounting records stay.',
        )}
      </Text>
      {actions.includes('erase') ? (
        <ActionBar
          actions={[
            {
              label: t('Erase personal data'),
              icon: Eraser,
              variant: 'danger',
              confirmation,
              run: eraseUser,
            },
          ]}
        />
      ) : (
        <Notice message={formatViolation({ code: 'privacy_money_owed' })} />
      )}
    </SectionCard>
  );
}
