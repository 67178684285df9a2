import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../context/PreferencesContext';
import { radius, type Tone, toneColors } from '../theme';
import { Column, Row } from './Flex';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';

type Props = { message: string; title?: string; tone?: Tone; icon?: IconType };

export function Notice({ message, title, tone = 'primary', icon }: Props): ReactNode {
  const colors = useColors();
  const { fill, text } = toneColors[tone];
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} color={text} />
      <Column gap="none" grow>
        {title !== undefined && (
          <Text variant="strong" color={text}>
            {title}
          </Text>
        )}
        <Text color={text}>{message}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: radius.md },
});
