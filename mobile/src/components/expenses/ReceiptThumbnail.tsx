import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../context/PreferencesContext';
import type { LocalFile } from '../../lib/localFile';
import { radius } from '../../theme';
import { ApiImage } from '../ApiImage';
import { Icon } from '../Icon';

export const thumbnailSize = 48;

type Props = { url: string | null; file?: LocalFile | null };

export function ReceiptThumbnail({ url, file }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.thumbnail}>
      <Icon icon={FileText} color="mutedText" />
      {file?.contentType === 'image/jpeg' && (
        <Image
          source={file.uri}
          accessibilityLabel={t('Receipt')}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!file && url !== null && (
        <ApiImage
          url={url}
          size="thumbnail"
          label={t('Receipt')}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    thumbnail: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      width: thumbnailSize,
      height: thumbnailSize,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.background,
    },
  }),
);
