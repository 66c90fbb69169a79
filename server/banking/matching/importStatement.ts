import { normalizeIdentifier } from '../../../src/domain/banking/bankIdentifiers';
import type { Collection } from '../../../src/domain/banking/mandates';
import type {
  MatchDoubt,
  OpenLine,
  ProposedInvoice,
  StatementLine,
  StatementResult,
} from '../../../src/domain/banking/statements';
import type { Period } from '../../../src/domain/dates/period';
import { listEffectiveRecords } from '../../../src/domain/entities/voids';
import { negateAmount } from '../../../src/domain/invoices/invoiceTotals';
import { listFieldValues } from '../../../src/domain/sync/recordReader';
import { iterateInSlices } from '../../scheduling/timeSlices';
import type { WriteContext } from '../../sync/listeners';
import {
  getRecord,
  runBankingTransaction,
  type BankingTransaction,
  type Master,
} from '../bankingTransaction';
import { pairLines } from '../statements/lineIdentity';
import type { Statement } from '../statements/statement';
import { createOccurrenceCounter, deriveBookingId } from './bookingIds';
import { loadDebitMatcher } from './debitMatcher';
import { allocateAmount, Ledger, type Allocation } from './ledger';
import { listCandidateIds, loadReceivables } from './loadReceivables';
import type { Receivable } from './receivable';
import { TransferMatcher, type Match } from './transferMatcher';

/** A line that no earlier import has booked. */
interface NewLine extends Pick<OpenLine, 'line' | 'occurrence'> {
  /** The direct debits that it credits or returns. */
  collections: Collection[] | null;
  /** Why the line is not booked unasked, whatever it matches. */
  doubt: MatchDoubt | null;
}

interface Matchers {
  ledger: Ledger;
  transfers: TransferMatcher;
}

/** Books the lines whose match is certain, and returns those that the master has to decide. */
export function importStatement(
  context: WriteContext,
  master: Master,
  statement: Statement,
): Promise<StatementResult> {
  return runBankingTransaction(context, master, async (transaction) => {
    const counts = {
      booked: 0,
      returned: 0,
      known: 0,
      pending: statement.pendingCount,
      ignored: 0,
    };
    const lines = await prepareLines(transaction, statement.lines);
    const period = getPeriod(lines);
    if (!period) return { counts, openLines: [] };
    const newLines = await listNewLines(transaction, lines, period);
    const matchers = await loadMatchers(transaction, newLines, period);

    const uncertainLines: NewLine[] = [];
    for await (const newLine of iterateInSlices(newLines)) {
      const { line, occurrence } = newLine;
      const allocations = findCertainAllocations(matchers, newLine);
      if (allocations) {
        const bookingId = deriveBookingId(master.districtId, line, occurrence);
        matchers.ledger.bookLine(bookingId, line, allocations);
        counts[line.isReturn ? 'returned' : 'booked'] += 1;
      } else {
        uncertainLines.push(newLine);
      }
    }
    await matchers.ledger.saveRecords();

    const openLines = await proposeMatches(matchers, uncertainLines);
    counts.known = lines.length - newLines.length;
    counts.ignored = uncertainLines.length - openLines.length;
    return { counts, openLines };
  });
}

/** Oldest first, and a day's credits before its debits. A batch's line may name the firm's account. */
async function prepareLines(
  { readRecords, districtId }: BankingTransaction,
  lines: StatementLine[],
): Promise<StatementLine[]> {
  const district = await getRecord(readRecords, 'district', districtId);
  const ownIban = normalizeIdentifier(district.iban ?? '');
  const getDebitRank = ({ amount }: StatementLine): number => Number(amount.startsWith('-'));
  return lines
    .filter(({ amount }) => Number(amount) !== 0)
    .map((line) => (ownIban && line.iban === ownIban ? { ...line, name: '', iban: '' } : line))
    .sort(
      (left, right) =>
        Date.parse(left.date) - Date.parse(right.date) || getDebitRank(left) - getDebitRank(right),
    );
}

function getPeriod(sortedLines: StatementLine[]): Period | null {
  const [firstDate, lastDate] = [sortedLines.at(0)?.date, sortedLines.at(-1)?.date];
  return firstDate && lastDate ? { firstDate, lastDate } : null;
}

async function listNewLines(
  transaction: BankingTransaction,
  lines: StatementLine[],
  period: Period,
): Promise<NewLine[]> {
  const { readRecords, districtId } = transaction;
  const debits = await loadDebitMatcher(transaction, lines, period);
  const bookings = await readRecords('bankBooking', { date: listFieldValues(lines, 'date') });
  const bookingsByLine = await pairLines(lines, listEffectiveRecords(bookings));
  for (const [line, booking] of bookingsByLine)
    debits.claimCollections(line, booking.collectionIds);
  const unbookedLines = lines.filter((line) => !bookingsByLine.has(line));

  const undoneIds = new Set(listFieldValues(bookings, 'voidsId'));
  const undoneBookings = bookings.filter(({ id }) => undoneIds.has(id));
  const undoneLines = await pairLines(unbookedLines, undoneBookings);
  const getOccurrence = createOccurrenceCounter(districtId, bookings);

  const newLines: NewLine[] = [];
  for await (const line of iterateInSlices(unbookedLines)) {
    const { collections = null, isCertain = false } = debits.matchLine(line) ?? {};
    const isBookedInOtherForm = collections?.length === 0;
    if (isBookedInOtherForm) continue;
    const isReturn = line.isReturn || (collections !== null && line.amount.startsWith('-'));
    const returnDoubt = isReturn && !isCertain ? 'unclearReturn' : null;
    newLines.push({
      line: { ...line, isReturn },
      occurrence: getOccurrence(line),
      collections,
      doubt: undoneLines.has(line) ? 'undoneBefore' : returnDoubt,
    });
  }
  return newLines;
}

async function loadMatchers(
  transaction: BankingTransaction,
  newLines: NewLine[],
  period: Period,
): Promise<Matchers> {
  const otherLines = newLines.flatMap(({ line, collections }) => (collections ? [] : line));
  const collections = newLines.flatMap((newLine) => newLine.collections ?? []);
  const receivables = await loadReceivables(transaction, [
    ...listFieldValues(collections, 'invoiceId'),
    ...(await listCandidateIds(transaction, otherLines, period)),
  ]);
  return {
    ledger: new Ledger(transaction, receivables),
    transfers: new TransferMatcher(receivables),
  };
}

function findCertainAllocations(
  { ledger, transfers }: Matchers,
  { line, collections, doubt }: NewLine,
): Allocation[] | null {
  if (doubt) return null;
  if (collections) {
    return collections.map((collection) => ({
      collection,
      receivable: ledger.getReceivable(collection.invoiceId),
      amount: line.isReturn ? negateAmount(collection.amount) : collection.amount,
    }));
  }
  const match = transfers.matchLine(line);
  return match && match.doubt === null ? allocateAmount(match.receivables, line) : null;
}

/** Leaves out the firm's own spending. No invoice is proposed twice for its amount. */
async function proposeMatches(matchers: Matchers, newLines: NewLine[]): Promise<OpenLine[]> {
  const proposed = new Set<Receivable>();
  const openLines: OpenLine[] = [];
  for await (const newLine of iterateInSlices(newLines)) {
    const { line, occurrence } = newLine;
    const match = proposeMatch(matchers, newLine, proposed);
    if (!match && line.amount.startsWith('-') && !line.isReturn) continue;
    const { receivables = [], doubt = null } = match ?? {};
    if (doubt === 'amountAndPayer') receivables.forEach((receivable) => proposed.add(receivable));
    openLines.push({ line, occurrence, doubt, invoices: receivables.map(describeInvoice) });
  }
  return openLines;
}

function proposeMatch(
  { ledger, transfers }: Matchers,
  { line, collections, doubt }: NewLine,
  proposed: ReadonlySet<Receivable>,
): Match | null {
  if (collections) {
    return {
      receivables: collections.map(({ invoiceId }) => ledger.getReceivable(invoiceId)),
      doubt,
    };
  }
  const match = transfers.matchLine(line, proposed);
  if (!match) return null;
  // A later line of the statement may have removed the reason for the doubt.
  return { ...match, doubt: doubt ?? match.doubt ?? 'otherPayer' };
}

function describeInvoice({ invoice, openAmount }: Receivable): ProposedInvoice {
  return {
    id: invoice.id,
    number: invoice.number ?? '',
    recipientName: invoice.recipient?.name ?? '',
    openAmount: openAmount.toFixed(2),
  };
}
