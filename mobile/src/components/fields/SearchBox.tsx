import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextBox } from './TextField';

type Props = { label: string; value: string; onChange: (value: string) => void; autoFocus?: boolean };

export function SearchBox(props: Props): ReactNode {
  return (
    <TextBox
      {...props}
      icon={Search}
      placeholder={props.label}
      maxLength={100}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
    />
  );
}
