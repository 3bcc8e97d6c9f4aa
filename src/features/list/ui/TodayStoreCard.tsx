import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ListRoute} from '@/entities/route/model/createListRoute';
import {STRATEGY_LABELS} from '@/entities/route/model/strategyLabels';
import {StoreThumbnail} from '@/entities/store/ui/StoreThumbnail';
import {formatCount, joinLabelParts} from '@/shared/lib/text';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';

const THUMBNAIL_SIZE = 72;

interface TodayStoreCardProps {
  route: ListRoute;
  itemCount: number;
  onPress: () => void;
}

export function TodayStoreCard({
  route,
  itemCount,
  onPress,
}: TodayStoreCardProps): ReactElement {
  const styles = useStyles();
  const {store, stops, path, strategy} = route;
  const title = store?.name ?? 'Choose a store';
  const subtitle = store
    ? [
        formatCount(itemCount, 'item'),
        formatCount(stops.length, 'stop'),
        STRATEGY_LABELS[strategy].toLowerCase(),
      ].join(' · ')
    : 'Get your list in walking order';

  return (
    <Touchable
      aria-label={joinLabelParts(`Today's store: ${title}`, subtitle)}
      onPress={onPress}>
      <Card style={styles.card}>
        {store ? (
          <StoreThumbnail
            store={store}
            size={THUMBNAIL_SIZE}
            path={stops.length > 0 ? path : undefined}
          />
        ) : (
          <View style={styles.emptyThumbnail}>
            <Icon icon={Store} size="lg" color="accent" />
          </View>
        )}
        <View style={styles.text}>
          <AppText
            variant="overline"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            Today's store
          </AppText>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        </View>
        <Icon icon={ChevronDown} />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  emptyThumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  text: {flex: 1},
}));
