import type { AnyObject, TestConfig } from 'yup';
import { addToDate, toLocalDate } from '../../domain/dates/calendarDate';
import { dateSchema } from '../../domain/entities/schemas';
import { i18n } from '../../i18n/i18n';
import type { FormContext } from './formSchema';

const MAX_YEARS_AHEAD = 5;

export type DateTest = TestConfig<string | null | undefined>;

/**
 * Refuses a date that cannot be. One that was stored like that passes while it is unchanged, so
 * that the rest of its record stays editable. The entities accept every date, so it syncs too.
 */
export function buildDateTest(
  getMessage: () => string,
  isPossible: (date: string, values: AnyObject, today: string) => boolean,
): DateTest {
  return {
    name: 'possibleDate',
    message: getMessage,
    test(date, { parent, path, options }) {
      const context = options.context as FormContext;
      const today = toLocalDate(context.getNow());
      if (!date || isPossible(date, parent, today)) return true;
      const { storedValues } = context;
      return storedValues?.[path] === date && !isPossible(date, storedValues, today);
    },
  };
}

/** Refuses a date before that of the form's field `earlierField`. */
export function buildDateOrderTest(earlierField: string, getMessage: () => string): DateTest {
  return buildDateTest(getMessage, (date, values) => date >= (values[earlierField] ?? date));
}

/** For a date that may lie ahead. A mistyped year would otherwise postpone work for decades. */
export const nearDateTest = buildDateTest(
  () => i18n.t('common:validation.distantDate', { years: MAX_YEARS_AHEAD }),
  (date, _values, today) => date <= addToDate(today, MAX_YEARS_AHEAD, 'years'),
);

/** Today or earlier. A mistyped year would otherwise hide work that is due. */
export const pastDateSchema = dateSchema.test(
  buildDateTest(
    () => i18n.t('common:validation.futureDate'),
    (date, _values, today) => date <= today,
  ),
);
