import {doRectsOverlap, isRectWithin} from '@/shared/lib/geometry';
import {groupBy} from '@/shared/lib/groupBy';
import {foldCase, normalizeText} from '@/shared/lib/text';

import {STORE_LIMITS, type Aisle, type Store} from './Store';

export type StoreProblemCode =
  | 'storeNameLength'
  | 'storeSize'
  | 'noAisles'
  | 'tooManyAisles'
  | 'entranceOutOfBounds'
  | 'checkoutOutOfBounds'
  | 'aisleNameLength'
  | 'aisleOutOfBounds'
  | 'duplicateAisleName'
  | 'aislesOverlap';

export interface StoreProblem {
  code: StoreProblemCode;
  aisles: Aisle[];
}

/** Lengths are counted in code points, as the server counts them. */
function isNameValid(name: string, maxLength: number): boolean {
  const {length} = [...normalizeText(name)];
  return length >= 1 && length <= maxLength;
}

function isSideValid(side: number): boolean {
  return side >= STORE_LIMITS.minSide && side <= STORE_LIMITS.maxSide;
}

/** Returns every rule that `store` breaks. The server applies the same rules. */
export function validateStore(store: Store): StoreProblem[] {
  const {aisles} = store;
  const problems: StoreProblem[] = [];

  function checkRule(
    code: StoreProblemCode,
    isMet: boolean,
    affectedAisles: Aisle[] = [],
  ): void {
    if (!isMet) {
      problems.push({code, aisles: affectedAisles});
    }
  }

  checkRule(
    'storeNameLength',
    isNameValid(store.name, STORE_LIMITS.maxNameLength),
  );
  checkRule('storeSize', isSideValid(store.width) && isSideValid(store.height));
  checkRule('noAisles', aisles.length > 0);
  checkRule('tooManyAisles', aisles.length <= STORE_LIMITS.maxAisleCount);
  checkRule(
    'entranceOutOfBounds',
    isRectWithin({...store.entrance, w: 1, h: 1}, store),
  );
  checkRule(
    'checkoutOutOfBounds',
    isRectWithin({...store.checkout, w: 1, h: 1}, store),
  );

  aisles.forEach((aisle, index) => {
    checkRule(
      'aisleNameLength',
      isNameValid(aisle.name, STORE_LIMITS.maxAisleNameLength),
      [aisle],
    );
    checkRule('aisleOutOfBounds', isRectWithin(aisle.rect, store), [aisle]);
    for (const other of aisles.slice(index + 1)) {
      checkRule('aislesOverlap', !doRectsOverlap(aisle.rect, other.rect), [
        aisle,
        other,
      ]);
    }
  });

  for (const group of groupBy(aisles, aisle => foldCase(aisle.name)).values()) {
    checkRule('duplicateAisleName', group.length === 1, group);
  }
  return problems;
}
