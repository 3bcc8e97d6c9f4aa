import {memo, type ReactElement} from 'react';
import Svg, {Line} from 'react-native-svg';

import type {ItemDetails} from '@/entities/item/model/Item';
import {getCheckedItemIds} from '@/entities/list/model/listSelectors';
import {useListStore} from '@/entities/list/model/listStore';
import type {Aisle} from '@/entities/store/model/Store';
import {getAssignAisleGestureProps} from '@/entities/store/ui/getAssignAisleGestureProps';
import {MapPill} from '@/entities/store/ui/MapPill';
import {MapTarget} from '@/entities/store/ui/MapTarget';
import {formatCount} from '@/shared/lib/text';
import {useTheme} from '@/shared/theme/ThemeProvider';

import type {ChipLayout} from '../model/layOutChips';
import type {CheckChange} from '../model/useCheckHistory';

/** Chips touch their neighbors, so more slop would check the wrong item. */
const CHIP_HIT_SLOP = 2;
const STRIKE_INSET = 6;

interface ChipHandlers {
  onCheck: (change: CheckChange) => void;
  onSelectAisle: (aisle: Aisle) => void;
  onAssignAisle: (item: ItemDetails) => void;
}

export const MapChips = memo(function MapChips({
  chips,
  ...handlers
}: ChipHandlers & {chips: ChipLayout[]}): ReactElement[] {
  return chips.map(chip => (
    <MapChip key={chip.items[0].id} chip={chip} {...handlers} />
  ));
});

/** Subscribes to its own items, so that a check renders no other chip. */
function MapChip({
  chip,
  onCheck,
  onSelectAisle,
  onAssignAisle,
}: ChipHandlers & {chip: ChipLayout}): ReactElement {
  const {colors} = useTheme();
  const {kind, text, rect, aisle, items} = chip;
  const [item] = items;
  const isChecked = useListStore(state =>
    items.every(({id}) => getCheckedItemIds(state.items).has(id)),
  );

  const pill = (
    <Svg width={rect.w} height={rect.h} pointerEvents="none">
      <MapPill
        text={text}
        rect={{...rect, x: 0, y: 0}}
        fill={isChecked ? colors.inset : colors.card}
        stroke={isChecked ? colors.border : colors.outline}
        textColor={isChecked ? colors.secondaryText : colors.text}
      />
      {isChecked && (
        <Line
          x1={STRIKE_INSET}
          x2={rect.w - STRIKE_INSET}
          y1={rect.h / 2}
          y2={rect.h / 2}
          stroke={colors.secondaryText}
        />
      )}
    </Svg>
  );

  if (kind === 'count') {
    return (
      <MapTarget
        aria-label={`Show ${formatCount(items.length, 'item')} in ${aisle.name}`}
        rect={rect}
        maxHitSlop={CHIP_HIT_SLOP}
        onPress={() => onSelectAisle(aisle)}>
        {pill}
      </MapTarget>
    );
  }
  return (
    <MapTarget
      role="checkbox"
      aria-label={`${item.name} in ${aisle.name}`}
      aria-checked={isChecked}
      rect={rect}
      maxHitSlop={CHIP_HIT_SLOP}
      onPress={() =>
        onCheck({itemIds: [item.id], checked: !isChecked, aisleId: aisle.id})
      }
      {...getAssignAisleGestureProps(() => onAssignAisle(item))}>
      {pill}
    </MapTarget>
  );
}
