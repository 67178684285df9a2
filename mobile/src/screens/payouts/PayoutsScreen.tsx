import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { RunCard } from '../../components/payouts/RunCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePayoutRuns } from '../../services/payouts';
import { ListPage } from '../../templates/ListPage';
import { NextRunPage } from './NextRunPage';

function RunHistoryPage({ toolbar }: { toolbar: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = usePayoutRuns();
  return (
    <ListPage
      query={query}
      items={query.data}
      header={toolbar}
      renderItem={(run) => <RunCard run={run} />}
      empty={{
        icon: Landmark,
        title: t('No runs yet'),
        message: t('Each run that you create stays here, with its files.'),
      }}
    />
  );
}

export function PayoutsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState('next');
  const toolbar = (
    <Row gap="xs">
      <Column grow>
        <SegmentedControl
          value={tab}
          onChange={setTab}
          options={[
            { value: 'next', label: t('Next run') },
            { value: 'history', label: t('History') },
          ]}
        />
      </Column>
      <IconButton
        icon={Settings}
        label={t('Payout settings')}
        onPress={() => navigation.navigate('PayoutSettings')}
      />
    </Row>
  );
  return tab === 'next' ? <NextRunPage toolbar={toolbar} /> : <RunHistoryPage toolbar={toolbar} />;
}
