import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '../interfaces/Clock';

/** Calls `listener` each time the selected value changes identity. */
export function watchStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    const value = selectValue(state);
    if (value !== selectValue(previousState)) {
      listener(value);
    }
  });
}
