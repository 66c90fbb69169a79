import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../src/ports/subscription';

/** A value that a stand-in shares with the preview's controls. */
export interface PreviewState<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createPreviewState<Value>(initialValue: Value): PreviewState<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Like `createPreviewState`, but the value survives a reload. */
export function createStoredState<Value>(name: string, defaultValue: Value): PreviewState<Value> {
  const key = `preview.${name}`;
  const json = localStorage.getItem(key);
  const state = createPreviewState(json ? (JSON.parse(json) as Value) : defaultValue);
  state.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
  return state;
}

export function usePreviewState<Value>(state: PreviewState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.getValue);
}
