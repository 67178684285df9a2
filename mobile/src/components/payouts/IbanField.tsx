import type { ReactNode } from 'react';
import type { FieldProps } from '../../lib/forms';
import { TextField } from '../fields/TextField';

export function IbanField(props: FieldProps<string>): ReactNode {
  return (
    <TextField
      {...props}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxLength={64}
    />
  );
}
