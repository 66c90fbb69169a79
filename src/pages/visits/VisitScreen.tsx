import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { findAppointmentInvoice, listPriceItems } from '../../database/queries/invoices';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { EntityRecord } from '../../domain/entities/registry';
import { isBlockOfFlats } from '../../domain/visits/visitHistory';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePropertyRecords } from '../../hooks/useRecord';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { findVisitAddress } from '../../services/visits/visitDocuments';
import { useInvoiceDraft } from '../invoices/useInvoiceDraft';
import { DeletedRecordScreen, PropertyFileGate } from '../property/PropertyFileGate';
import { useVisitPlan } from './useVisitPlan';
import { VisitForm } from './VisitForm';
import { buildBaseValues } from './visitValues';

export function VisitScreen(): ReactElement {
  const { propertyId, outcome } = useRouteParams<'Visit'>();
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => <AppointmentGate key={outcome} file={file} />}
    </PropertyFileGate>
  );
}

function AppointmentGate({ file }: { file: PropertyFile }): ReactElement {
  const { appointmentId } = useRouteParams<'Visit'>();
  // Kept as it was opened, so that the office cannot change or remove what is being signed.
  const [appointment] = useState(file.appointments.find(({ id }) => id === appointmentId));
  const invoices = usePropertyRecords('invoice', file.property.id);
  if (!appointment) return <DeletedRecordScreen />;
  if (!invoices) return <Screen title="" isLoading />;
  return <VisitLoader file={file} appointment={appointment} invoices={invoices} />;
}

interface VisitLoaderProps {
  file: PropertyFile;
  appointment: EntityRecord<'appointment'>;
  invoices: EntityRecord<'invoice'>[];
}

function VisitLoader({ file, appointment, invoices }: VisitLoaderProps): ReactElement {
  const { t } = useTranslation('visits');
  const { propertyId, appointmentId, outcome } = useRouteParams<'Visit'>();
  const today = useToday();
  const plan = useVisitPlan(appointment);
  const [storedDraft] = useState(
    invoices.find((record) => record.appointmentId === appointmentId && record.status === 'draft'),
  );
  const invoice = useInvoiceDraft({
    propertyId,
    appointmentId,
    invoiceId: storedDraft?.id,
    isFinishingVisit: true,
  });
  const priceList = useLocalQuery(listPriceItems);
  const issuedInvoice = useLocalQuery(findAppointmentInvoice, propertyId, appointmentId);
  const toAddress = useLocalQuery(findVisitAddress, propertyId);
  const options = {
    outcome,
    today,
    isBlock: isBlockOfFlats(file.units),
    sendsEmail: toAddress !== null,
  };
  // An earlier day's draft would restore that day's outcome and follow-up date.
  const draft = useFormDraft(
    `visit:${appointmentId}:${today}`,
    toAddress === undefined ? undefined : buildBaseValues(appointment, options),
  );

  if (!plan || !invoice || !priceList || !draft)
    return <Screen title={t('visit.title')} isLoading />;
  return (
    <VisitForm
      file={file}
      appointment={appointment}
      plan={plan}
      invoice={invoice}
      priceList={priceList}
      issuedInvoice={issuedInvoice ?? null}
      toAddress={toAddress ?? null}
      draft={draft}
    />
  );
}
