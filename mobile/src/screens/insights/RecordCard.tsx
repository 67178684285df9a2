import type { Person } from '@parvis/core/api/people';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Flex';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useProfile } from '../../context/ProfileContext';
import { useFormatters } from '../../lib/formatters';

/** `cents` is in the company's currency. */
type Props = {
  owner: Person;
  title: string;
  dateLabel: string;
  cents: number;
  pillLabel?: string;
  onPress: () => void;
};

export function RecordCard({ owner, title, dateLabel, cents, pillLabel, onPress }: Props): ReactNode {
  const { currency } = useProfile().company;
  const { formatMoney } = useFormatters();
  return (
    <ListCard onPress={onPress}>
      <Row wrap>
        <Avatar person={owner} />
        <Column gap="none" reflow>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {owner.name}
          </Text>
          <Text variant="caption" color="mutedText">
            {dateLabel}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Text variant="title">{formatMoney(cents, currency)}</Text>
          {pillLabel !== undefined && (
            <Row>
              <Pill label={pillLabel} />
            </Row>
          )}
        </Column>
      </Row>
    </ListCard>
  );
}
