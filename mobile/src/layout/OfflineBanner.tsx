import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../components/Flex';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createStyleHook } from '../context/PreferencesContext';
import { useIsOnline } from '../lib/connectivity';
import { useUnsentCount } from '../services/outbox';
import { space } from '../theme';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unsentCount = useUnsentCount();
  if (useIsOnline()) return null;
  return (
    <Row role="status" aria-live="polite" justify="center" style={styles.banner}>
      <Icon icon={CloudOff} color="warningText" size={16} />
      <Text variant="captionStrong" color="warningText">
        {t('Offline')}
      </Text>
      {unsentCount > 0 && (
        <Text variant="caption" color="warningText">
          {t('{{unsentCount}} waiting to be sent', { unsentCount })}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    banner: { padding: space.sm, backgroundColor: colors.warningFill },
  }),
);
