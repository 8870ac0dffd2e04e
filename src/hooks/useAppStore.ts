import { useStore, type ExtractState } from 'zustand';
import { getStores, type Stores } from '../stores/createStores';
import { useServices } from './useServices';

/** For calling actions and reading state in event handlers. It causes no render. */
export function useStores(): Stores {
  return getStores(useServices());
}

/** `selectValue` must return a primitive or a value that the store holds, not a new object. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selectValue: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore<Stores[Name], Value>(useStores()[name], selectValue);
}
