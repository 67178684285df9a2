import type { User } from '@parvis/core/api/people';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { labelByRole } from '../config/people';
import { Avatar } from './Avatar';
import { DetailRow } from './DetailRow';
import { Column } from './Flex';
import { Pill } from './Pill';
import { SectionCard } from './SectionCard';
import { Text } from './Text';

type Props = { user: User; children?: ReactNode };

export function UserCard({ user, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionCard>
      <Column gap="sm" align="center">
        <Avatar person={user} size={88} />
        <Text role="heading" aria-level={2} variant="heading" centered>
          {user.name}
        </Text>
        <Pill label={t(labelByRole[user.role])} tone="primary" />
      </Column>
      <DetailRow label={t('Work e-mail')} value={user.email} />
      {user.department !== '' && <DetailRow label={t('Department')} value={user.department} />}
      {children}
    </SectionCard>
  );
}
