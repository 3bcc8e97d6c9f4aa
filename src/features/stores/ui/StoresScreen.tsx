import MapPinned from 'lucide-react-native/icons/map-pinned';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {
  BUILTIN_STORE_NOTICE,
  BUILTIN_STORES,
} from '@/entities/store/model/builtins';
import type {Store} from '@/entities/store/model/Store';
import {COMPACT_FONT_SCALE, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {LinkRow} from '@/shared/ui/LinkRow';
import {ListCard} from '@/shared/ui/ListCard';
import {Screen} from '@/shared/ui/Screen';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';
import {Section} from '@/shared/ui/Section';

import {useStoresScreen} from '../model/useStoresScreen';
import {DraftBanner} from './DraftBanner';
import {StoreActionSheets} from './StoreActionSheets';
import {StoreCard} from './StoreCard';

export function StoresScreen(): ReactElement {
  const model = useStoresScreen();
  const {ownStores, actions} = model;
  const {width, fontScale} = useWindowDimensions();
  // Large text does not fit two columns.
  const builtinTileWidth =
    fontScale > COMPACT_FONT_SCALE
      ? undefined
      : Math.floor((width - 2 * spacing.lg - spacing.md) / 2);

  function renderCard(store: Store, tileWidth?: number): ReactElement {
    return (
      <StoreCard
        key={store.id}
        store={store}
        isToday={store.id === actions.todayStoreId}
        tileWidth={tileWidth}
        onPress={() => model.openPreview(store)}
        onOpenMenu={() => actions.openSheet({name: 'actions', store})}
      />
    );
  }

  return (
    <>
      <Screen
        title="Stores"
        leading="menu"
        footer={
          <Button
            icon={Plus}
            label="New custom store"
            onPress={model.createStore}
          />
        }>
        <ScreenScrollView>
          <DraftBanner onResume={model.resumeDraft} />
          <Section title="My stores" caption={model.limitCaption}>
            {ownStores.map(store => renderCard(store))}
            <ListCard>
              {ownStores.length === 0 && (
                <LinkRow
                  icon={PencilRuler}
                  title="Map your first store"
                  subtitle="A row of aisles, a few departments, done"
                  onPress={model.createStore}
                />
              )}
              <LinkRow
                icon={MapPinned}
                title="Find your branch"
                subtitle="Another shopper may have mapped it"
                onPress={model.openCommunity}
              />
            </ListCard>
          </Section>
          <Section title="Built-in layouts">
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.notice}>
              {BUILTIN_STORE_NOTICE}
            </AppText>
            <View style={[styles.cards, !!builtinTileWidth && styles.grid]}>
              {BUILTIN_STORES.map(store => renderCard(store, builtinTileWidth))}
            </View>
          </Section>
        </ScreenScrollView>
      </Screen>
      <StoreActionSheets actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginTop: -spacing.sm, paddingHorizontal: spacing.xs},
  cards: {gap: spacing.md},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
});
