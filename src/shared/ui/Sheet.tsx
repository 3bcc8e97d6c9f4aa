import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {BackHandler, Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {FrostedSheetBackground, SolidSheetBackground} from './SheetBackground';

const REOPEN_DELAY_MS = 100;

export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Blurs the screen behind the sheet instead of covering it. */
  isFrosted?: boolean;
  /** Set when the content has drag gestures of its own, such as a map. */
  hasDraggableContent?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal bottom sheet, open while it is mounted and its screen is focused.
 * `children` render in a portal, outside the contexts that the screen provides.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  title,
  subtitle,
  leading,
  isFrosted,
  hasDraggableContent,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss(): void {
    // Unmounting also dismisses, by which time `onClose` may close another sheet.
    if (modalRef.current) {
      onClose();
      // The owner may keep the sheet mounted, as a form does to show an error.
      setTimeout(() => modalRef.current?.present(), REOPEN_DELAY_MS);
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={!hasDraggableContent}
      handleComponent={SheetHandle}
      backdropComponent={isFrosted ? FaintBackdrop : DimBackdrop}
      backgroundComponent={
        isFrosted ? FrostedSheetBackground : SolidSheetBackground
      }
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, {paddingBottom: spacing.xl + insets.bottom}]}>
          <View style={styles.header}>
            {leading}
            <View style={styles.headerText}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {!!subtitle && (
                <AppText variant="label" color="secondaryText">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

function DimBackdrop(
  props: BottomSheetBackdropProps & {opacity?: number},
): ReactElement {
  return (
    <BottomSheetBackdrop appearsOnIndex={0} disappearsOnIndex={-1} {...props} />
  );
}

function FaintBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <DimBackdrop opacity={0.08} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    width: 48,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: {gap: spacing.lg, paddingHorizontal: spacing.xl},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
  },
  headerText: {flex: 1},
}));
