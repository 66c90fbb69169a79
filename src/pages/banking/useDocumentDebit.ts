import { useTranslation } from 'react-i18next';
import type { Status } from '../../components';
import { listDebitItems } from '../../database/queries/directDebits';
import type { Database } from '../../database/schema';
import type { DebitState } from '../../domain/banking/directDebits';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { DocumentRow } from '../../services/documents/documentList';
import { useMandateStatus } from './useMandateStatus';

/**
 * The state of a mandate, or of the direct debit that an unpaid invoice has announced. It says more
 * than "Signed" or "Unpaid" would.
 */
export function useDocumentDebit(row: DocumentRow): Status | null {
  const { t } = useTranslation('banking', { keyPrefix: 'debitStates' });
  const getMandateStatus = useMandateStatus();
  const awaitsDebit = row.entity === 'invoice' && row.record.mandateId && !row.record.paidOn;
  // All other documents share the query for null.
  const state = useLocalQuery(findDebitState, awaitsDebit ? row.record.id : null, useToday());
  if (row.mandate) return getMandateStatus(row.mandate);
  if (!state || state === 'mandateInvalid') return null;
  const tone = state === 'collectible' || state === 'submitted' ? 'neutral' : 'bad';
  return { label: t(state), tone };
}

async function findDebitState(
  db: Database,
  invoiceId: string | null,
  today: string,
): Promise<DebitState | null> {
  if (!invoiceId) return null;
  const [item] = await listDebitItems(db, today, [invoiceId]);
  return item?.state ?? null;
}
