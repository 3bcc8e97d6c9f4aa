import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {usePersistence} from '@/shared/storage/Persistence';
import type {DecodeFailure} from '@/shared/storage/StoredFormat';
import {spacing} from '@/shared/theme/tokens';

import {Banner} from './Banner';

const DECODE_FAILURE_MESSAGES: Record<DecodeFailure, string> = {
  corrupt: "Some saved data couldn't be read. A copy is kept on this phone.",
  newerVersion:
    'Some saved data is from a newer Aisleway. A copy is kept on this phone. Please update the app.',
};

export function StorageBanner(): ReactElement | null {
  const {status, flush} = usePersistence();
  const hasWriteFailure = useStore(status, state => state.hasWriteFailure);
  const decodeFailure = useStore(status, state => state.decodeFailure);

  if (!hasWriteFailure && !decodeFailure) {
    return null;
  }
  return (
    <View style={styles.container}>
      {hasWriteFailure && (
        <Banner
          tone="danger"
          message="Your latest changes aren't saved yet. Your phone may be out of space."
          action={{label: 'Retry', onPress: flush}}
        />
      )}
      {decodeFailure && (
        <Banner
          tone="warning"
          message={DECODE_FAILURE_MESSAGES[decodeFailure]}
          action={{
            label: 'OK',
            onPress: () => status.setState({decodeFailure: undefined}),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
