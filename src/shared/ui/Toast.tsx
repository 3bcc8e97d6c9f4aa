import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {MIN_TOUCH_TARGET, radii, spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {Touchable} from './Touchable';

const MESSAGE_TIMEOUT_MS = 3500;
const ACTION_TIMEOUT_MS = 7000;
const FOOTER_CLEARANCE = 88;

export interface ToastContent {
  message: string;
  action?: {label: string; onPress: () => void};
}

const [ShowToastProvider, useShowToast] =
  createRequiredContext<(toast: ToastContent) => void>('Toast');

export {useShowToast};

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<ToastContent>();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastProvider value={setToast}>
      {children}
      {toast && <Toast {...toast} onHide={() => setToast(undefined)} />}
    </ShowToastProvider>
  );
}

function Toast({
  message,
  action,
  onHide,
}: ToastContent & {onHide: () => void}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + FOOTER_CLEARANCE;

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{opened: bottom - spacing.sm}}
      style={[styles.container, {bottom}]}>
      <View pointerEvents="box-none" style={styles.toast}>
        <View pointerEvents="none" style={styles.message}>
          <AppText variant="label" color="page">
            {message}
          </AppText>
        </View>
        {action && (
          <Touchable
            aria-label={action.label}
            style={styles.action}
            onPress={() => {
              onHide();
              action.onPress();
            }}>
            <AppText variant="strong" color="page">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {position: 'absolute', left: spacing.lg, right: spacing.lg},
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.text,
  },
  message: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
