import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow } from '../../components/IconRow';
import { ListCard } from '../../components/ListCard';

export function FirstStepCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard edgeTone="primary">
      <IconRow
        icon={UserPlus}
        title={t('Start by adding your people')}
        caption={t('Import a file, or add them one by one.')}
        onPress={() => navigation.navigate('Main', { screen: 'People' })}
      />
    </ListCard>
  );
}
