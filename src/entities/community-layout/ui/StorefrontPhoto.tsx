import type {ReactElement} from 'react';
import {Image} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii} from '@/shared/theme/tokens';

export function StorefrontPhoto({uri}: {uri: string}): ReactElement {
  const styles = useStyles();
  return (
    <Image
      accessible
      aria-label="Storefront photo"
      source={{uri}}
      style={styles.photo}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: {
    width: '100%',
    aspectRatio: 2.2,
    borderRadius: radii.lg,
    backgroundColor: colors.inset,
  },
}));
