import type {SharedValue} from 'react-native-reanimated';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Size} from '@/shared/lib/geometry';

import type {Camera} from '../model/projection';

interface LiveMap {
  /** Changes on the UI thread, on every frame of a gesture or an animation. */
  liveCamera: SharedValue<Camera>;
  size: Size;
}

export const [LiveMapProvider, useLiveMap] =
  createRequiredContext<LiveMap>('LiveMap');
