import type { ReactNode } from 'react';
import { TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import type { MessageInputProps } from './MessageInput';

// Makes the text area grow with its content, as a native input does.
const growingStyle = { fieldSizing: 'content' } as TextStyle;

/** With a hardware keyboard, Enter sends and Shift+Enter inserts a line break. */
export function MessageInput({ onSend, style, ...inputProps }: MessageInputProps): ReactNode {
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    const isTouchDevice = window.matchMedia('(pointer: coarse)').matches;
    if (key !== 'Enter' || shiftKey || isComposing || isTouchDevice) return;
    event.preventDefault();
    onSend();
  }

  return (
    <TextInput
      {...inputProps}
      multiline
      numberOfLines={1}
      onKeyPress={handleKeyPress}
      style={[style, growingStyle]}
    />
  );
}
