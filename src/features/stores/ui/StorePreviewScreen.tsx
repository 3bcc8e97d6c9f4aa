import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import StoreIcon from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {BUILTIN_STORE_NOTICE} from '@/entities/store/model/builtins';
import {
  formatAisleCategories,
  formatStoreSubtitle,
} from '@/entities/store/model/describeStore';
import {AisleTargets} from '@/entities/store/ui/AisleTargets';
import {StoreCanvas} from '@/entities/store/ui/StoreCanvas';
import {StoreDrawing} from '@/entities/store/ui/StoreDrawing';
import {getRectCenter} from '@/shared/lib/geometry';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ButtonRow} from '@/shared/ui/ButtonRow';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {ListCardSegment} from '@/shared/ui/ListCard';
import {Screen} from '@/shared/ui/Screen';
import {ScreenList} from '@/shared/ui/ScreenList';

import {useStorePreviewScreen} from '../model/useStorePreviewScreen';
import {PreviewAisleRow} from './PreviewAisleRow';
import {StoreActionSheets} from './StoreActionSheets';

const MAP_HEIGHT_RATIO = 0.42;

export function StorePreviewScreen({
  route,
}: StackScreenProps<'StorePreview'>): ReactElement {
  const model = useStorePreviewScreen(route.params.storeId);
  const {store, sortedAisles, selectedAisle, actions} = model;
  const {height} = useWindowDimensions();

  if (!store) {
    return (
      <Screen title="Store">
        <EmptyState
          icon={StoreIcon}
          title="This store was deleted"
          message="Past trips to it are still in History.">
          <Button label="See all stores" onPress={model.openStores} />
        </EmptyState>
      </Screen>
    );
  }

  const isBuiltin = store.kind === 'builtin';
  const isToday = store.id === actions.todayStoreId;
  const captionParts = selectedAisle
    ? [selectedAisle.name, formatAisleCategories(selectedAisle)]
    : [isBuiltin ? BUILTIN_STORE_NOTICE : formatStoreSubtitle(store)];

  const footer = (
    <ButtonRow>
      {isBuiltin ? (
        <Button
          variant="secondary"
          label="Duplicate"
          onPress={() => actions.duplicateAndEdit(store)}
        />
      ) : (
        <Button
          variant="secondary"
          label="Edit map"
          onPress={() => actions.editStore(store)}
        />
      )}
      {isToday ? (
        <Button label="Open my list" onPress={model.openList} />
      ) : (
        <Button
          label="Set for today"
          onPress={() => actions.setForToday(store)}
        />
      )}
    </ButtonRow>
  );

  return (
    <>
      <Screen
        title={store.name}
        actions={
          <IconButton
            variant="header"
            icon={EllipsisVertical}
            label="Store options"
            onPress={() => actions.openSheet({name: 'actions', store})}
          />
        }
        footer={footer}>
        <View style={styles.map}>
          <StoreCanvas
            gridSize={store}
            focusPoint={selectedAisle && getRectCenter(selectedAisle.rect)}
            style={{height: height * MAP_HEIGHT_RATIO}}>
            {cellSize => (
              <>
                <StoreDrawing
                  store={store}
                  cellSize={cellSize}
                  highlightedAisleId={selectedAisle?.id}
                />
                <AisleTargets
                  aisles={sortedAisles}
                  cellSize={cellSize}
                  selectedAisleId={selectedAisle?.id}
                  onSelect={model.selectAisle}
                />
              </>
            )}
          </StoreCanvas>
          <AppText
            variant="label"
            color={selectedAisle ? 'text' : 'secondaryText'}
            align="center"
            numberOfLines={2}>
            {captionParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <ScreenList
          data={sortedAisles}
          keyExtractor={aisle => aisle.id}
          renderItem={({item: aisle, index}) => (
            <ListCardSegment
              isFirst={index === 0}
              isLast={index === sortedAisles.length - 1}>
              <PreviewAisleRow
                aisle={aisle}
                isSelected={aisle === selectedAisle}
                onSelect={model.selectAisle}
              />
            </ListCardSegment>
          )}
        />
      </Screen>
      <StoreActionSheets actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  map: {gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs},
});
