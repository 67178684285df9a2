import type { Profile, ProfileChanges } from '@parvis/core/api/people';
import { useSession } from '../lib/session';
import { useApiQuery, useApiWriter } from './apiHooks';

/** Falls back to the profile from sign-in, so it is available on an offline start. */
export function useLiveProfile(): Profile {
  const { user } = useSession();
  return useApiQuery('GET /me', {}, { topics: ['people', 'settings'], offline: true }).data ?? user;
}

export function useProfileUpdater(): (changes: ProfileChanges) => Promise<Profile> {
  const write = useApiWriter(['people']);
  return (body) => write('PATCH /me', { body });
}
