import type { Profile } from '@parvis/core/api/people';
import { getPlainDate } from '@parvis/core/rules/dates';
import { createContext, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../lib/connectivity';
import { invalidateTopics } from '../lib/queryCache';
import { useRequiredContext } from '../lib/requiredContext';
import { useSession } from '../lib/session';
import { useLiveProfile, useProfileUpdater } from '../services/profile';
import { usePreferences } from './PreferencesContext';

const ProfileContext = createContext<Profile | null>(null);

type Props = { children: ReactNode };

export function ProfileProvider({ children }: Props): ReactNode {
  const profile = useLiveProfile();
  const { queryClient } = useSession();
  const { language } = usePreferences();
  const updateProfile = useProfileUpdater();
  const isOnline = useIsOnline();

  // The server words notifications, mail and default titles. A failure is retried on the next start.
  const syncLanguage = useEffectEvent(() => {
    if (language !== profile.language)
      void Promise.allSettled([updateProfile({ language }), invalidateTopics(queryClient, 'all')]);
  });
  useEffect(() => {
    if (isOnline) syncLanguage();
  }, [language, isOnline]);

  return <ProfileContext value={profile}>{children}</ProfileContext>;
}

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext);
}

export function useCompanyToday(): string {
  return getPlainDate(new Date(), useProfile().company.timeZone);
}
