import { CameraView } from 'expo-camera';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Row } from '../../components/Flex';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../context/PreferencesContext';
import { preparePhoto } from '../../lib/filePickers';
import type { LocalFile } from '../../lib/localFile';
import { useTaskRunner } from '../../lib/taskRunner';
import { radius, space } from '../../theme';

/** With `keepOpen`, the user takes photos until they close the camera. */
type Props = { keepOpen?: boolean; onCapture: (photo: LocalFile) => unknown; onClose: () => void };

/** Render it only once camera permission is granted. */
export function CameraModal({ keepOpen, onCapture, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [photoCount, setPhotoCount] = useState(0);
  const { runTask, runningTaskName, error } = useTaskRunner();

  async function capturePhoto(): Promise<void> {
    const picture = await camera.current?.takePictureAsync();
    if (!picture) return;
    await onCapture(await preparePhoto(picture));
    setPhotoCount(photoCount + 1);
    if (!keepOpen) onClose();
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('Camera')} onRequestClose={onClose}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.topBar}>
          <IconButton icon={X} color="onPrimary" label={t('Close')} onPress={onClose} />
          <Text aria-live="polite" variant="label" color="onPrimary" grow>
            {photoCount === 0
              ? t('Fit the whole receipt in the frame')
              : t('{{count}} receipts added', { count: photoCount })}
          </Text>
          {photoCount > 0 && <Button label={t('Done')} onPress={onClose} />}
        </Row>
        <CameraView
          ref={camera}
          facing="back"
          onCameraReady={() => setStatus('ready')}
          onMountError={() => setStatus('failed')}
          style={styles.preview}
        />
        {(status === 'failed' || error !== null) && (
          <Notice tone="danger" message={t('The camera is not responding. You can still use the gallery.')} />
        )}
        <Touchable
          aria-label={t('Take the photo')}
          disabled={status !== 'ready' || runningTaskName !== null}
          onPress={() => runTask('capture', capturePhoto)}
          style={styles.shutter}
        />
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.black },
    topBar: { padding: space.sm },
    preview: { flex: 1 },
    shutter: {
      alignSelf: 'center',
      width: 72,
      height: 72,
      margin: space.lg,
      borderWidth: 5,
      borderColor: colors.primary,
      borderRadius: radius.full,
      backgroundColor: colors.onPrimary,
    },
  }),
);
