import type {ReactElement} from 'react';

import {Chip} from '@/shared/ui/Chip';
import {ChipGroup} from '@/shared/ui/ChipGroup';

import {CATEGORIES, type CategoryId} from '../model/Category';

interface CategoryChipsProps {
  role: 'button' | 'radio' | 'checkbox';
  selectedIds?: CategoryId[];
  onPress: (categoryId: CategoryId) => void;
}

export function CategoryChips({
  role,
  selectedIds = [],
  onPress,
}: CategoryChipsProps): ReactElement {
  return (
    <ChipGroup>
      {CATEGORIES.map(({id, name, emoji}) => (
        <Chip
          key={id}
          role={role}
          label={name}
          emoji={emoji}
          isSelected={selectedIds.includes(id)}
          onPress={() => onPress(id)}
        />
      ))}
    </ChipGroup>
  );
}
