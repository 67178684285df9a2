import AsyncStorage from '@react-native-async-storage/async-storage';

export async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null;
}

export function writeJson(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
