import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FieldProps } from '../../lib/forms';
import { Text } from '../Text';
import { TextField } from './TextField';

type Props = FieldProps<string> & { currency?: string };

/** Holds the text as typed. Read it with `parseAmount`. */
export function AmountField({ currency, ...props }: Props): ReactNode {
  const unit = currency !== undefined && (
    <View>
      <Text color="mutedText">{currency}</Text>
    </View>
  );
  return <TextField {...props} inputMode="decimal" autoComplete="off" trailing={unit} />;
}
