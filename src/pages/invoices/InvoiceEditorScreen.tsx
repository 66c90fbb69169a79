import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTranslation } from '../../hooks/useTranslation';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { InvoiceEditor } from './InvoiceEditor';
import { useInvoiceDraft } from './useInvoiceDraft';

export function InvoiceEditorScreen(): ReactElement {
  const { propertyId } = useRouteParams<'InvoiceEditor'>();
  return <PropertyFileGate propertyId={propertyId}>{() => <InvoiceLoader />}</PropertyFileGate>;
}

function InvoiceLoader(): ReactElement {
  const { t } = useTranslation('invoices');
  const params = useRouteParams<'InvoiceEditor'>();
  const loadedDraft = useInvoiceDraft(params);
  if (!loadedDraft) return <Screen title={t('title')} isLoading />;
  return (
    <InvoiceEditor
      key={loadedDraft.identity.id}
      {...loadedDraft}
      isForRun={params.workEntryIds !== undefined}
    />
  );
}
