import {STORE_LIMITS} from '@/entities/store/model/Store';
import type {StoreProblem} from '@/entities/store/model/validateStore';

/** 150 aisles on top of each other make over 11,000 problems. */
export const MAX_SHOWN_PROBLEMS = 50;

export const AISLE_LIMIT_MESSAGE = `A store holds up to ${STORE_LIMITS.maxAisleCount} aisles`;

export function describeProblem({code, aisles}: StoreProblem): string {
  const [firstName, secondName] = aisles.map(aisle => aisle.name);

  switch (code) {
    case 'storeNameLength':
      return `The store needs a name of 1 to ${STORE_LIMITS.maxNameLength} characters`;
    case 'storeSize':
      return `Each side of the store must be ${STORE_LIMITS.minSide} to ${STORE_LIMITS.maxSide} squares`;
    case 'noAisles':
      return 'Add at least one aisle';
    case 'tooManyAisles':
      return AISLE_LIMIT_MESSAGE;
    case 'entranceOutOfBounds':
      return 'The entrance is outside the store';
    case 'checkoutOutOfBounds':
      return 'The checkout is outside the store';
    case 'aisleNameLength':
      return `An aisle needs a name of 1 to ${STORE_LIMITS.maxAisleNameLength} characters`;
    case 'aisleOutOfBounds':
      return `${firstName} sticks out of the store`;
    case 'duplicateAisleName':
      return `${aisles.length} aisles are named ${firstName}`;
    case 'aislesOverlap':
      return `${firstName} and ${secondName} overlap`;
  }
}

/** Returns the id of the element to select in order to fix `problem`. */
export function getProblemElementId(problem: StoreProblem): string | undefined {
  switch (problem.code) {
    case 'entranceOutOfBounds':
      return 'entrance';
    case 'checkoutOutOfBounds':
      return 'checkout';
    default:
      return problem.aisles.at(-1)?.id;
  }
}
