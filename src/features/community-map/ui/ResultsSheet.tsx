import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useFocusEffect} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import List from 'lucide-react-native/icons/list';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {ActivityIndicator, BackHandler, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {formatCount} from '@/shared/lib/text';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {COMPACT_FONT_SCALE, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import {SheetHandle} from '@/shared/ui/Sheet';
import {SolidSheetBackground} from '@/shared/ui/SheetBackground';

import type {CommunityMapModel} from '../model/useCommunityMapScreen';
import {PinRow} from './PinRow';

function describeResults(model: CommunityMapModel): {
  title: string;
  caption: string;
} {
  const count = formatCount(model.pins.length, 'layout');
  if (model.hasMore) {
    return {title: `${count} shown`, caption: 'Zoom in for more'};
  }
  if (model.pins.length > 0) {
    const origin = model.userLocation.position ? 'you' : 'the centre';
    return {
      title: `${count} in this area`,
      caption: `Nearest to ${origin} first`,
    };
  }
  if (model.isSearching) {
    return {title: 'Searching…', caption: 'Looking for layouts in this area'};
  }
  if (model.errorMessage) {
    return {
      title: "Can't load layouts",
      caption: 'The stores you imported still work.',
    };
  }
  return {
    title: 'No layouts here yet',
    caption: 'Zoom out, or be the first to map a store.',
  };
}

interface ResultsSheetProps {
  model: CommunityMapModel;
  collapsedHeight: number;
}

/** The pins as a list, in a sheet that stays over the bottom of the map. */
export function ResultsSheet({
  model,
  collapsedHeight,
}: ResultsSheetProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const {pins, isSearching} = model;
  const {title, caption} = describeResults(model);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          sheetRef.current?.collapse();
          return isExpanded;
        },
      );
      return () => subscription.remove();
    }, [isExpanded]),
  );

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={[collapsedHeight, '92%']}
      enableDynamicSizing={false}
      animateOnMount={false}
      handleComponent={SheetHandle}
      backgroundComponent={SolidSheetBackground}
      onChange={index => setIsExpanded(index > 0)}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.headerText}>
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {caption}
          </AppText>
        </View>
        {isSearching && (
          <ActivityIndicator aria-label="Searching" color={colors.accent} />
        )}
        {pins.length > 0 && (
          <IconButton
            variant="tinted"
            icon={isExpanded ? ChevronDown : List}
            label={isExpanded ? 'Show map' : 'Show list'}
            onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
          />
        )}
      </View>
      <BottomSheetFlatList
        data={pins}
        keyExtractor={pin => pin.recordId}
        renderItem={({item: pin}) => (
          <PinRow
            pin={pin}
            distanceMeters={pin.distanceMeters}
            onPress={model.openLayout}
          />
        )}
        contentContainerStyle={[
          styles.list,
          {paddingBottom: spacing.lg + insets.bottom},
        ]}
        ListEmptyComponent={
          isSearching ? undefined : (
            <Button
              variant="secondary"
              icon={PencilRuler}
              label="Go to my stores"
              onPress={model.openStores}
              style={styles.emptyAction}
            />
          )
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  headerText: {flex: 1},
  list: {paddingHorizontal: spacing.sm},
  emptyAction: {marginHorizontal: spacing.md, marginTop: spacing.sm},
});
