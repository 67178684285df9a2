import type { ComponentPropsWithRef, ReactNode } from 'react';
import { TextInput } from 'react-native';

export type MessageInputProps = ComponentPropsWithRef<typeof TextInput> & { onSend: () => void };

/** On a phone, Return inserts a line break, so only the web implementation calls `onSend`. */
export function MessageInput({ onSend: _onSend, ...inputProps }: MessageInputProps): ReactNode {
  return <TextInput {...inputProps} multiline />;
}
