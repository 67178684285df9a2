import type { Notification } from '@parvis/core/api/notifications';
import { palettes, radius, sizes, space, typography } from '@parvis/mobile/src/theme';
import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import type { SocketPushGateway } from './SocketPushGateway';

const bannerDurationMs = 6000;

type Props = { gateway: SocketPushGateway };

export function PushBanner({ gateway }: Props): ReactNode {
  const [notification, setNotification] = useState<Notification | null>(null);

  useEffect(() => gateway.onReceive(setNotification), [gateway]);
  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), bannerDurationMs);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <Pressable
      role="button"
      style={styles.banner}
      onPress={() => {
        gateway.openNotification(notification);
        setNotification(null);
      }}
    >
      <Text style={styles.title}>Parvis</Text>
      <Text style={styles.text}>{notification.text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: sizes.header + space.sm,
    end: '4%',
    width: '92%',
    maxWidth: 420,
    padding: space.md,
    borderRadius: radius.xl,
    backgroundColor: palettes.dark.border,
  },
  title: { ...typography.strong, color: palettes.dark.text },
  text: { ...typography.body, color: palettes.dark.secondaryText },
});
