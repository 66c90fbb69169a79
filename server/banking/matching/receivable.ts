import Decimal from 'decimal.js';
import type { StatementLine } from '../../../src/domain/banking/statements';
import { countDays } from '../../../src/domain/dates/calendarDate';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { sumPayments, type Payment } from '../../../src/domain/payments/payments';

/** An invoice in force with the payments that count for it, or a cancelled one without replacement. */
export interface Receivable {
  invoice: EntityRecord<'invoice'>;
  /** Neither voids nor voided. */
  payments: Payment[];
  /** The cashless ones for which no statement line stands yet. */
  unconfirmedPayments: Payment[];
  /** Negative if money is due back. */
  openAmount: Decimal;
}

type Movement = Pick<StatementLine, 'date' | 'amount'>;

// A payment is often typed with the day on which the master read the statement, or was told of it.
export const MAX_DAYS_TYPED_AFTER = 120;
export const MAX_DAYS_TYPED_BEFORE = { instalment: 7, onlyPayment: 45 };

/** The typed or migrated payments that `movement` is the bank's record of. */
export function selectConfirmedPayments(receivable: Receivable, movement: Movement): Payment[] {
  const candidates = listConfirmablePayments(receivable, movement);
  const equalPayment = candidates.find(({ amount }) => new Decimal(amount).eq(movement.amount));
  if (equalPayment) return [equalPayment];
  const containsAll = Decimal.abs(sumPayments(candidates)).lte(Decimal.abs(movement.amount));
  return containsAll && exceedsOpenAmount(receivable, movement) ? candidates : [];
}

/** What a line in the direction of `movement` has to bring for the invoice, without its sign. */
export function getExpectedAmount(receivable: Receivable, movement: Movement): Decimal {
  const openAmount = getDirectedOpenAmount(receivable, movement);
  if (openAmount.gt(0)) return openAmount;
  return Decimal.abs(sumPayments(listConfirmablePayments(receivable, movement)));
}

export function sumExpectedAmounts(receivables: Receivable[], movement: Movement): Decimal {
  return Decimal.sum(0, ...receivables.map((item) => getExpectedAmount(item, movement)));
}

/** Whether `movement` is exactly what is open on `receivables`, or a payment typed for the only one. */
export function isExactAmount(receivables: Receivable[], movement: Movement): boolean {
  const [first, second] = receivables;
  if (!first) return false;
  if (sumExpectedAmounts(receivables, movement).eq(Decimal.abs(movement.amount))) return true;
  return !second && sumPayments(selectConfirmedPayments(first, movement)) === movement.amount;
}

/** The nearest in time first. */
function listConfirmablePayments(receivable: Receivable, movement: Movement): Payment[] {
  if (receivable.unconfirmedPayments.length === 0) return [];
  const kind = exceedsOpenAmount(receivable, movement) ? 'onlyPayment' : 'instalment';
  const getDelay = ({ date }: Payment): number => countDays(movement.date, date);
  return receivable.unconfirmedPayments
    .filter(
      (payment) =>
        payment.method === 'transfer' &&
        Decimal.sign(payment.amount) === Decimal.sign(movement.amount) &&
        getDelay(payment) >= -MAX_DAYS_TYPED_BEFORE[kind] &&
        getDelay(payment) <= MAX_DAYS_TYPED_AFTER,
    )
    .sort((left, right) => Math.abs(getDelay(left)) - Math.abs(getDelay(right)));
}

function exceedsOpenAmount(receivable: Receivable, movement: Movement): boolean {
  return Decimal.abs(movement.amount).gt(getDirectedOpenAmount(receivable, movement));
}

function getDirectedOpenAmount({ openAmount }: Receivable, { amount }: Movement): Decimal {
  return amount.startsWith('-') ? openAmount.negated() : openAmount;
}
