import { useMemo, useState } from 'react';
import { useAction } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import { type InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { assertIssuable } from '../../domain/invoices/invoiceTerms';
import { measureWork } from '../../domain/invoices/workQuantities';
import { resolveVisitWork, type VisitPlan, type VisitWork } from '../../domain/visits/visitWork';
import { useSession } from '../../hooks/useSession';
import { writeDocuments, type SignatureInput } from '../../services/documents/documentTransaction';
import type { FormDraft } from '../../services/drafts/formDraft';
import { announceFollowUp } from '../../services/notices/sendNotices';
import type { VisitResult } from '../../services/visits/finishVisit';
import { loadCurrentPlan } from '../../services/visits/visitActions';
import { finishVisitWithDocuments } from '../../services/visits/visitDocuments';
import { useDocumentForm, type DocumentForm } from '../documents/useDocumentForm';
import type { InvoiceValues } from '../invoices/invoiceSchema';
import type { LoadedInvoiceDraft } from '../invoices/useInvoiceDraft';
import { useNextStop } from './useNextStop';
import { useVisitInvoiceForm } from './useVisitInvoiceForm';
import { buildVisitSchema, toVisitResult, type VisitValues } from './visitValues';

export interface VisitInputs {
  file: PropertyFile;
  appointment: EntityRecord<'appointment'>;
  plan: VisitPlan;
  invoice: LoadedInvoiceDraft;
  priceList: EntityRecord<'priceItem'>[];
  draft: FormDraft<VisitValues>;
}

export interface ValidatedVisit {
  result: VisitResult;
  work: VisitWork;
  invoice: InvoiceDraft | null;
  sendsEmail: boolean;
}

type SubmissionStep =
  | { name: 'editing' }
  | { name: 'signing'; visit: ValidatedVisit }
  | { name: 'addressing'; documents: DocumentReference[]; visit: ValidatedVisit };

interface VisitSubmission {
  visitForm: DocumentForm<VisitValues>;
  invoiceForm: DocumentForm<InvoiceValues>;
  /** What finishing with the form's values records. */
  work: VisitWork;
  step: SubmissionStep;
  startSigning(): unknown;
  cancelSigning(): void;
  finishWithoutSignature(): unknown;
  saveVisit(visit: ValidatedVisit, signature: SignatureInput | null): Promise<void>;
  leaveVisit(): unknown;
}

/** Leads from the forms through the signature and a missing e-mail address to the next stop. */
export function useVisitSubmission(
  { file, appointment, plan, invoice, priceList, draft }: VisitInputs,
  address: string,
): VisitSubmission {
  const session = useSession();
  const { loadNextStop, openNextStop } = useNextStop(appointment, address);
  const visitForm = useDocumentForm(draft, buildVisitSchema(plan));
  const { outcome, tasks } = visitForm.form.values;
  const currentWork = useMemo(
    () => resolveVisitWork(plan, { outcome, tasks }),
    [plan, outcome, tasks],
  );
  const billedWork = useMemo(
    () => measureWork(currentWork.doneWork, file.installations),
    [currentWork, file.installations],
  );
  const invoiceForm = useVisitInvoiceForm(invoice, priceList, billedWork);
  const [step, setStep] = useState<SubmissionStep>({ name: 'editing' });
  // Once the visit is saved, `plan` describes the next one.
  const work = step.name === 'addressing' ? step.visit.work : currentWork;

  async function validateVisit(): Promise<ValidatedVisit | null> {
    const values = await visitForm.readValues();
    if (!values) return null;
    const visit = {
      result: toVisitResult(values),
      work: resolveVisitWork(await loadCurrentPlan(session, appointment), values),
      invoice: null,
      sendsEmail: values.sendsEmail,
    };
    if (!values.hasInvoice || values.outcome === 'noAccess') return visit;

    const invoiceValues = await invoiceForm.readValues();
    if (!invoiceValues) return null;
    const invoiceDraft = { ...invoiceValues, ...invoice.identity };
    assertIssuable(invoiceDraft, invoice.context);
    return { ...visit, invoice: invoiceDraft };
  }

  // It reports its own failure, since the visit is saved whether or not a card can be printed.
  const tellCustomer = useAction(() => announceFollowUp(session, appointment));

  const leaveVisit = useAction(async () => {
    setStep({ name: 'editing' });
    openNextStop(await loadNextStop(), work.outcome);
  });

  async function saveVisit(visit: ValidatedVisit, signature: SignatureInput | null): Promise<void> {
    const { result, work: savedWork, ...documentOptions } = visit;
    const nextStop = await loadNextStop();
    const unsentDocuments = await writeDocuments(session, async (transaction) => {
      await visitForm.discardInput(transaction.writer.db);
      if (documentOptions.invoice) await invoiceForm.discardInput(transaction.writer.db);
      const options = { ...documentOptions, signature };
      return finishVisitWithDocuments(transaction, appointment, result, options);
    });
    if (unsentDocuments.length > 0) {
      setStep({ name: 'addressing', documents: unsentDocuments, visit });
    } else {
      setStep({ name: 'editing' });
      openNextStop(nextStop, savedWork.outcome);
    }
    if (result.followUp && visitForm.form.values.announcesFollowUp) await tellCustomer();
  }

  const startSigning = useAction(async () => {
    const visit = await validateVisit();
    if (visit) setStep({ name: 'signing', visit });
  });

  const finishWithoutSignature = useAction(async () => {
    const visit = await validateVisit();
    if (visit) await saveVisit(visit, null);
  });

  const cancelSigning = (): void => setStep({ name: 'editing' });
  return {
    visitForm,
    invoiceForm,
    work,
    step,
    startSigning,
    cancelSigning,
    finishWithoutSignature,
    saveVisit,
    leaveVisit,
  };
}
