import type { StaffMember } from '@parvis/core/api/people';
import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/IconRow';
import { SectionCard } from '../../components/SectionCard';

type Props = { person: StaffMember };

export function StaffMemberLinks({ person: { id, active } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <SectionCard>
      <IconRow
        icon={ScrollText}
        title={t('Audit log')}
        caption={t('Changes and decisions that involve them')}
        onPress={() => navigation.popTo('Main', { screen: 'AuditLog', params: { userId: id } })}
      />
      <IconRow
        icon={UserMinus}
        color="danger"
        title={t('Leaving the company')}
        caption={active ? t('See what is open, then confirm') : t('Money owed, reactivation and erasure')}
        onPress={() => navigation.navigate('Departure', { id })}
      />
    </SectionCard>
  );
}
