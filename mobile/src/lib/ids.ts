import uuid from 'react-native-uuid';

/** Returns the id of a record that is about to be created, which makes the request safe to repeat. */
export function createId(): string {
  return uuid.v4();
}
