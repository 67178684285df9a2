import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../context/PreferencesContext';
import { isRejection, toRequestError } from '../lib/requestError';
import { space } from '../theme';
import { EmptyState } from './EmptyState';

export type QueryStatus<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => unknown;
};

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('Loading')}
      size="large"
      color={useColors().primary}
      style={styles.spinner}
    />
  );
}

export function UnavailableState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('No longer available')}
      message={t('It was removed, or you no longer have access to it.')}
    />
  );
}

/** Returns the data to show. Cached data outlives a failed refetch, but not the server's refusal. */
export function getVisibleData<Data>({ data, error }: QueryStatus<Data>): Data | undefined {
  return isRejection(error) ? undefined : data;
}

type Props<Data> = { query: QueryStatus<Data>; children: (data: Data) => ReactNode };

/** Renders `children` with the query's data, or its loading, offline or error state. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (query.isPaused)
    return (
      <EmptyState
        icon={CloudOff}
        title={t('Not available offline')}
        message={t('This will load as soon as you are connected.')}
      />
    );
  if (!query.error || query.isFetching) return <LoadingState />;

  const { body, message } = toRequestError(query.error);
  if (body?.code === 'not_found') return <UnavailableState />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('This could not be loaded')}
      message={message}
      action={{ label: t('Retry'), onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
