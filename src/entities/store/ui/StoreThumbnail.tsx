import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {Point} from '@/shared/lib/geometry';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';

import type {Store} from '../model/Store';
import {RouteLine} from './RouteLine';
import {StoreDrawing} from './StoreDrawing';

interface StoreThumbnailProps {
  store: Store;
  /** The side of the square thumbnail, in dp. */
  size: number;
  path?: Point[];
}

export const StoreThumbnail = memo(function StoreThumbnail({
  store,
  size,
  path,
}: StoreThumbnailProps): ReactElement {
  const styles = useStyles();
  const cellSize = (size - spacing.md) / Math.max(store.width, store.height);

  return (
    <View style={[styles.frame, {width: size, height: size}]}>
      <StoreDrawing store={store} cellSize={cellSize} hasLabels={false}>
        {path && <RouteLine path={path} cellSize={cellSize} />}
      </StoreDrawing>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.mapFloor,
  },
}));
