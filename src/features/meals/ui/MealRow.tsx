import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';

import type {QuickMeal} from '@/entities/meal/model/mealStore';
import {formatCount} from '@/shared/lib/text';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';

import {MealThumbnail} from './MealThumbnail';
import {RowWithAction} from './RowWithAction';

interface MealRowProps {
  meal: QuickMeal;
  isListed: boolean;
  onAdd: () => void;
  onEdit: () => void;
}

export function MealRow({
  meal,
  isListed,
  onAdd,
  onEdit,
}: MealRowProps): ReactElement {
  const countText = formatCount(meal.ingredients.length, 'ingredient');

  return (
    <RowWithAction icon={Pencil} label={`Edit ${meal.name}`} onPress={onEdit}>
      <ListRow
        aria-label={`Add ${meal.name} to the list`}
        title={meal.name}
        subtitle={isListed ? `${countText} · on list` : countText}
        leading={<MealThumbnail ingredients={meal.ingredients} />}
        trailing={<IconTile icon={isListed ? Check : Plus} />}
        onPress={onAdd}
      />
    </RowWithAction>
  );
}
