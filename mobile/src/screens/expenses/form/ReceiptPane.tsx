import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ReceiptPages } from '../../../components/expenses/ReceiptPages';
import { IconButton } from '../../../components/IconButton';
import { IconRow } from '../../../components/IconRow';
import { Notice } from '../../../components/Notice';
import { createStyleHook } from '../../../context/PreferencesContext';
import { useIsWide } from '../../../lib/layout';
import type { LocalFile } from '../../../lib/localFile';
import { isRejection } from '../../../lib/requestError';
import { useFileUpload } from '../../../services/files';
import { radius, sizes, space } from '../../../theme';
import type { ReceiptValue } from './lineValues';

function LocalReceipt({ file }: { file: LocalFile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: storedFile, error } = useFileUpload(file);
  if (error && isRejection(error))
    return (
      <View style={styles.message}>
        <Notice tone="danger" message={error.message} />
      </View>
    );
  if (file.contentType.startsWith('image/')) return <ReceiptPages source={{ localUri: file.uri }} />;
  // Phones have no PDF view, so the server renders the pages.
  if (storedFile) return <ReceiptPages source={storedFile} />;
  return (
    <View style={styles.message}>
      <IconRow
        icon={FileText}
        title={file.name}
        caption={t('The preview appears once the file is uploaded.')}
      />
    </View>
  );
}

type Props = { receipt: NonNullable<ReceiptValue>; onRemove: () => void };

/** Stays in view, beside or above the fields, and scrolls on its own. */
export function ReceiptPane({ receipt, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={[styles.pane, isWide ? styles.sidePane : styles.topPane]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {'file' in receipt ? <LocalReceipt file={receipt.file} /> : <ReceiptPages source={receipt} />}
      </ScrollView>
      <View style={styles.removeButton}>
        <IconButton icon={Trash2} color="dangerText" label={t('Remove the receipt')} onPress={onRemove} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    pane: { borderColor: colors.border, backgroundColor: colors.surface },
    topPane: { height: '32%', borderBottomWidth: 1 },
    sidePane: { flex: 1, borderEndWidth: 1 },
    content: { padding: space.sm },
    message: { padding: space.sm, paddingEnd: sizes.touchTarget + space.md },
    removeButton: {
      position: 'absolute',
      top: space.md,
      end: space.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
  }),
);
