import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Row } from './Flex';
import { Text } from './Text';

type Props = { label: string; value: string };

/** A value that does not fit beside its label goes below it. */
export function DetailRow({ label, value }: Props): ReactNode {
  return (
    <Row gap="none" justify="space-between" wrap>
      <Text color="mutedText" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { paddingEnd: space.md },
});
