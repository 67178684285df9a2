import type { Person } from '@parvis/core/api/people';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../theme';
import { Avatar } from './Avatar';
import { Column, Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `trailing` sits outside the pressable area, so it can hold a control of its own. */
type Props = { person: Person; caption?: string; trailing?: ReactNode; onPress?: () => void };

export function PersonRow({ person, caption, trailing, onPress }: Props): ReactNode {
  const identity = (
    <Row grow style={styles.identity}>
      <Avatar person={person} />
      <Column gap="none" grow>
        <Text variant="strong">{person.name}</Text>
        {Boolean(caption) && (
          <Text variant="caption" color="mutedText">
            {caption}
          </Text>
        )}
      </Column>
    </Row>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.target}>
          {identity}
        </Touchable>
      ) : (
        identity
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 12, minHeight: sizes.control },
  target: { flex: 1, flexDirection: 'row', outlineOffset: -2 },
});
