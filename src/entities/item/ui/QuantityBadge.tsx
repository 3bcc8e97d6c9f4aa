import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge} from '@/shared/ui/Badge';

/** Wraps a long quantity, so that a narrow row keeps room for its name. */
export function QuantityBadge({
  quantity,
}: {
  quantity?: string;
}): ReactElement | null {
  return quantity ? (
    <View style={styles.container}>
      <Badge label={quantity} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({container: {maxWidth: '34%'}});
