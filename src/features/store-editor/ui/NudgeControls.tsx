import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Point} from '@/shared/lib/geometry';
import {spacing} from '@/shared/theme/tokens';
import {IconButton} from '@/shared/ui/IconButton';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';

import type {NudgeMode} from '../model/useEditCommands';

const MODES = [
  {value: 'move', label: 'Move'},
  {value: 'resize', label: 'Size'},
] as const;

const NUDGES = {
  move: [
    {label: 'Move left', icon: ArrowLeft, offset: {x: -1, y: 0}},
    {label: 'Move up', icon: ArrowUp, offset: {x: 0, y: -1}},
    {label: 'Move down', icon: ArrowDown, offset: {x: 0, y: 1}},
    {label: 'Move right', icon: ArrowRight, offset: {x: 1, y: 0}},
  ],
  resize: [
    {label: 'Make narrower', icon: FoldHorizontal, offset: {x: -1, y: 0}},
    {label: 'Make wider', icon: UnfoldHorizontal, offset: {x: 1, y: 0}},
    {label: 'Make shorter', icon: FoldVertical, offset: {x: 0, y: -1}},
    {label: 'Make taller', icon: UnfoldVertical, offset: {x: 0, y: 1}},
  ],
};

interface NudgeControlsProps {
  isResizable: boolean;
  onNudge: (mode: NudgeMode, offset: Point) => void;
}

/** Moves or resizes the selection one cell at a time, without a drag. */
export function NudgeControls({
  isResizable,
  onNudge,
}: NudgeControlsProps): ReactElement {
  const [chosenMode, setChosenMode] = useState<NudgeMode>('move');
  const activeMode = isResizable ? chosenMode : 'move';

  return (
    <View style={styles.row}>
      {isResizable && (
        <View style={styles.modes}>
          <SegmentedControl
            label="What the arrows do"
            options={MODES}
            value={activeMode}
            onChange={setChosenMode}
          />
        </View>
      )}
      {NUDGES[activeMode].map(({label, icon, offset}) => (
        <IconButton
          key={label}
          variant="tinted"
          icon={icon}
          label={label}
          onPress={() => onNudge(activeMode, offset)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-evenly', gap: spacing.xs},
  modes: {flex: 1},
});
