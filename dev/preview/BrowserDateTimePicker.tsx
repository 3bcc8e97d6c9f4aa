import dayjs from 'dayjs';
import type {ReactElement} from 'react';

import type {DateTimePickerProps} from '@/shared/services/DateTimePicker';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
} from '@/shared/theme/tokens';

const INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

export function BrowserDateTimePicker({
  label,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const {colors, colorScheme} = useTheme();

  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={dayjs(value).format(INPUT_FORMAT)}
      min={dayjs(minimumDate).format(INPUT_FORMAT)}
      onChange={({target}) => target.value && onChange(new Date(target.value))}
      style={{
        height: MIN_TOUCH_TARGET,
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radii.md,
        background: colors.inset,
        color: colors.text,
        colorScheme,
        fontFamily: typography.label.fontFamily,
        fontSize: typography.label.fontSize,
      }}
    />
  );
}
