import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Button } from './Button';
import { Column } from './Flex';
import { type IconType, IconWell } from './Icon';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconType;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" style={styles.container}>
      <IconWell icon={icon} size={56} />
      <Column gap="xs">
        <Text variant="title" centered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="mutedText" centered>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', maxWidth: 400, paddingHorizontal: space.xl, paddingVertical: space.xxl },
});
