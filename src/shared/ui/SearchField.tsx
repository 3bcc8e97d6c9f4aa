import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';

import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  label,
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      icon={Search}
      placeholder={label}
      autoCorrect={false}
      enterKeyHint="search"
      value={query}
      onChangeText={onChange}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
