import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatAisleCategories} from '@/entities/store/model/describeStore';
import {AisleBadge} from '@/entities/store/ui/AisleBadge';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET,
  spacing,
} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

import type {TripMapScreenModel} from '../model/useTripMapScreen';

const SINGLE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

export function AislePanelHeader({
  model,
}: {
  model: TripMapScreenModel;
}): ReactElement {
  const {selectedAisle, selectedStop, nextStop, selectAisle} = model;
  const categories = selectedAisle && formatAisleCategories(selectedAisle);

  return (
    <View style={styles.header}>
      {selectedAisle && (
        <AisleBadge
          size="large"
          color={selectedAisle.color}
          label={selectedStop?.number.toString()}
        />
      )}
      <View style={styles.title}>
        <AppText
          role="heading"
          aria-live="polite"
          variant="heading"
          {...SINGLE_LINE}>
          {selectedAisle?.name ?? 'No stops yet'}
        </AppText>
        {!!categories && (
          <AppText variant="caption" color="secondaryText" {...SINGLE_LINE}>
            {categories}
          </AppText>
        )}
      </View>
      {nextStop && (
        <Touchable
          aria-label={`Next: ${nextStop.aisle.name}`}
          onPress={() => selectAisle(nextStop.aisle)}
          style={styles.next}>
          <AppText
            variant="label"
            color="secondaryText"
            style={styles.nextLabel}
            {...SINGLE_LINE}>
            Next: {nextStop.aisle.name}
          </AppText>
          <Icon icon={ChevronRight} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: {flex: 1},
  next: {
    maxWidth: '42%',
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
  },
  nextLabel: {flexShrink: 1, marginRight: spacing.xs},
});
