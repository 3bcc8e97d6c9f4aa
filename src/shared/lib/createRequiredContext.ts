import {createContext, useContext, type Provider} from 'react';

/** Returns a provider, and a hook that throws when the provider is absent. */
export function createRequiredContext<Value>(
  name: string,
): [Provider<Value | undefined>, () => Value] {
  const Context = createContext<Value | undefined>(undefined);

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === undefined) {
      throw new Error(`Context "${name}" has no provider in the tree.`);
    }
    return value;
  }

  return [Context.Provider, useRequiredValue];
}
