import { listPropertyRecords } from '../../../src/database/queries/records';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { listEffectiveRecords } from '../../../src/domain/entities/voids';
import { hasErrorCode } from '../../../src/domain/errors/appError';
import type { InvoiceDraft } from '../../../src/domain/invoices/invoiceDraft';
import { listInvoicesInForce } from '../../../src/domain/payments/invoiceAccount';
import { cancelInvoice, correctInvoice } from '../../../src/services/invoices/cancelInvoice';
import { proposeInvoice } from '../../../src/services/invoices/proposeInvoice';
import {
  canVoidPayment,
  recordPayment,
  voidPayment,
  type PaymentInput,
} from '../../../src/services/payments/payments';
import { buildItems, issueDraft, writeAndRender } from '../../support/invoiceSteps';
import type { ActionContext, WorkdayFeature } from './feature';
import { MoneyLedger, toCents } from './moneyLedger';

type Invoice = EntityRecord<'invoice'>;
type MoneyContext = ActionContext & { ledger: MoneyLedger };

const NET_PRICES = ['10.00', '58.50', '100.00'];

const listInvoices = ({ session, propertyId }: ActionContext) =>
  listPropertyRecords(session.store.db, 'invoice', propertyId);
const listPayments = ({ session, propertyId }: ActionContext) =>
  listPropertyRecords(session.store.db, 'payment', propertyId);

function pickRecord<Item extends { id: string }>(
  { random }: ActionContext,
  records: Item[],
): Item | null {
  if (records.length === 0) return null;
  return random.pickItem(records.sort((left, right) => left.id.localeCompare(right.id)));
}

async function pickInvoiceInForce(context: MoneyContext): Promise<Invoice | null> {
  const invoices = listInvoicesInForce(await listInvoices(context));
  return pickRecord(
    context,
    invoices.filter(({ id }) => context.ledger.originalIds.has(id)),
  );
}

/** A master may name the invoice's issuer as the one who handled the cash. */
function choosePayment(
  { session: { user }, today, random }: ActionContext,
  invoice: Invoice,
  amount: string,
): Required<PaymentInput> {
  const userId = user.role === 'master' && random.getBoolean(0.5) ? invoice.userId! : user.id;
  return { amount, date: today, method: random.pickItem(['cash', 'transfer']), userId };
}

function addMovement(
  { ledger, session }: MoneyContext,
  { id: paymentId, invoiceId }: { id: string; invoiceId: string },
  { date, method, userId }: Omit<Required<PaymentInput>, 'amount'>,
  cents: number,
): void {
  const cashUserId = method === 'cash' ? userId : null;
  ledger.movements.push({
    paymentId,
    invoiceId,
    cents,
    date,
    cashUserId,
    deviceId: session.device.id,
  });
}

/** For a cash invoice the customer hands over the total, less what the device knows they have paid. */
async function issueAndTakeCash(context: MoneyContext, draft: InvoiceDraft): Promise<string> {
  const { ledger, session, today, random } = context;
  const paidCash = random.getBoolean(0.5);
  const earlierPayments = await listPayments(context);
  const invoice = await issueDraft(session, { ...draft, paidCash });
  const originalId = ledger.originalIds.get(draft.replacesInvoiceId ?? '') ?? invoice.id;
  ledger.originalIds.set(invoice.id, originalId);
  const dueCents = earlierPayments
    .filter(({ invoiceId }) => ledger.originalIds.get(invoiceId) === originalId)
    .reduce((cents, { amount }) => cents - toCents(amount), toCents(invoice.total));
  if (paidCash && dueCents > 0) {
    const payment = (await listPayments(context)).find(
      ({ invoiceId }) => invoiceId === invoice.id,
    )!;
    addMovement(
      context,
      payment,
      { date: today, method: 'cash', userId: session.user.id },
      dueCents,
    );
  }
  return `${invoice.number} for ${invoice.total}, paidCash ${paidCash}`;
}

async function issueNewInvoice(context: MoneyContext) {
  const { session, propertyId, today, random } = context;
  const draft = await proposeInvoice(session.store.db, {
    districtId: session.user.districtId,
    propertyId,
    today,
  });
  const items = draft.items.length > 0 ? draft.items : buildItems(random.pickItem(NET_PRICES));
  return issueAndTakeCash(context, { ...draft, items });
}

async function issueReplacement(context: MoneyContext) {
  const drafts = (await listInvoices(context)).filter(
    ({ status, replacesInvoiceId }) =>
      status === 'draft' && context.ledger.originalIds.has(replacesInvoiceId ?? ''),
  );
  const draft = pickRecord(context, drafts);
  if (!draft) return null;
  try {
    return await issueAndTakeCash(context, {
      ...draft,
      items: buildItems(context.random.pickItem(NET_PRICES)),
    });
  } catch (error) {
    if (hasErrorCode(error, 'invoiceAlreadyIssued')) return 'refused';
    throw error;
  }
}

async function payInvoice(context: MoneyContext) {
  const invoice = await pickInvoiceInForce(context);
  if (!invoice) return null;
  const input = choosePayment(context, invoice, context.random.pickItem([invoice.total, '5.00']));
  addMovement(
    context,
    await recordPayment(context.session, invoice.id, input),
    input,
    toCents(input.amount),
  );
  return `${input.amount} on ${invoice.number}`;
}

async function voidEarlierPayment(context: MoneyContext) {
  const { session, ledger } = context;
  const payments = listEffectiveRecords(await listPayments(context));
  const payment = pickRecord(
    context,
    payments.filter((entry) => canVoidPayment(session.user, entry)),
  );
  if (!payment) return null;
  await voidPayment(session, payment.id);
  ledger.voidedIds.add(payment.id);
  return `${payment.amount} on ${payment.invoiceNumber}`;
}

async function issueCancellation(context: MoneyContext, service: typeof cancelInvoice) {
  const { ledger, session, random } = context;
  const invoice = await pickInvoiceInForce(context);
  if (!invoice) return null;
  const isRefunded = toCents(invoice.paidAmount) > 0 && random.getBoolean(0.4);
  const refund = isRefunded ? choosePayment(context, invoice, invoice.paidAmount) : null;
  await writeAndRender(session, (transaction) => service(transaction, invoice.id, refund));
  const cancellation = (await listInvoices(context)).find(
    ({ cancelsInvoiceId }) => cancelsInvoiceId === invoice.id,
  )!;
  ledger.originalIds.set(cancellation.id, ledger.originalIds.get(invoice.id)!);
  if (refund) {
    const payment = (await listPayments(context)).find(
      ({ invoiceId }) => invoiceId === cancellation.id,
    )!;
    addMovement(context, payment, refund, -toCents(refund.amount));
  }
  return `${invoice.number}, refund ${refund?.amount}`;
}

/** Half of the drafts wait, so that another device can issue them too. */
async function correctEarlierInvoice(context: MoneyContext) {
  const note = await issueCancellation(context, correctInvoice);
  if (note === null || context.random.getBoolean(0.5)) return note;
  return `${note}, then ${await issueReplacement(context)}`;
}

export function createMoneyFeature(): WorkdayFeature {
  const ledger = new MoneyLedger();
  const defineAction = (
    weight: number,
    perform: (context: MoneyContext) => Promise<string | null>,
  ) => ({
    weight,
    perform: (context: ActionContext) => perform({ ...context, ledger }),
  });
  return {
    actions: {
      issueInvoice: defineAction(14, issueNewInvoice),
      payInvoice: defineAction(14, payInvoice),
      voidPayment: defineAction(5, voidEarlierPayment),
      cancelInvoice: defineAction(6, (context) => issueCancellation(context, cancelInvoice)),
      correctInvoice: defineAction(14, correctEarlierInvoice),
      issueReplacement: defineAction(14, issueReplacement),
    },
    checkDevice: (session) => ledger.checkDevice(session),
    checkFinalState: (state) => ledger.checkFinalState(state),
  };
}
