import { Image, type ImageLoadEventData } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../context/PreferencesContext';
import { radius } from '../../theme';
import { ApiImage } from '../ApiImage';
import { Column } from '../Flex';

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

/** Shows every page at the full available width. */
export function ReceiptPages({ source }: Props): ReactNode {
  const pageCount = 'pageCount' in source ? source.pageCount : 1;
  return (
    <Column gap="sm">
      {Array.from({ length: pageCount }, (_value, index) => (
        <ReceiptPage key={index} source={source} page={index + 1} />
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    page: {
      width: '100%',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.md,
      backgroundColor: colors.track,
    },
  }),
);
