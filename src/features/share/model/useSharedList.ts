import {useMemo} from 'react';

import {useCheckedItemIds} from '@/entities/list/model/listSelectors';
import type {ListRoute} from '@/entities/route/model/createListRoute';
import {useListRoute} from '@/entities/route/model/useListRoute';

import {createSharedList, type SharedList} from './SharedList';

export function useSharedList(): {route: ListRoute; list: SharedList} {
  const route = useListRoute();
  const checkedItemIds = useCheckedItemIds();

  return useMemo(
    () => ({route, list: createSharedList(route, checkedItemIds)}),
    [route, checkedItemIds],
  );
}
