import type { QueueName } from '@parvis/core/rules/approvals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/ProfileContext';
import { type Option, SegmentedControl } from '../SegmentedControl';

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
