import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {
  STORE_LIMITS,
  type Aisle,
  type Store,
} from '@/entities/store/model/Store';
import {StoreDrawing} from '@/entities/store/ui/StoreDrawing';
import {formatCount} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {FormTextField} from '@/shared/ui/FormTextField';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Sheet} from '@/shared/ui/Sheet';

import {appendAisles} from '../model/storeEdits';
import {useAisleRowSheet} from '../model/useAisleRowSheet';
import {StepperField} from './StepperField';

const COMMON_COUNTS = ['6', '8', '10', '12', '16', '20'];
// In dp. A shorter window has room for the form only.
const PREVIEW_SIDE = 256;
const MIN_WINDOW_HEIGHT_FOR_PREVIEW = 780;

interface AisleRowSheetProps {
  store: Store;
  onAdd: (aisles: Aisle[]) => void;
  onClose: () => void;
}

export function AisleRowSheet({
  store,
  onAdd,
  onClose,
}: AisleRowSheetProps): ReactElement {
  const styles = useStyles();
  const {height: windowHeight} = useWindowDimensions();
  const {control, values, aisles, refusal, setCount, setOption} =
    useAisleRowSheet(store);

  return (
    <Sheet
      title="Add a row of aisles"
      subtitle={
        aisles && aisles.length > 1
          ? `${aisles[0].name} to ${aisles.at(-1)?.name}, evenly spaced`
          : 'Spaced, numbered and coloured'
      }
      onClose={onClose}>
      {windowHeight >= MIN_WINDOW_HEIGHT_FOR_PREVIEW && (
        <View style={styles.preview}>
          <StoreDrawing
            store={appendAisles(store, aisles ?? [])}
            cellSize={PREVIEW_SIDE / Math.max(store.width, store.height)}
            fadedAisleIds={new Set(store.aisles.map(aisle => aisle.id))}
          />
        </View>
      )}
      {/* Above the controls, so that they stay under the thumb when it appears. */}
      {refusal && <Banner tone="warning" message={refusal} />}
      <View style={styles.fieldRow}>
        <View style={styles.count}>
          <StepperField
            control={control}
            name="count"
            label="Number of aisles"
            min={1}
            max={STORE_LIMITS.maxAisleCount}
          />
        </View>
        <View style={styles.firstName}>
          <FormTextField
            control={control}
            name="firstName"
            label="First aisle"
            autoCorrect={false}
          />
        </View>
      </View>
      <SegmentedControl
        label="Common counts"
        options={COMMON_COUNTS.map(count => ({value: count, label: count}))}
        value={values.count}
        onChange={setCount}
      />
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Sideways"
          icon={Rows3}
          isSelected={values.isHorizontal}
          onPress={() => setOption('isHorizontal', !values.isHorizontal)}
        />
        <Chip
          role="checkbox"
          label="Reverse order"
          icon={ArrowLeftRight}
          isSelected={values.isReversed}
          onPress={() => setOption('isReversed', !values.isReversed)}
        />
      </ChipGroup>
      <Button
        label={`Add ${aisles ? formatCount(aisles.length, 'aisle') : 'row'}`}
        isDisabled={!aisles}
        onPress={() => onAdd(aisles ?? [])}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  preview: {
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.mapFloor,
  },
  fieldRow: {flexDirection: 'row', gap: spacing.md},
  count: {flex: 5},
  firstName: {flex: 3},
}));
