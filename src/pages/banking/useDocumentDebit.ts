import { useTranslation } from 'react-i18next';
import type { Status } from '../../components';
import { listDebitItems } from '../../database/queries/directDebits';
import { listMandates } from '../../database/queries/mandates';
import type { Database } from '../../database/schema';
import type { DebitState } from '../../domain/banking/directDebits';
import type { Mandate } from '../../domain/banking/mandates';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { DocumentRow } from '../../services/documents/documentList';
import { useMandateStatus } from './useMandateStatus';

type Subject = { invoiceId: string } | { mandateId: string; propertyId: string } | null;

interface DocumentDebit {
  /** Set if the document is a signed mandate. */
  mandate: Mandate | null;
  /** Says more than "Signed" or "Unpaid" would. */
  status: Status | null;
}

/** The state of a mandate, or of the direct debit that an unpaid invoice has announced. */
export function useDocumentDebit(row: DocumentRow): DocumentDebit {
  const { t } = useTranslation('banking', { keyPrefix: 'debitStates' });
  const getMandateStatus = useMandateStatus();
  const { mandate = null, state } = useLocalQuery(loadSubject, getSubject(row), useToday()) ?? {};
  if (mandate) return { mandate, status: getMandateStatus(mandate) };
  if (!state || state === 'mandateInvalid') return { mandate, status: null };
  const tone = state === 'collectible' || state === 'submitted' ? 'neutral' : 'bad';
  return { mandate, status: { label: t(state), tone } };
}

// All other documents share the query for null.
function getSubject({ entity, record }: DocumentRow): Subject {
  if (entity === 'invoice' && record.mandateId && !record.paidOn) return { invoiceId: record.id };
  if (entity !== 'formDoc' || record.template !== 'sepaMandate') return null;
  return { mandateId: record.id, propertyId: record.propertyId };
}

async function loadSubject(
  db: Database,
  subject: Subject,
  today: string,
): Promise<{ mandate?: Mandate; state?: DebitState }> {
  if (!subject) return {};
  if ('invoiceId' in subject) {
    const [item] = await listDebitItems(db, today, [subject.invoiceId]);
    return { state: item?.state };
  }
  const mandates = await listMandates(db, [subject.propertyId]);
  return { mandate: mandates.find(({ id }) => id === subject.mandateId) };
}
