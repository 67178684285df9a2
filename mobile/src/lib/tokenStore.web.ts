import AsyncStorage from '@react-native-async-storage/async-storage';
import { storageKeys } from '../config/storageKeys';

// A browser has no secure store. The server's content security policy keeps foreign scripts out.

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(storageKeys.token);
}

export function writeToken(token: string): Promise<void> {
  return AsyncStorage.setItem(storageKeys.token, token);
}

export function deleteToken(): Promise<void> {
  return AsyncStorage.removeItem(storageKeys.token);
}
