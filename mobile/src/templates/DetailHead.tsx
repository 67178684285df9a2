import type { Person } from '@parvis/core/api/people';
import type { ReactNode } from 'react';
import { Avatar } from '../components/Avatar';
import { Column, Row } from '../components/Flex';
import { SectionCard } from '../components/SectionCard';
import { Text } from '../components/Text';

type Props = {
  title: string;
  amount?: string;
  caption?: string;
  person?: Person;
  status?: ReactNode;
  children?: ReactNode;
};

/** The centred card that opens a detail screen. `children` are its label and value rows. */
export function DetailHead({ title, amount, caption, person, status, children }: Props): ReactNode {
  return (
    <SectionCard>
      <Column gap="sm" align="center">
        {person && (
          <Row>
            <Avatar person={person} size={28} />
            <Text variant="label" color="secondaryText">
              {person.name}
            </Text>
          </Row>
        )}
        <Text role="heading" aria-level={2} variant={amount === undefined ? 'heading' : 'title'} centered>
          {title}
        </Text>
        {amount !== undefined && (
          <Text variant="display" centered>
            {amount}
          </Text>
        )}
        {caption !== undefined && (
          <Text color="mutedText" centered>
            {caption}
          </Text>
        )}
        {status}
      </Column>
      {children}
    </SectionCard>
  );
}
