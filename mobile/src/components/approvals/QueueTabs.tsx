import type { QueueName } from '@parvis/core/rules/approvals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import type { TranslationKey } from '../../i18n';
import { type Option, SegmentedControl } from '../SegmentedControl';

export const emptyMessageByQueue: Record<QueueName, TranslationKey> = {
  to_review: 'Nothing is waiting for your decision.',
  to_pay: 'Nothing is waiting for payment.',
  with_managers: 'Nothing is waiting for a manager.',
  history: 'Decisions will be listed here.',
};

type Props = { value: QueueName; onChange: (queue: QueueName) => void };

export function QueueTabs(props: Props): ReactNode {
  const { t } = useTranslation();
  const hrOptions: Option<QueueName>[] = [
    { value: 'to_pay', label: t('To pay') },
    { value: 'with_managers', label: t('With managers') },
  ];
  const options: Option<QueueName>[] = [
    { value: 'to_review', label: t('To review') },
    ...(useProfile().role === 'hr' ? hrOptions : []),
    { value: 'history', label: t('History') },
  ];
  return <SegmentedControl {...props} options={options} />;
}
