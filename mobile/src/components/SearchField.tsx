import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText: (query: string) => void;
}

/** Narrows down the list below it. */
export function SearchField(props: Props): ReactElement {
  return (
    <TextField
      icon={Search}
      role="searchbox"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      {...props}
    />
  );
}
