import {formatItemLine} from '@/entities/item/model/formatItemLine';

import type {SharedGroup, SharedList} from './SharedList';

function formatGroup({name, items}: SharedGroup): string {
  return [`${name}:`, ...items.map(formatItemLine)].join('\n');
}

/** Formats a message from which `parseItemText` reads the same items. */
export function formatListText({title, groups}: SharedList): string {
  return [title, ...groups.map(formatGroup)].join('\n\n');
}
