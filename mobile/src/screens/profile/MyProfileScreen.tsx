import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { useSessionControls } from '../../context/SessionContext';
import { useSession } from '../../lib/session';
import { useUnsentCount } from '../../services/outbox';
import { ScrollPage } from '../../templates/ScrollPage';
import { DataExportCard } from './DataExportCard';
import { IdentityCard } from './IdentityCard';
import { AlertSettingsCard, DisplaySettingsCard } from './SettingsCards';

function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { signOut } = useSessionControls();
  const unsentCount = useUnsentCount();
  const message =
    unsentCount > 0
      ? t('{{count}} items have not been sent and will be lost.', { count: unsentCount })
      : t('Your data will be removed from this device.');
  return (
    <ActionBar
      actions={[
        {
          label: t('Sign out'),
          icon: LogOut,
          variant: 'danger',
          worksOffline: true,
          confirmation: { title: t('Sign out?'), message },
          run: () => signOut(session),
        },
      ]}
    />
  );
}

export function MyProfileScreen(): ReactNode {
  return (
    <ScrollPage>
      <IdentityCard />
      <AlertSettingsCard />
      <DisplaySettingsCard />
      <DataExportCard />
      <SignOutButton />
    </ScrollPage>
  );
}
