import type {ReactElement} from 'react';
import {View} from 'react-native';

import {getCategory} from '@/entities/category/model/Category';
import {useCategoryResolver} from '@/entities/item/model/useCategoryResolver';
import type {QuickMeal} from '@/entities/meal/model/mealStore';
import {createThemedStyles} from '@/shared/theme/createThemedStyles';
import {radii, spacing} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';

const MAX_EMOJI_COUNT = 4;
const SAMPLED_INGREDIENT_COUNT = 10;

/** Shows the emoji of a meal's first categories. */
export function MealThumbnail({
  ingredients,
}: Pick<QuickMeal, 'ingredients'>): ReactElement {
  const styles = useStyles();
  const resolveCategoryId = useCategoryResolver();
  const categoryIds = new Set(
    ingredients.slice(0, SAMPLED_INGREDIENT_COUNT).map(resolveCategoryId),
  );

  return (
    <View aria-hidden style={styles.tile}>
      {[...categoryIds].slice(0, MAX_EMOJI_COUNT).map(categoryId => (
        <AppText
          key={categoryId}
          variant="label"
          align="center"
          allowFontScaling={false}
          style={styles.emoji}>
          {getCategory(categoryId).emoji}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: 52,
    height: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  emoji: {width: '50%'},
}));
