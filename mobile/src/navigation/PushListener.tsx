import { useEffect, useEffectEvent } from 'react';
import { useProfile } from '../context/ProfileContext';
import { usePushGateway } from '../context/PushGatewayContext';
import { invalidateTopics } from '../lib/queryCache';
import { useSession } from '../lib/session';
import { useNotificationOpener } from '../services/notifications';

export function PushListener(): null {
  const gateway = usePushGateway();
  const { token, queryClient } = useSession();
  const { pushEnabled } = useProfile();
  const openNotification = useEffectEvent(useNotificationOpener());

  useEffect(() => gateway?.onOpen((notification) => openNotification(notification)), [gateway]);
  useEffect(
    () => gateway?.onReceive(() => void invalidateTopics(queryClient, ['notifications'])),
    [gateway, queryClient],
  );
  useEffect(() => {
    if (!gateway || !pushEnabled) return;
    gateway.register(token);
    return () => gateway.unregister?.();
  }, [gateway, token, pushEnabled]);

  return null;
}
