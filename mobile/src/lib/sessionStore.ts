import type { SignInResult } from '@parvis/core/api/auth';
import type { Profile } from '@parvis/core/api/people';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { storageKeys } from '../config/storageKeys';
import { clearCachedFiles } from './deviceFiles';
import { readJson, writeJson } from './storage';
import { deleteToken, readToken, writeToken } from './tokenStore';

export async function readStoredSession(): Promise<SignInResult | null> {
  const [token, user] = await Promise.all([readToken(), readJson<Profile>(storageKeys.profile)]);
  return token && user ? { token, user } : null;
}

export async function storeSession({ token, user }: SignInResult): Promise<void> {
  await writeJson(storageKeys.profile, user);
  await writeToken(token);
}

/** Does nothing when another browser tab has already replaced the session of `token`. */
export async function clearStoredSession(token: string): Promise<void> {
  if ((await readToken()) !== token) return;
  await deleteToken();
  await AsyncStorage.multiRemove([storageKeys.profile, storageKeys.cache]);
  await clearCachedFiles();
}
