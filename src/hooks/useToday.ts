import { useEffect, useState } from 'react';
import { toLocalDate } from '../domain/dates/calendarDate';
import { usePlatform } from './usePlatform';

const CHECK_INTERVAL_MS = 60_000;

/** Today's date, updated when the app stays open past midnight or returns the next morning. */
export function useToday(): string {
  const { appLifecycle, clock } = usePlatform();
  const [today, setToday] = useState(() => toLocalDate(clock.getNow()));

  useEffect(() => {
    const updateToday = (): void => setToday(toLocalDate(clock.getNow()));
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appLifecycle, clock]);

  return today;
}
