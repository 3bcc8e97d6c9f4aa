import {memo, type ReactElement} from 'react';

import type {Store} from '@/entities/store/model/Store';
import {StoreThumbnail} from '@/entities/store/ui/StoreThumbnail';
import type {Point} from '@/shared/lib/geometry';
import {useTheme} from '@/shared/theme/ThemeProvider';

interface RoutePreviewProps {
  store: Store;
  path: Point[];
}

/** Colors only the cold aisles, so that the routes can be told apart. */
export const RoutePreview = memo(function RoutePreview({
  store,
  path,
}: RoutePreviewProps): ReactElement {
  const {colors} = useTheme();
  const aisles = store.aisles.map(aisle =>
    aisle.cold ? aisle : {...aisle, color: colors.border},
  );

  return <StoreThumbnail store={{...store, aisles}} size={96} path={path} />;
});
