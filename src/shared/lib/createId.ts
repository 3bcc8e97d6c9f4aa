import {nanoid} from 'nanoid/non-secure';

/** Returns a unique identifier. It is not a secret: Hermes has no `crypto`. */
export function createId(): string {
  return nanoid();
}
