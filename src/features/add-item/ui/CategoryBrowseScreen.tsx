import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';

import {
  categoryIdSchema,
  getCategory,
} from '@/entities/category/model/Category';
import type {NewItem} from '@/entities/item/model/Item';
import {ItemRow} from '@/entities/item/ui/ItemRow';
import {formatCount} from '@/shared/lib/text';
import type {StackScreenProps} from '@/shared/navigation/routes';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {HeaderButton} from '@/shared/ui/HeaderButton';
import {IconTile} from '@/shared/ui/IconTile';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {SectionedList} from '@/shared/ui/SectionedList';

import {useCategoryBrowseScreen} from '../model/useCategoryBrowseScreen';

export function CategoryBrowseScreen({
  navigation,
  route,
}: StackScreenProps<'CategoryBrowse'>): ReactElement {
  const category = getCategory(
    categoryIdSchema.validateSync(route.params.categoryId),
  );
  const model = useCategoryBrowseScreen(category.id);
  const {recentItems, catalogItems} = model;

  function renderRow(item: NewItem): ReactElement {
    const isListed = model.isItemListed(item);
    return (
      <ItemRow
        item={item}
        role="checkbox"
        aria-checked={isListed}
        trailing={
          isListed ? <Badge label="On list" /> : <IconTile icon={Plus} />
        }
        onPress={() => model.toggleItem(item)}
      />
    );
  }

  const noMatchState = (
    <EmptyState
      icon={SearchX}
      title="Nothing by that name"
      message="You can add anything by typing it yourself.">
      <Button label="Type an item" onPress={navigation.goBack} />
    </EmptyState>
  );

  return (
    <Screen
      title={category.name}
      actions={<HeaderButton label="Done" onPress={model.finishAdding} />}>
      <SectionedList
        header={
          <SearchField
            label={`Search ${category.name}`}
            query={model.query}
            onChange={model.setQuery}
          />
        }
        sections={[
          {title: 'Bought recently', rows: recentItems},
          {
            title: 'Everyday items',
            caption: formatCount(catalogItems.length, 'item'),
            rows: catalogItems,
            emptyContent: recentItems.length === 0 ? noMatchState : undefined,
          },
        ]}
        getRowKey={item => item.name}
        renderRow={renderRow}
      />
    </Screen>
  );
}
