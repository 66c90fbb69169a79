import { useEffect, useRef } from 'react';

/** `value` or, while it is undefined, the last one that was not. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const lastValue = useRef(value);
  useEffect(() => {
    if (value !== undefined) lastValue.current = value;
  }, [value]);
  return value === undefined ? lastValue.current : value;
}
