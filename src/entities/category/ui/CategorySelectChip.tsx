import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';

import {Chip} from '@/shared/ui/Chip';

import {getCategory, type CategoryId} from '../model/Category';

interface CategorySelectChipProps {
  categoryId?: CategoryId;
  onPress: () => void;
}

/** Shows a form's current category, and opens the choice of another. */
export function CategorySelectChip({
  categoryId,
  onPress,
}: CategorySelectChipProps): ReactElement {
  const category = categoryId && getCategory(categoryId);

  return (
    <Chip
      isSelected={category !== undefined}
      aria-label={`Category: ${category?.name ?? 'automatic'}`}
      label={category?.name ?? 'Category'}
      emoji={category?.emoji}
      trailingIcon={ChevronDown}
      onPress={onPress}
    />
  );
}
