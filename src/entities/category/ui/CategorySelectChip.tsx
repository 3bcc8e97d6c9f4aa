import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';

import {Chip} from '@/shared/ui/Chip';

import {getCategory, type CategoryId} from '../model/Category';

interface CategorySelectChipProps {
  categoryId: CategoryId;
  onPress: () => void;
}

/** Shows a form's current category, and opens the choice of another. */
export function CategorySelectChip({
  categoryId,
  onPress,
}: CategorySelectChipProps): ReactElement {
  const {name, emoji} = getCategory(categoryId);

  return (
    <Chip
      isSelected
      aria-label={`Category: ${name}`}
      label={name}
      emoji={emoji}
      trailingIcon={ChevronDown}
      onPress={onPress}
    />
  );
}
