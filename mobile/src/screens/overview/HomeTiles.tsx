import type { Home } from '@parvis/core/api/overview';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Flex';
import { Tile } from '../../components/Tile';
import { useProfile } from '../../context/ProfileContext';
import { formatCount } from '../../lib/formatters';

type Props = { home: Home };

export function HomeTiles({ home: { counts } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();
  return (
    <Row align="stretch" wrap>
      {role !== 'employee' && (
        <Tile
          icon={ClipboardCheck}
          color="warning"
          label={t('To review')}
          value={formatCount(counts.toReview)}
          onPress={() => navigation.navigate('Main', { screen: 'Approvals', params: { queue: 'to_review' } })}
        />
      )}
      {role === 'hr' && (
        <Tile
          icon={Banknote}
          color="success"
          label={t('To pay')}
          value={formatCount(counts.toPay)}
          onPress={() => navigation.navigate('Main', { screen: 'Approvals', params: { queue: 'to_pay' } })}
        />
      )}
      <Tile
        icon={FilePen}
        color="primaryText"
        label={t('My drafts')}
        value={formatCount(counts.drafts)}
        onPress={() => navigation.navigate('Main', { screen: 'Expenses', params: { stage: 'drafts' } })}
      />
      <Tile
        icon={Hourglass}
        color="violet"
        label={t('In progress')}
        value={formatCount(counts.inProgress)}
        onPress={() => navigation.navigate('Main', { screen: 'Expenses', params: { stage: 'in_progress' } })}
      />
    </Row>
  );
}
