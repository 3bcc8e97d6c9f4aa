import {
  storeSchema,
  STORE_LIMITS,
  type Aisle,
  type Store,
} from '@/entities/store/model/Store';
import {validateStore} from '@/entities/store/model/validateStore';
import type {CommunityLayout, LayoutDocument} from '@/shared/api/types';
import {createId} from '@/shared/lib/createId';

const LAYOUT_VERSION = 1;
const MAX_LAYOUT_JSON_LENGTH = 128 * 1024;

export type DecodedLayout =
  {status: 'decoded'; store: Store} | {status: 'invalid' | 'newerVersion'};

type Floorplan = Omit<LayoutDocument, 'version'>;

/** Lists each field, so that nothing else leaves or enters the phone. */
function pickFloorplan({
  width,
  height,
  entrance,
  checkout,
  aisles,
}: Floorplan): Floorplan {
  return {
    width,
    height,
    entrance: {x: entrance.x, y: entrance.y},
    checkout: {x: checkout.x, y: checkout.y},
    aisles: aisles.map(
      ({name, rect: {x, y, w, h}, color, cold, categoryIds}) => ({
        name,
        rect: {x, y, w, h},
        color,
        cold,
        categoryIds,
      }),
    ),
  };
}

export function encodeLayoutJson(store: Store): string {
  const layoutDocument: LayoutDocument = {
    version: LAYOUT_VERSION,
    ...pickFloorplan(store),
  };
  return JSON.stringify(layoutDocument);
}

function createImportedStore(
  layout: CommunityLayout,
  floorplan: Floorplan,
): Store {
  const storeId = createId();
  return {
    ...floorplan,
    id: storeId,
    name: layout.storeName,
    kind: 'imported',
    aisles: floorplan.aisles.map((aisle): Aisle => ({
      ...aisle,
      id: createId(),
      storeId,
    })),
    communityId: layout.recordId,
    updatedAt: layout.publishedAt,
  };
}

/** Converts a downloaded layout to a store with new ids, trusting none of it. */
export function decodeLayout(layout: CommunityLayout): DecodedLayout {
  try {
    if (layout.layoutJson.length > MAX_LAYOUT_JSON_LENGTH) {
      return {status: 'invalid'};
    }
    const layoutDocument: LayoutDocument = JSON.parse(layout.layoutJson);
    if (layoutDocument.version > LAYOUT_VERSION) {
      return {status: 'newerVersion'};
    }
    // Checked first, because `validateStore` compares every pair of aisles.
    if (
      layoutDocument.version !== LAYOUT_VERSION ||
      layoutDocument.aisles.length > STORE_LIMITS.maxAisleCount
    ) {
      return {status: 'invalid'};
    }
    const store = createImportedStore(layout, pickFloorplan(layoutDocument));
    const isValid =
      storeSchema.isValidSync(store, {strict: true}) &&
      validateStore(store).length === 0;
    return isValid ? {status: 'decoded', store} : {status: 'invalid'};
  } catch {
    // The text is not JSON, or lacks the document's structure.
    return {status: 'invalid'};
  }
}
