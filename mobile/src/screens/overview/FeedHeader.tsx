import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { SectionTitle } from '../../components/SectionCard';
import { useRefresh } from '../../lib/refresh';
import { space } from '../../theme';

type Props = {
  publishAction?: { label: string; onPress: () => void };
  hasNewPost: boolean;
  onRefresh: () => unknown;
};

export function FeedHeader({ publishAction, hasNewPost, onRefresh }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);
  return (
    <Column gap="sm" style={styles.header}>
      <Row gap="none">
        <Column grow>
          <SectionTitle title={t('Latest news')} link={publishAction} />
        </Column>
        <IconButton
          icon={Search}
          label={t('Search posts')}
          onPress={() => navigation.navigate('PostSearch')}
        />
        <IconButton icon={RefreshCw} label={t('Refresh')} disabled={isRefreshing} onPress={startRefresh} />
      </Row>
      {hasNewPost && <Button label={t('Show new posts')} busy={isRefreshing} onPress={startRefresh} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -space.sm },
});
