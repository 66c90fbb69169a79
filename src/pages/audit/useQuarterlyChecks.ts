import { listRecentQuarterlyChecks } from '../../database/queries/audit';
import { getQuarterlyCheckDueDate } from '../../domain/audit/audit';
import type { EntityRecord } from '../../domain/entities/registry';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

export interface QuarterlyChecks {
  /** Newest first. */
  records: EntityRecord<'quarterlyCheck'>[];
  isDue: boolean;
  dueText: string;
}

/** Undefined while they load. */
export function useQuarterlyChecks(): QuarterlyChecks | undefined {
  const { t } = useTranslation('audit', { keyPrefix: 'quarterly' });
  const { formatDate } = useFormat();
  const today = useToday();
  const records = useLocalQuery(listRecentQuarterlyChecks);
  if (!records) return undefined;

  const dueDate = getQuarterlyCheckDueDate(records[0]?.date, today);
  const isDue = dueDate <= today;
  const dueText =
    dueDate === today ? t('due') : t(isDue ? 'dueSince' : 'dueBy', { date: formatDate(dueDate) });
  return { records, isDue, dueText };
}
