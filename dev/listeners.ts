import type { Unsubscribe } from '../src/interfaces/Clock';

interface Listeners<Value> {
  add(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
  getCount(): number;
}

export function createListeners<Value>(): Listeners<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
    getCount: () => listeners.size,
  };
}
