import { useSyncExternalStore } from 'react';
import { createObservableValue, type ObservableValue } from '../../src/concurrency/observableValue';

/** A value that a stand-in shares with the preview's controls. It survives a reload. */
export function createStoredState<Value>(
  name: string,
  defaultValue: Value,
): ObservableValue<Value> {
  const key = `preview.${name}`;
  const json = localStorage.getItem(key);
  const state = createObservableValue(json ? (JSON.parse(json) as Value) : defaultValue);
  state.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
  return state;
}

export function usePreviewState<Value>(state: ObservableValue<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.getValue);
}
