import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';

/** iOS has one inline control; Android has a dialog for each of the two parts. */
export function NativeDateTimePicker({
  label,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  const options = {
    value,
    minimumDate,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        accentColor={colors.accent}
        themeVariant={colorScheme}
      />
    );
  }
  return (
    <ChipGroup role="group" aria-label={label}>
      <Chip
        icon={Calendar}
        label={dayjs(value).format('ddd D MMM')}
        onPress={() => DateTimePickerAndroid.open({...options, mode: 'date'})}
      />
      <Chip
        icon={Clock}
        label={dayjs(value).format('h:mm a')}
        onPress={() => DateTimePickerAndroid.open({...options, mode: 'time'})}
      />
    </ChipGroup>
  );
}
