import { Image, type ImageProps } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { apiUrl } from '../config/api';
import { useIsOnline } from '../lib/connectivity';
import { useSession } from '../lib/session';
import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyleHook } from '../context/PreferencesContext';

type Props = Pick<ImageProps, 'style' | 'contentFit' | 'contentPosition' | 'onLoad'> & {
  /** A file URL as the API returns it. */
  url: string;
  /** Empty for an image that adds nothing to the text beside it. */
  label: string;
  size?: 'thumbnail' | 'medium' | 'preview';
  page?: number;
  /** Keeps the image on the phone until sign-out. Never set it for someone else's receipt. */
  offline?: boolean;
};

function OfflinePlaceholder({ style }: Pick<Props, 'style'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Column gap="xs" align="center" style={[styles.placeholder, style]}>
      <Icon icon={CloudOff} color="secondaryText" />
      <Text variant="caption" color="secondaryText" centered>
        {t('Not available offline')}
      </Text>
    </Column>
  );
}

export function ApiImage({ url, label, size = 'preview', page = 1, offline, ...props }: Props): ReactNode {
  const { authHeaders } = useSession().api;
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => ({
      uri: `${apiUrl}${url}${url.includes('?') ? '&' : '?'}size=${size}&page=${page}`,
      headers: authHeaders,
    }),
    [url, size, page, authHeaders],
  );
  // A thumbnail is drawn over a fallback of its own.
  if (hasFailed && !isOnline && size !== 'thumbnail') return <OfflinePlaceholder style={props.style} />;

  // The key changes when the connection returns, which loads a failed image again.
  return (
    <Image
      {...props}
      key={String(hasFailed && isOnline)}
      source={source}
      accessibilityLabel={label}
      cachePolicy={offline ? 'memory-disk' : 'memory'}
      onError={() => setHasFailed(true)}
    />
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    placeholder: { paddingTop: 56, backgroundColor: colors.track },
  }),
);
