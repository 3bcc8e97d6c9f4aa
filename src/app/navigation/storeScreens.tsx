import {StoreEditorScreen} from '@/features/store-editor/ui/StoreEditorScreen';
import {StorePreviewScreen} from '@/features/stores/ui/StorePreviewScreen';

import {Stack} from './Stack';

// A drag to the right on a map must not go back, so only the screen edge does.
const MAP_SCREEN_OPTIONS = {fullScreenGestureEnabled: false};

export const storeScreens = (
  <>
    <Stack.Screen
      name="StorePreview"
      component={StorePreviewScreen}
      options={MAP_SCREEN_OPTIONS}
    />
    <Stack.Screen
      name="StoreEditor"
      component={StoreEditorScreen}
      options={MAP_SCREEN_OPTIONS}
    />
  </>
);
