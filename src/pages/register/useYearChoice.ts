import { useState } from 'react';
import { listClosings, type Closing } from '../../database/queries/register';
import { getYear } from '../../domain/dates/calendarDate';
import { RETAINED_YEAR_COUNT } from '../../domain/register/registerYear';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';

export interface YearChoice {
  year: number;
  setYear(year: number): void;
  firstYear: number;
  thisYear: number;
  /** Undefined while they load. */
  closings: Closing[] | undefined;
  /** That of `year`. */
  closing: Closing | undefined;
}

export function useYearChoice(initialYear?: number): YearChoice {
  const thisYear = getYear(useToday());
  const [year, setYear] = useState(initialYear ?? thisYear);
  const closings = useLocalQuery(listClosings);
  const closedYears = closings?.map((closing) => closing.year) ?? [];
  return {
    year,
    setYear,
    firstYear: Math.min(thisYear - RETAINED_YEAR_COUNT, ...closedYears),
    thisYear,
    closings,
    closing: closings?.find((closing) => closing.year === year),
  };
}
