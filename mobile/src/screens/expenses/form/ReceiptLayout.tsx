import FileText from 'lucide-react-native/icons/file-text';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ReceiptPages } from '../../../components/expenses/ReceiptPages';
import { IconButton } from '../../../components/IconButton';
import { IconRow } from '../../../components/IconRow';
import { createStyleHook } from '../../../context/PreferencesContext';
import { useIsWide } from '../../../lib/layout';
import type { LocalFile } from '../../../lib/localFile';
import { useFileUpload } from '../../../services/files';
import { radius, sizes, space } from '../../../theme';
import type { ReceiptValue } from './lineValues';

function LocalReceipt({ file }: { file: LocalFile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: storedFile } = useFileUpload(file);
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

type Props = { receipt: ReceiptValue; onRemove?: () => void; children: ReactNode };

/** Keeps `receipt` in view, beside or above `children`, in a pane that scrolls on its own. */
export function ReceiptLayout({ receipt, onRemove, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={[styles.screen, isWide && styles.sideBySide]}>
      {receipt && (
        <View style={[styles.pane, isWide ? styles.sidePane : styles.topPane]}>
          <ScrollView
            key={'file' in receipt ? receipt.file.id : receipt.url}
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            {'file' in receipt ? <LocalReceipt file={receipt.file} /> : <ReceiptPages source={receipt} />}
          </ScrollView>
          {onRemove && (
            <View style={styles.removeButton}>
              <IconButton
                icon={Trash2}
                color="dangerText"
                label={t('Remove the receipt')}
                onPress={onRemove}
              />
            </View>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1 },
    sideBySide: { flexDirection: 'row' },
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
