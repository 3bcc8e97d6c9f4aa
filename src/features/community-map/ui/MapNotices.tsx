import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {LocationBanner} from '@/entities/world-map/ui/LocationBanner';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {MIN_TOUCH_TARGET, radii, spacing} from '@/shared/theme/tokens';
import {Badge} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';

import type {CommunityMapModel} from '../model/useCommunityMapScreen';

/** What floats over the top of the map. */
export function MapNotices({model}: {model: CommunityMapModel}): ReactElement {
  const styles = useStyles();
  const {errorMessage, isOnline, userLocation} = model;

  return (
    <View pointerEvents="box-none" style={styles.notices}>
      {errorMessage !== undefined && (
        <View style={styles.raised}>
          {isOnline ? (
            <Banner
              tone="danger"
              message={errorMessage}
              action={{label: 'Retry', onPress: model.retrySearch}}
            />
          ) : (
            <Banner tone="warning" icon={WifiOff} message={errorMessage} />
          )}
        </View>
      )}
      {userLocation.failure && (
        <View style={styles.raised}>
          <LocationBanner failure={userLocation.failure} />
        </View>
      )}
      <View pointerEvents="box-none" style={styles.centered}>
        {model.hasMoved && isOnline && (
          <Button
            icon={Search}
            label="Search this area"
            onPress={model.searchVisibleArea}
            style={[styles.raised, styles.searchButton]}
          />
        )}
        {userLocation.isLocating && (
          <View style={styles.raised}>
            <Badge label="Finding you…" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notices: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
  },
  centered: {alignItems: 'center', gap: spacing.sm},
  raised: {borderRadius: radii.lg, boxShadow: `0 2px 8px -2px ${colors.scrim}`},
  searchButton: {minHeight: MIN_TOUCH_TARGET, borderRadius: radii.pill},
}));
