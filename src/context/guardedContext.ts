// Makes a context together with a hook that throws outside its provider.

import { createContext, useContext, type Provider } from 'react';

export function createGuardedContext<Value>(
  name: string
): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);
  Context.displayName = name;

  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`There is no ${name} provider above.`);
    return value;
  }

  return [Context.Provider, useValue];
}
