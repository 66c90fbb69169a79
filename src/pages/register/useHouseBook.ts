import { useCallback, useMemo } from 'react';
import { findCurrentBook } from '../../database/queries/register';
import { attachLaterChanges } from '../../domain/register/laterChanges';
import type { HouseBook } from '../../domain/register/registerEntry';
import { buildRegisterYear } from '../../domain/register/registerYear';
import { findClosedBook } from '../../domain/register/snapshot';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { loadSnapshot } from '../../services/register/registerSource';
import { useJob, type JobState } from './useJob';
import type { YearChoice } from './useYearChoice';

/** The result is undefined if the year's register does not list the house. */
export function useHouseBook(
  propertyId: string,
  { year, closings, closing }: YearChoice,
): JobState<HouseBook | undefined> {
  const session = useSession();
  const today = useToday();
  const registerYear = useMemo(() => buildRegisterYear(year, today), [year, today]);
  const presentBook = useLocalQuery(findCurrentBook, propertyId, registerYear);
  const closedState = useJob(
    useCallback(
      async () => closing && findClosedBook(await loadSnapshot(session, closing), propertyId),
      [session, closing, propertyId],
    ),
  );

  return useMemo(() => {
    if (closedState.status !== 'done') return closedState;
    if (!closings || presentBook === undefined) return { status: 'running', progress: 0 };
    const books = { closedBook: closedState.result, presentBook: presentBook ?? undefined };
    const result = closing
      ? attachLaterChanges({ ...books, closedAt: closing.createdAt }, registerYear)
      : books.presentBook;
    return { status: 'done', result };
  }, [closedState, closings, closing, presentBook, registerYear]);
}
