import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {MIN_TOUCH_TARGET, spacing} from '@/shared/theme/tokens';

import {SelectionMark} from './SelectionMark';
import {Touchable} from './Touchable';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** Puts a checkbox beside a row that has a press action of its own. */
export function CheckboxRow({
  label,
  isChecked,
  onToggle,
  children,
}: CheckboxRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.checkbox}>
        <SelectionMark kind="checkbox" isSelected={isChecked} />
      </Touchable>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  checkbox: {
    width: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
  },
  content: {flex: 1},
});
