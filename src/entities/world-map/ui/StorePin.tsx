import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Ellipse, Path} from 'react-native-svg';

import type {Rect} from '@/shared/lib/geometry';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';

import {useMapColors} from './mapColors';

/** The pin's area, in dp from its tip. */
export const STORE_PIN_RECT: Rect = {x: -22, y: -43, w: 44, h: 46};

/** Stands for one store, or shows the number of those that it groups. */
export function StorePin({
  storeCount = 1,
}: {
  storeCount?: number;
}): ReactElement {
  const {colors} = useTheme();
  const {markerOutline} = useMapColors();

  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={STORE_PIN_RECT.w} height={STORE_PIN_RECT.h}>
        <Ellipse
          cx={22}
          cy={43}
          rx={6}
          ry={2.5}
          fill={colors.scrim}
          opacity={0.5}
        />
        <Path
          d="M22 43c-3-8-16-12-16-25a16 16 0 0 1 32 0c0 13-13 17-16 25z"
          fill={storeCount > 1 ? colors.text : colors.accent}
          stroke={markerOutline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.head}>
        {storeCount > 1 ? (
          <AppText variant="strong" color="page" allowFontScaling={false}>
            {storeCount}
          </AppText>
        ) : (
          <Icon icon={ShoppingBasket} size="sm" color="onAccent" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    position: 'absolute',
    width: STORE_PIN_RECT.w,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
