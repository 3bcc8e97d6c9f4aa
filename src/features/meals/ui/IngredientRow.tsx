import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';

import type {ItemText} from '@/entities/item/model/ItemText';
import {useCategoryResolver} from '@/entities/item/model/useCategoryResolver';
import {ItemRow} from '@/entities/item/ui/ItemRow';

import {RowWithAction} from './RowWithAction';

interface IngredientRowProps {
  ingredient: ItemText;
  onEdit: () => void;
  onRemove: () => void;
}

export function IngredientRow({
  ingredient,
  onEdit,
  onRemove,
}: IngredientRowProps): ReactElement {
  const resolveCategoryId = useCategoryResolver();

  return (
    <RowWithAction
      icon={X}
      label={`Remove ${ingredient.name}`}
      onPress={onRemove}>
      <ItemRow
        item={{...ingredient, categoryId: resolveCategoryId(ingredient)}}

        onPress={onEdit}
      />
    </RowWithAction>
  );
}
