import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {clampNumber} from '@/shared/lib/geometry';
import {IconButton} from '@/shared/ui/IconButton';
import {TextField} from '@/shared/ui/TextField';

interface StepperFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  min: number;
  max: number;
}

/** A whole-number form field that can be typed or stepped. */
export function StepperField<Values extends FieldValues>({
  control,
  name,
  label,
  min,
  max,
}: StepperFieldProps<Values>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const value = Number.parseInt(field.value, 10) || 0;

  function stepValue(step: number): void {
    field.onChange(String(clampNumber(value + step, min, max)));
  }

  return (
    <TextField
      selectTextOnFocus
      label={label}
      inputMode="numeric"
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon={Minus}
            label={`Decrease ${label.toLowerCase()}`}
            isDisabled={value <= min}
            onPress={() => stepValue(-1)}
          />
          <IconButton
            icon={Plus}
            label={`Increase ${label.toLowerCase()}`}
            isDisabled={value >= max}
            onPress={() => stepValue(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({buttons: {flexDirection: 'row'}});
