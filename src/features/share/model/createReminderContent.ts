import type {Item} from '@/entities/item/model/Item';
import {groupBy} from '@/shared/lib/groupBy';
import {formatCount} from '@/shared/lib/text';
import type {ReminderContent} from '@/shared/services/Reminders';

import type {SharedList} from './SharedList';

/** About as many as an expanded notification shows before the system cuts it. */
const MAX_NAMED_ITEM_COUNT = 30;

function formatItem({name, quantity}: Item): string {
  return quantity ? `${name} (${quantity})` : name;
}

/** Lists the unchecked items, an aisle a line. Returns `undefined` if there is none. */
export function createReminderContent({
  storeName,
  groups,
}: SharedList): ReminderContent | undefined {
  const entries = groups.flatMap(group =>
    group.items.filter(item => !item.checked).map(item => ({group, item})),
  );
  if (entries.length === 0) {
    return undefined;
  }
  const namedEntries = entries.slice(0, MAX_NAMED_ITEM_COUNT);
  const lines = [...groupBy(namedEntries, entry => entry.group)].map(
    ([group, groupEntries]) => {
      const names = groupEntries.map(({item}) => formatItem(item)).join(', ');
      return storeName ? `${group.name}: ${names}` : names;
    },
  );
  if (entries.length > namedEntries.length) {
    lines.push(`and ${entries.length - namedEntries.length} more`);
  }
  const title = `${formatCount(entries.length, 'item')} to buy`;

  return {
    title: storeName ? `${title} at ${storeName}` : title,
    body: lines.join('\n'),
  };
}
