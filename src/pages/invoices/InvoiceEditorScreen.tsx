import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { recipientSchema } from '../../domain/documents/parties';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { proposeInvoice } from '../../services/invoicing/invoiceDrafts';
import { useFirm } from '../firm/useFirm';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { InvoiceEditor } from './InvoiceEditor';
import type { InvoiceValues } from './invoiceSchema';

function toValues(
  { recipient, items, taxRate, paidCash, serviceDate, notes }: InvoiceDraft,
  today: string,
): InvoiceValues {
  return {
    recipient: recipient ?? recipientSchema.getDefault(),
    serviceDate: serviceDate ?? today,
    items,
    taxRate,
    paidCash,
    notes,
  };
}

export function InvoiceEditorScreen(): ReactElement {
  const { propertyId } = useRouteParams<'InvoiceEditor'>();
  return <PropertyFileGate propertyId={propertyId}>{() => <InvoiceLoader />}</PropertyFileGate>;
}

function InvoiceLoader(): ReactElement {
  const { t } = useTranslation('documents');
  const { propertyId, invoiceId, appointmentId } = useRouteParams<'InvoiceEditor'>();
  const { districtId } = useSession().user;
  const today = useToday();
  const firm = useFirm();
  const storedDraft = useRecord('invoice', invoiceId);
  const proposal = useRetainedLocalQuery(proposeInvoice, {
    districtId,
    propertyId,
    appointmentId,
    today,
  });
  const source = storedDraft === null ? proposal : storedDraft;
  const formDraft = useFormDraft(
    `invoice:${invoiceId ?? `new:${propertyId}`}`,
    source && toValues(source, today),
  );

  if (!firm || !source || !formDraft) return <Screen title={t('invoice.title')} isLoading />;
  return (
    <InvoiceEditor
      key={invoiceId}
      identity={{ id: invoiceId, propertyId, appointmentId: source.appointmentId }}
      issuer={firm.issuer}
      formDraft={formDraft}
    />
  );
}
