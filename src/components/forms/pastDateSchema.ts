import { toLocalDate } from '../../domain/dates/calendarDate';
import { dateSchema } from '../../domain/entities/schemas';
import { i18n } from '../../i18n/i18n';
import type { Clock } from '../../ports/device';

/** Today or earlier. A mistyped year would otherwise hide work that is due. */
export const pastDateSchema = dateSchema.test(
  'pastDate',
  () => i18n.t('common:validation.futureDate'),
  (date, { options }) => !date || date <= toLocalDate((options.context as Clock).getNow()),
);
