import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';

import {getCategory, type CategoryId} from '../model/Category';

export function CategoryTile({
  categoryId,
}: {
  categoryId: CategoryId;
}): ReactElement {
  const styles = useStyles();
  const {name, emoji} = getCategory(categoryId);

  return (
    <View role="img" aria-label={name} style={styles.tile}>
      <AppText variant="heading" allowFontScaling={false}>
        {emoji}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 36,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
}));
