import type { QueueName } from '@parvis/core/rules/approvals';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AdvanceCard } from '../../components/advances/AdvanceCard';
import { emptyMessageByQueue, QueueTabs } from '../../components/approvals/QueueTabs';
import { SwitchField } from '../../components/fields/SwitchField';
import { useProfile } from '../../context/ProfileContext';
import { useAdvanceQueue } from '../../services/advances';
import { ListPage } from '../../templates/ListPage';

type Props = { queue?: QueueName };

export function AdvanceQueueScreen({ queue = 'to_review' }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOutstandingOnly, setIsOutstandingOnly] = useState(false);
  const hasFilter = useProfile().role === 'hr' && queue === 'history';
  const query = useAdvanceQueue(queue, hasFilter && isOutstandingOnly);
  const header = (
    <>
      <QueueTabs
        value={queue}
        onChange={(value) =>
          navigation.navigate('Main', { screen: 'AdvanceQueue', params: { queue: value } })
        }
      />
      {hasFilter && (
        <SwitchField
          label={t('Only those still being repaid')}
          value={isOutstandingOnly}
          onChange={setIsOutstandingOnly}
        />
      )}
    </>
  );
  return (
    <ListPage
      query={query}
      items={query.data}
      header={header}
      renderItem={(request) => <AdvanceCard request={request} />}
      empty={{ icon: HandCoins, title: t('No loans or advances'), message: t(emptyMessageByQueue[queue]) }}
    />
  );
}
