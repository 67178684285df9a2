import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { apiUrl } from '../config/api';
import { useIsOnline } from '../lib/connectivity';
import { useSession } from '../lib/session';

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
