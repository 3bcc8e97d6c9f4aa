import type {Provider} from 'react';
import type {StoreApi} from 'zustand';
import {useStoreWithEqualityFn} from 'zustand/traditional';

import {createRequiredContext} from './createRequiredContext';

type SelectorHook<State> = <Slice>(
  selector: (state: State) => Slice,
  isEqual?: (previous: Slice, next: Slice) => boolean,
) => Slice;

/** Returns a zustand store's provider, selector hook and API hook. */
export function createStoreContext<State>(
  name: string,
): [
  Provider<StoreApi<State> | undefined>,
  SelectorHook<State>,
  () => StoreApi<State>,
] {
  const [StoreProvider, useStoreApi] =
    createRequiredContext<StoreApi<State>>(name);
  const useSelector: SelectorHook<State> = (selector, isEqual) =>
    useStoreWithEqualityFn(useStoreApi(), selector, isEqual);

  return [StoreProvider, useSelector, useStoreApi];
}
