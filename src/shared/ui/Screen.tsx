import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {spacing} from '@/shared/theme/tokens';

import {Header, type HeaderProps} from './Header';
import {StorageBanner} from './StorageBanner';

const BottomInsetContext = createContext(0);

/** Returns the padding of a screen's scrolling content, clear of the home bar. */
export function useContentPadding(): {padding: number; paddingBottom: number} {
  const bottomInset = useContext(BottomInsetContext);
  return {padding: spacing.lg, paddingBottom: spacing.lg + bottomInset};
}

interface ScreenProps extends HeaderProps {
  /** The main actions, pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <Header {...headerProps} />
      <StorageBanner />
      <BottomInsetContext value={footer ? 0 : insets.bottom}>
        <View style={styles.body}>{children}</View>
      </BottomInsetContext>
      {footer && (
        <View
          style={[styles.footer, {paddingBottom: spacing.md + insets.bottom}]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  body: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
