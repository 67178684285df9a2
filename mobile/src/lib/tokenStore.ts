import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { storageKeys } from '../config/storageKeys';

export function readToken(): Promise<string | null> {
  return getItemAsync(storageKeys.token);
}

export function writeToken(token: string): Promise<void> {
  return setItemAsync(storageKeys.token, token, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
}

export function deleteToken(): Promise<void> {
  return deleteItemAsync(storageKeys.token);
}
