import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';

import type {QuickMeal} from '@/entities/meal/model/mealStore';
import {formatCount, joinLabelParts} from '@/shared/lib/text';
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
  const subtitle = isListed ? `${countText} · on list` : countText;

  return (
    <RowWithAction icon={Pencil} label={`Edit ${meal.name}`} onPress={onEdit}>
      <ListRow
        aria-label={joinLabelParts(`Add ${meal.name}`, subtitle)}
        title={meal.name}
        subtitle={subtitle}
        leading={<MealThumbnail ingredients={meal.ingredients} />}
        trailing={<IconTile icon={isListed ? Check : Plus} />}
        onPress={onAdd}
      />
    </RowWithAction>
  );
}
