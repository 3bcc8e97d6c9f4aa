import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {StorefrontPhoto} from '@/entities/community-layout/ui/StorefrontPhoto';
import {formatAisleCategories} from '@/entities/store/model/describeStore';
import type {Store} from '@/entities/store/model/Store';
import {AisleBadge} from '@/entities/store/ui/AisleBadge';
import {StoreCanvas} from '@/entities/store/ui/StoreCanvas';
import {StoreDrawing} from '@/entities/store/ui/StoreDrawing';
import type {CommunityLayout} from '@/shared/api/types';
import {clampNumber} from '@/shared/lib/geometry';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {ListCardSegment} from '@/shared/ui/ListCard';
import {ListRow} from '@/shared/ui/ListRow';
import {ScreenList} from '@/shared/ui/ScreenList';
import {SectionHeaderRow} from '@/shared/ui/Section';

interface LayoutPreviewProps {
  layout: CommunityLayout;
  store: Store;
}

export function LayoutPreview({
  layout,
  store,
}: LayoutPreviewProps): ReactElement {
  const {aisles} = store;
  const aspectRatio = clampNumber(store.width / store.height, 0.9, 1.6);

  const header = (
    <View style={styles.header}>
      {!!layout.photoUrl && <StorefrontPhoto uri={layout.photoUrl} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {layout.storeName}
        </AppText>
        <AppText variant="label" color="secondaryText">
          {layout.areaName} · Published{' '}
          {dayjs(layout.publishedAt).format('D MMM YYYY')}
        </AppText>
      </View>
      <View>
        <StoreCanvas gridSize={store} style={{aspectRatio}}>
          {cellSize => <StoreDrawing store={store} cellSize={cellSize} />}
        </StoreCanvas>
        <SectionHeaderRow title="Aisles" caption={String(aisles.length)} />
      </View>
    </View>
  );

  return (
    <ScreenList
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
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  titles: {paddingHorizontal: spacing.xs},
});
