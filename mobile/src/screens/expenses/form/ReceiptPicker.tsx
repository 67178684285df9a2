import { useCameraPermissions } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../context/ToastContext';
import { type FileSelection, selectDocuments, selectPhotos } from '../../../lib/filePickers';
import type { LocalFile } from '../../../lib/localFile';
import { CameraModal } from '../../../modals/expenses/CameraModal';

const maxPhotoCount = 30;

type Props = { multiple: boolean; keepCameraOpen?: boolean; onPick: (files: LocalFile[]) => Promise<void> };

export function ReceiptPicker({ multiple, keepCameraOpen, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [, requestCameraPermission] = useCameraPermissions({ get: false });
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');

  async function openCamera(): Promise<void> {
    const { granted } = await requestCameraPermission();
    setCameraState(granted ? 'open' : 'denied');
  }

  async function handleSelection({ files, errors }: FileSelection): Promise<void> {
    const [firstError] = errors;
    if (firstError && files.length === 0) throw firstError;
    await onPick(files);
    // A toast, since accepting the other files may have unmounted this picker.
    if (firstError)
      showToast(
        t('{{count}} files were left out. {{reason}}', { count: errors.length, reason: firstError.message }),
      );
  }

  const sourceAction = { variant: 'secondary', worksOffline: true } as const;
  return (
    <>
      <ActionBar
        compact
        actions={[
          { ...sourceAction, label: t('Camera'), icon: Camera, run: openCamera },
          {
            ...sourceAction,
            label: t('Gallery'),
            icon: Images,
            run: () => selectPhotos(multiple ? maxPhotoCount : 1).then(handleSelection),
          },
          {
            ...sourceAction,
            label: 'PDF',
            icon: FileText,
            run: () => selectDocuments(['application/pdf'], multiple).then(handleSelection),
          },
        ]}
      />
      {cameraState === 'denied' && (
        <Notice
          tone="warning"
          message={t('Camera access is off. Allow it in your settings, or use the gallery.')}
        />
      )}
      {cameraState === 'open' && (
        <CameraModal
          keepOpen={keepCameraOpen}
          onCapture={(photo) => onPick([photo])}
          onClose={() => setCameraState('closed')}
        />
      )}
    </>
  );
}
