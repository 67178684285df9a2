import { useCameraPermissions } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../components/ActionBar';
import { Notice } from '../../../components/Notice';
import { pickDocuments, pickPhotos } from '../../../lib/filePickers';
import type { LocalFile } from '../../../lib/localFile';
import { CameraModal } from '../../../modals/expenses/CameraModal';

type Props = { onPick: (files: LocalFile[]) => void };

export function ReceiptPicker({ onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const [, requestCameraPermission] = useCameraPermissions({ get: false });
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');

  async function openCamera(): Promise<void> {
    const { granted } = await requestCameraPermission();
    setCameraState(granted ? 'open' : 'denied');
  }

  const sourceAction = { variant: 'secondary', worksOffline: true } as const;
  return (
    <>
      <ActionBar
        compact
        actions={[
          { ...sourceAction, label: t('Camera'), icon: Camera, run: openCamera },
          { ...sourceAction, label: t('Gallery'), icon: Images, run: () => pickPhotos().then(onPick) },
          {
            ...sourceAction,
            label: 'PDF',
            icon: FileText,
            run: () => pickDocuments(['application/pdf']).then(onPick),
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
        <CameraModal onCapture={(photo) => onPick([photo])} onClose={() => setCameraState('closed')} />
      )}
    </>
  );
}
