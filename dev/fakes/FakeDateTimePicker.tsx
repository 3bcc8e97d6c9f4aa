import type {ReactElement} from 'react';
import {TextInput} from 'react-native';

import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';

/** Takes an ISO 8601 timestamp as text. */
export function FakeDateTimePicker({
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      value={value.toISOString()}
      onChangeText={text => onChange(new Date(text))}
    />
  );
}
