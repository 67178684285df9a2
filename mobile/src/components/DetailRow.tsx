import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Flex';
import { Text } from './Text';

type Props = { label: string; value: string };

export function DetailRow({ label, value }: Props): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <Text color="mutedText" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" selectable grow style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { textAlign: 'right' },
});
