import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ScreenScrollView} from '@/shared/ui/ScreenScrollView';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Provides its own theme, because the user's settings may be unavailable. */
export function FailureScreen(props: FailureScreenProps): ReactElement {
  return (
    <ThemeProvider>
      <FailureContent {...props} />
    </ThemeProvider>
  );
}

function FailureContent({
  title,
  message,
  onRetry,
}: FailureScreenProps): ReactElement {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenScrollView>
        <EmptyState
          tone="danger"
          icon={TriangleAlert}
          title={title}
          message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
}));
