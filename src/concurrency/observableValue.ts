import type { Unsubscribe } from '../ports/subscription';

/**
 * A value with listeners, as `useSyncExternalStore` takes it. State near the root uses it instead of
 * a context, each change of which would make React search all mounted screens for its readers.
 */
export interface ObservableValue<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(currentValue));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
