import { getToday } from '../../domain/dates/calendarDate';
import { dateSchema } from '../../domain/entities/schemas';
import { i18n } from '../../i18n/i18n';

/** Today or earlier. A mistyped year would otherwise hide work that is due. */
export const pastDateSchema = dateSchema.test(
  'pastDate',
  () => i18n.t('common:validation.futureDate'),
  (date) => !date || date <= getToday(),
);
