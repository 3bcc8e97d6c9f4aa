import {createUniqueNames} from '@/entities/store/model/createUniqueNames';
import type {LayoutData} from '@/entities/store/model/layoutStore';
import {
  STORE_LIMITS,
  type ItemPlacement,
  type Store,
} from '@/entities/store/model/Store';
import {createId} from '@/shared/lib/createId';

/** Copies `source` and its placements. Aisle ids are scoped to their store. */
export function duplicateStore(
  source: Store,
  {stores, placements}: LayoutData,
): {store: Store; placements: ItemPlacement[]} {
  const storeId = createId();
  const [name] = createUniqueNames(
    source.kind === 'builtin' ? `My ${source.name}` : source.name,
    stores,
    {maxLength: STORE_LIMITS.maxNameLength},
  );

  return {
    store: {
      ...source,
      id: storeId,
      name,
      kind: 'custom',
      communityId: undefined,
      aisles: source.aisles.map(aisle => ({...aisle, storeId})),
    },
    placements: placements
      .filter(placement => placement.storeId === source.id)
      .map(placement => ({...placement, storeId})),
  };
}
