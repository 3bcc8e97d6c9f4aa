import {DrawerActions, useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {COMPACT_FONT_SCALE, spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

const LEADING_BUTTONS = {
  menu: {icon: Menu, label: 'Open menu'},
  back: {icon: ArrowLeft, label: 'Back'},
  close: {icon: X, label: 'Close'},
};

export interface HeaderProps {
  title: string;
  leading?: keyof typeof LEADING_BUTTONS;
  actions?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  actions,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  function handleLeadingPress(): void {
    if (leading === 'menu') {
      navigation.dispatch(DrawerActions.openDrawer());
    } else {
      navigation.goBack();
    }
  }

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={styles.row}>
        <IconButton
          variant="header"
          {...LEADING_BUTTONS[leading]}
          onPress={handleLeadingPress}
        />
        <AppText
          role="heading"
          variant="heading"
          color="onHeader"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {backgroundColor: colors.header},
  row: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1, marginHorizontal: spacing.sm},
}));
