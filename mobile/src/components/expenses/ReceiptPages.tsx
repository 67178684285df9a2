import { Image, type ImageLoadEventData } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../context/PreferencesContext';
import { radius, space } from '../../theme';
import { ApiImage } from '../ApiImage';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type ReceiptSource = { localUri: string } | { url: string; pageCount: number };

const initialAspectRatio = 210 / 297;

function ReceiptPage({ source, page }: { source: ReceiptSource; page: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(initialAspectRatio);
  const label = t('Receipt, page {{page}}', { page });
  const imageProps = {
    contentFit: 'contain' as const,
    style: [styles.page, { aspectRatio }],
    onLoad: ({ source: { width, height } }: ImageLoadEventData) => setAspectRatio(width / height),
  };
  if ('localUri' in source)
    return <Image {...imageProps} source={source.localUri} accessibilityLabel={label} cachePolicy="none" />;
  return <ApiImage {...imageProps} url={source.url} page={page} label={label} />;
}

type Props = { source: ReceiptSource };

/** Shows every page at the available width. A tap enlarges them, for small print. */
export function ReceiptPages({ source }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isZoomed, setIsZoomed] = useState(false);
  const pageCount = 'pageCount' in source ? source.pageCount : 1;
  return (
    <ScrollView horizontal contentContainerStyle={isZoomed ? styles.zoomed : styles.fitted}>
      <Touchable
        aria-label={isZoomed ? t('Zoom out') : t('Zoom in')}
        onPress={() => setIsZoomed(!isZoomed)}
        style={styles.pages}
      >
        {Array.from({ length: pageCount }, (_value, index) => (
          <ReceiptPage key={index} source={source} page={index + 1} />
        ))}
        <View style={styles.zoomBadge}>
          <Icon icon={isZoomed ? ZoomOut : ZoomIn} />
        </View>
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    fitted: { width: '100%' },
    zoomed: { width: '220%' },
    pages: { flex: 1, gap: space.sm, outlineOffset: -2 },
    zoomBadge: {
      position: 'absolute',
      top: space.sm,
      start: space.sm,
      padding: 6,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
    page: {
      width: '100%',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.track,
    },
  }),
);
