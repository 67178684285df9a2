import type { StaffMember } from '@parvis/core/api/people';
import { validateInvitation } from '@parvis/core/rules/people';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/ActionBar';
import { useToast } from '../../context/ToastContext';
import { usePeopleCommands } from '../../services/people';

/** Returns a function that builds the action, or `false` for a person who cannot be invited. */
export function useInviteAction(): (person: StaffMember) => Action | false {
  const { t } = useTranslation();
  const showToast = useToast();
  const { inviteUser } = usePeopleCommands();
  return (person) =>
    validateInvitation(person) === null && {
      label: person.invitedAt ? t('Invite again') : t('Invite by e-mail'),
      icon: Mail,
      variant: 'secondary',
      run: () =>
        inviteUser(person.id).then(() =>
          showToast(t('{{count}} invitations are on their way', { count: 1 })),
        ),
    };
}
