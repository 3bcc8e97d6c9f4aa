import Navigation from 'lucide-react-native/icons/navigation-2';
import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';

import {formatDistance} from '@/shared/lib/geography';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';

import {MIN_CLOSE_ZOOM} from '../model/createDistanceRings';
import {getRegion, getRoundDistance, type Camera} from '../model/projection';
import type {Tileset} from '../model/Tileset';
import {describePosition} from '../model/towns';

const MAX_SCALE_LENGTH = 96;

interface MapLegendProps {
  tileset: Tileset;
  camera: Camera;
}

/** The nearest town, the scale bar and the data credit. */
export function MapLegend({tileset, camera}: MapLegendProps): ReactElement {
  const styles = useStyles();
  const scale = getRoundDistance(camera, MAX_SCALE_LENGTH);
  const positionDescription = useMemo(
    () =>
      camera.zoom >= MIN_CLOSE_ZOOM &&
      describePosition(tileset, getRegion(camera)),
    [tileset, camera],
  );

  return (
    <View pointerEvents="none" style={styles.legend}>
      {!!positionDescription && (
        <View style={styles.nearestTown}>
          <Icon icon={Navigation} size="sm" color="secondaryText" />
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.nearestTownText}>
            {positionDescription}
          </AppText>
        </View>
      )}
      <View style={styles.plate}>
        <View style={styles.scale}>
          <View style={[styles.scaleBar, {width: scale.length}]} />
          <AppText allowFontScaling={false} style={styles.smallPrint}>
            {formatDistance(scale.meters)}
          </AppText>
        </View>
        <AppText allowFontScaling={false} style={styles.smallPrint}>
          Natural Earth · GeoNames (CC BY)
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  legend: {flex: 1, alignItems: 'flex-start', gap: spacing.xs},
  nearestTown: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  nearestTownText: {flexShrink: 1},
  plate: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  scale: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  scaleBar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
  smallPrint: {fontSize: 10.5, lineHeight: 14, color: colors.secondaryText},
}));
