import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';

import {parseItemText} from '@/entities/item/model/parseItemText';
import {memoizeByReference} from '@/shared/lib/memoizeByReference';
import type {Recipe} from '@/shared/services/RecipeSource';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

import {MealThumbnail} from './MealThumbnail';

const PREVIEW_LINE_COUNT = 4;

const parsePreviewItems = memoizeByReference((lines: string[]) =>
  parseItemText(lines.slice(0, PREVIEW_LINE_COUNT).join('\n')).filter(
    row => row.selected,
  ),
);

interface RecipeRowProps {
  recipe: Recipe;
  onPress: () => void;
}

export function RecipeRow({recipe, onPress}: RecipeRowProps): ReactElement {
  const previewItems = parsePreviewItems(recipe.ingredients);
  const names = previewItems.map(item => item.name).join(', ');
  const otherCount = recipe.ingredients.length - PREVIEW_LINE_COUNT;

  return (
    <ListRow
      title={recipe.title}
      subtitle={otherCount > 0 ? `${names} +${otherCount}` : names}
      leading={<MealThumbnail ingredients={previewItems} />}
      trailing={<Icon icon={ChevronRight} color="secondaryText" />}
      onPress={onPress}
    />
  );
}
