import { createContext, useContext, useEffect, useState } from 'react';
import { toLocalDate } from '../domain/dates/calendarDate';
import { ClockOffsetContext } from './useClockOffset';
import { usePlatform } from './usePlatform';

const CHECK_INTERVAL_MS = 60_000;

export const TodayContext = createContext('');

/** Today's date, updated when the app stays open past midnight or returns the next morning. */
export function useToday(): string {
  return useContext(TodayContext);
}

/** Follows the clock for `TodayContext`, so that no row of a list needs a timer of its own. */
export function useClockDate(): string {
  const { appLifecycle, clock } = usePlatform();
  const clockOffset = useContext(ClockOffsetContext);
  const [today, setToday] = useState(() => toLocalDate(clock.getNow()));

  useEffect(() => {
    const updateToday = (): void => setToday(toLocalDate(clock.getNow()));
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const subscriptions = [appLifecycle.subscribe(updateToday), clockOffset.subscribe(updateToday)];
    return () => {
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [appLifecycle, clock, clockOffset]);

  return today;
}
