import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { pickPhotos } from '../../lib/filePickers';
import type { FieldProps } from '../../lib/forms';
import type { LocalFile } from '../../lib/localFile';
import type { Uploader } from '../../lib/uploader';
import { radius } from '../../theme';
import { ActionBar } from '../ActionBar';
import { ApiImage } from '../ApiImage';
import { FieldFrame } from './FieldFrame';

/** A newly picked photo, or the URL of the one that the record already has. */
export type ImageValue = LocalFile | string | null;

/** Returns the file id to send: `undefined` keeps the record's photo and `null` removes it. */
export async function resolveImageId(
  value: ImageValue,
  uploadFile: Uploader,
): Promise<string | null | undefined> {
  if (typeof value === 'string') return undefined;
  return value && (await uploadFile(value)).id;
}

export function ImageField({ label, value, onChange, error, hint }: FieldProps<ImageValue>): ReactNode {
  const { t } = useTranslation();

  async function pickImage(): Promise<void> {
    const [photo] = await pickPhotos();
    if (photo) onChange(photo);
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      {typeof value === 'string' ? (
        <ApiImage url={value} label={label} style={styles.image} />
      ) : (
        value && <Image source={value.uri} accessibilityLabel={label} style={styles.image} />
      )}
      <ActionBar
        compact
        actions={[
          {
            label: value ? t('Change photo') : t('Add a photo'),
            icon: ImagePlus,
            variant: 'secondary',
            worksOffline: true,
            run: pickImage,
          },
          value !== null && {
            label: t('Remove photo'),
            variant: 'secondary',
            worksOffline: true,
            run: () => onChange(null),
          },
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 2, borderRadius: radius.md },
});
