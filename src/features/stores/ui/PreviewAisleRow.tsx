import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';

import {getCategory} from '@/entities/category/model/Category';
import {formatAisleCategories} from '@/entities/store/model/describeStore';
import type {Aisle} from '@/entities/store/model/Store';
import {AisleBadge} from '@/entities/store/ui/AisleBadge';
import {joinLabelParts} from '@/shared/lib/text';
import {Badge} from '@/shared/ui/Badge';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';

interface PreviewAisleRowProps {
  aisle: Aisle;
  isSelected: boolean;
  onSelect: (aisle: Aisle) => void;
}

export function PreviewAisleRow({
  aisle,
  isSelected,
  onSelect,
}: PreviewAisleRowProps): ReactElement {
  const [categoryId] = aisle.categoryIds;

  return (
    <ListRow
      role="radio"
      aria-label={joinLabelParts(
        aisle.name,
        formatAisleCategories(aisle),
        aisle.cold && 'cold',
      )}
      aria-checked={isSelected}
      title={aisle.name}
      subtitle={formatAisleCategories(aisle)}
      leading={
        <AisleBadge
          size="large"
          color={aisle.color}
          label={categoryId && getCategory(categoryId).emoji}
        />
      }
      trailing={
        <>
          {isSelected && <Icon icon={MapPin} color="accent" />}
          {aisle.cold && <Badge label="Cold" />}
        </>
      }
      onPress={() => onSelect(aisle)}
    />
  );
}
