import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatStoreSubtitle} from '@/entities/store/model/describeStore';
import type {Store} from '@/entities/store/model/Store';
import {StoreThumbnail} from '@/entities/store/ui/StoreThumbnail';
import {formatCount, joinLabelParts} from '@/shared/lib/text';
import {spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Touchable} from '@/shared/ui/Touchable';

const ROW_THUMBNAIL_SIZE = 72;
/** The card's padding and border on both sides. */
const TILE_INSETS = 2 * (spacing.md + 1);

interface StoreCardProps {
  store: Store;
  isToday: boolean;
  /** Lays the card out as a grid tile of this width instead of a row. */
  tileWidth?: number;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function StoreCard({
  store,
  isToday,
  tileWidth,
  onPress,
  onOpenMenu,
}: StoreCardProps): ReactElement {
  const layout = tileWidth ? tileStyles : rowStyles;
  const subtitle = tileWidth
    ? formatCount(store.aisles.length, 'aisle')
    : formatStoreSubtitle(store);

  return (
    <Card style={[styles.card, {width: tileWidth}]}>
      <Touchable
        aria-label={joinLabelParts(store.name, subtitle, isToday && 'Today')}
        style={layout.content}
        onPress={onPress}>
        <StoreThumbnail
          store={store}
          size={tileWidth ? tileWidth - TILE_INSETS : ROW_THUMBNAIL_SIZE}
        />
        <View style={[styles.text, layout.text]}>
          <AppText variant="strong" numberOfLines={2}>
            {store.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
          {isToday && (
            <View style={styles.badge}>
              <Badge tone="accent" label="Today" />
            </View>
          )}
        </View>
      </Touchable>
      <View style={[styles.menu, layout.menu]}>
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${store.name}`}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  text: {paddingRight: spacing.xxl},
  badge: {alignSelf: 'flex-start', marginTop: spacing.xs},
  menu: {position: 'absolute', right: 0, justifyContent: 'center'},
});

const rowStyles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1},
  menu: {top: 0, bottom: 0},
});

const tileStyles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.sm, padding: spacing.md},
  text: {paddingLeft: 2},
  menu: {bottom: spacing.sm},
});
