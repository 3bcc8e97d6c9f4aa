import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {StorefrontPhoto} from '@/entities/community-layout/ui/StorefrontPhoto';
import {formatAisleCategories} from '@/entities/store/model/describeStore';
import type {Store} from '@/entities/store/model/Store';
import {AisleBadge} from '@/entities/store/ui/AisleBadge';
import {StoreCanvas} from '@/entities/store/ui/StoreCanvas';
import {StoreDrawing} from '@/entities/store/ui/StoreDrawing';
import type {CommunityLayout} from '@/shared/api/types';
import {formatCount} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {ListCardSegment} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {ScreenList} from '@/shared/ui/ScreenList';
import {SectionHeaderRow} from '@/shared/ui/Section';

const MAP_HEIGHT_FRACTION = 0.37;

interface LayoutPreviewProps {
  layout: CommunityLayout;
  store: Store;
}

export function LayoutPreview({
  layout,
  store,
}: LayoutPreviewProps): ReactElement {
  const {aisles} = store;
  const {height} = useWindowDimensions();

  const header = (
    <>
      <View style={styles.details}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {layout.storeName}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {layout.areaName} · Published{' '}
            {dayjs(layout.publishedAt).format('D MMM YYYY')}
          </AppText>
        </View>
        {!!layout.photoUrl && <StorefrontPhoto uri={layout.photoUrl} />}
      </View>
      <SectionHeaderRow title={formatCount(aisles.length, 'aisle')} />
    </>
  );

  // The map is outside the list, whose scrolling its pan gesture would take.
  return (
    <>
      <StoreCanvas
        gridSize={store}
        style={[styles.map, {height: height * MAP_HEIGHT_FRACTION}]}>
        {cellSize => <StoreDrawing store={store} cellSize={cellSize} />}
      </StoreCanvas>
      <ScreenList
        tabIndex={0}
        data={aisles}
        keyExtractor={aisle => aisle.id}
        ListHeaderComponent={header}
        renderItem={({item: aisle, index}) => (
          <ListCardSegment
            isFirst={index === 0}
            isLast={index === aisles.length - 1}>
            <ListRow
              title={aisle.name}
              subtitle={formatAisleCategories(aisle)}
              leading={<AisleBadge color={aisle.color} />}
              trailing={aisle.cold && <Badge label="Cold" />}
            />
          </ListCardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: {margin: spacing.lg, marginBottom: spacing.xs},
  details: {gap: spacing.md},
  titles: {paddingHorizontal: spacing.xs},
});
