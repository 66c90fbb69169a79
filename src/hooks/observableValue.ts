import type { Unsubscribe } from '../ports/subscription';

/**
 * State near the root, for `useSyncExternalStore`. As the value of a context, each change would
 * make React search all mounted screens for its readers.
 */
export interface ObservableValue<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
