import type { Status } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';
import type { DocumentRow } from '../../services/documents/documentList';
import { useMandateStatus } from './useMandateStatus';

/**
 * The state of a mandate, or of the direct debit that an unpaid invoice has announced. It says more
 * than "Signed" or "Unpaid" would.
 */
export function useDocumentDebit(row: DocumentRow): Status | null {
  const { t } = useTranslation('banking', { keyPrefix: 'debitStates' });
  const getMandateStatus = useMandateStatus();
  const state = row.debitState;
  if (row.mandate) return getMandateStatus(row.mandate);
  if (!state || state === 'mandateInvalid') return null;
  const tone = state === 'collectible' || state === 'submitted' ? 'neutral' : 'bad';
  return { label: t(state), tone };
}
