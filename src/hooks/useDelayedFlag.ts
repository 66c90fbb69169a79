import { useEffect, useState } from 'react';

/** True once `isSet` has been true for `delayMs`. */
export function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  if (!isSet && hasElapsed) setHasElapsed(false);

  useEffect(() => {
    if (!isSet) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [isSet, delayMs]);

  return hasElapsed;
}
