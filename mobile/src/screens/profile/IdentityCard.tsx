import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar';
import { DetailRow } from '../../components/DetailRow';
import { UserCard } from '../../components/UserCard';
import { useProfile } from '../../context/ProfileContext';
import { pickPhotos } from '../../lib/filePickers';
import { useSession } from '../../lib/session';
import { useProfileUpdater } from '../../services/profile';

export function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { uploadFile } = useSession();
  const updateProfile = useProfileUpdater();

  async function changePhoto(): Promise<void> {
    const [photo] = await pickPhotos();
    if (photo) await updateProfile({ photoId: (await uploadFile(photo)).id });
  }

  return (
    <UserCard user={profile}>
      <DetailRow label={t('Reports to')} value={profile.managerName ?? t('No manager')} />
      <ActionBar
        actions={[
          {
            label: profile.photoUrl ? t('Change photo') : t('Add a photo'),
            variant: 'secondary',
            run: changePhoto,
          },
          profile.photoUrl !== null && {
            label: t('Remove photo'),
            variant: 'secondary',
            confirmation: {
              title: t('Remove your photo?'),
              message: t('Colleagues will see your initials instead.'),
            },
            run: () => updateProfile({ photoId: null }),
          },
        ]}
      />
    </UserCard>
  );
}
