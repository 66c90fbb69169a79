import Decimal from 'decimal.js';
import { sql } from 'kysely';
import {
  buildBlockKey,
  buildEndToEndId,
  buildMessageId,
} from '../../../src/domain/banking/debitReferences';
import type { Collection } from '../../../src/domain/banking/mandates';
import type { StatementLine } from '../../../src/domain/banking/statements';
import { groupItems } from '../../../src/domain/collections/groupItems';
import { addDays, countDays } from '../../../src/domain/dates/calendarDate';
import type { Period } from '../../../src/domain/dates/period';
import { listEffectiveRecords } from '../../../src/domain/entities/voids';
import { sumAmounts } from '../../../src/domain/invoices/invoiceTotals';
import { listFieldValues } from '../../../src/domain/sync/recordReader';
import { mapInSlices } from '../../scheduling/timeSlices';
import { matchAny, selectRecords } from '../../sync/recordQueries';
import { loadBookingDates, type BookingDates } from '../bankingQueries';
import type { BankingTransaction } from '../bankingTransaction';
import { compactNumber, listCompactNumbers } from './invoiceNumbers';

type Direction = keyof BookingDates;

interface DebitMatch {
  /** Without those that another statement has booked. */
  collections: Collection[];
  isCertain: boolean;
}

/** Collections that one statement line may stand for. */
interface Group {
  collections: Collection[];
  /** What the bank quotes for their sum. */
  reference: string;
}

// A bank moves the collection date of a file that it gets late, and may reject a debit ahead of it.
const CREDIT_DAYS = { before: 3, after: 30 };
const RETURN_DAYS = { before: 20, after: 70 };
const MAX_RETURN_CHARGES = 25;
const BATCH_PATTERN = /samm(el|ler)|lastschrift/i;

function getDirection({ amount }: Pick<StatementLine, 'amount'>): Direction {
  return amount.startsWith('-') ? 'return' : 'credit';
}

export async function loadDebitMatcher(
  transaction: BankingTransaction,
  lines: StatementLine[],
  { firstDate, lastDate }: Period,
): Promise<DebitMatcher> {
  const { db, districtId } = transaction;
  const returns = lines.filter((line) => getDirection(line) === 'return');
  const returnedNumbers = (await mapInSlices(returns, listCompactNumbers)).flat();
  // Whole batches, because a line may credit their sum. A debtor can object for 13 months.
  const isInCandidateBatch = sql<boolean>`"batchId" in (
    select "batchId" from "debitCollection" where "districtId" = ${districtId} and (
      date between ${addDays(firstDate, -RETURN_DAYS.after)}
        and ${addDays(lastDate, RETURN_DAYS.before)}
      or replace("invoiceNumber", '-', '') = ${matchAny(returnedNumbers)}))`;
  const collections = listEffectiveRecords(
    await selectRecords(db, 'debitCollection').where(isInCandidateBatch).execute(),
  );
  return new DebitMatcher(collections, await loadBookingDates(transaction, collections));
}

/**
 * Finds the direct debits that the lines of one statement credit or return. A format may show a
 * batch as one sum and another as single lines, so it is the debits that are booked once.
 */
export class DebitMatcher {
  private readonly byNumber: Map<string, Collection[]>;
  private readonly byMandateReference: Map<string, Collection[]>;
  private readonly groupsBySum: Map<string, Group[]>;
  /** The collections for which a line of this statement stands already. */
  private readonly claimedIds = { credit: new Set<string>(), return: new Set<string>() };

  constructor(
    collections: Collection[],
    private readonly bookingDates: BookingDates,
  ) {
    this.byNumber = groupItems(collections, (item) => compactNumber(item.invoiceNumber));
    this.byMandateReference = groupItems(collections, (item) =>
      item.mandateReference.toUpperCase(),
    );
    this.groupsBySum = groupItems(listGroups(collections), (item) =>
      sumAmounts(item.collections.map(({ amount }) => amount)),
    );
  }

  claimCollections(line: StatementLine, collectionIds: string[]): void {
    for (const id of collectionIds) this.claimedIds[getDirection(line)].add(id);
  }

  matchLine(line: StatementLine): DebitMatch | null {
    const direction = getDirection(line);
    const getBookingDate = ({ id }: Collection): string | undefined =>
      this.bookingDates[direction].get(id);
    const allCandidates =
      direction === 'credit'
        ? this.listCredits(line)
        : this.listReturns(line).map((item) => [item]);
    const candidates = allCandidates.filter((group) =>
      group.every(({ id }) => !this.claimedIds[direction].has(id)),
    );
    const booked = candidates.find((group) =>
      group.every((collection) => getBookingDate(collection) === line.date),
    );
    const unbooked = candidates.filter((group) => !group.every(getBookingDate));
    const match = booked ?? unbooked[0];
    if (!match) return null;
    this.claimCollections(line, listFieldValues(match, 'id'));
    return {
      collections: match.filter((collection) => !getBookingDate(collection)),
      // Equal credits are interchangeable, since the bank credits them all.
      isCertain: direction === 'credit' || unbooked.length === 1,
    };
  }

  private listCredits(line: StatementLine): Collection[][] {
    const named = this.listNamed(line).filter((item) => isReferredTo(line, item));
    const singles = (
      named.length > 0 ? named : sortByDistance(this.listOfMandate(line, CREDIT_DAYS), line)
    ).filter(({ amount }) => amount === line.amount);

    const quotedText = `${line.batchReference}|${line.endToEndId}|${line.text}`
      .toUpperCase()
      .replaceAll(' ', '');
    const groups = this.groupsBySum.get(line.amount) ?? [];
    const quotedGroups = groups.filter(({ reference }) => quotedText.includes(reference));
    const timelyGroups = groups
      .filter(
        ({ collections }) =>
          !isTransfer(line) &&
          collections.some((item) => isWithinBookingWindow(CREDIT_DAYS, item, line)),
      )
      .sort(
        (left, right) => getDistance(left.collections, line) - getDistance(right.collections, line),
      );
    const sums = quotedGroups.length > 0 ? quotedGroups : timelyGroups;
    return [...singles.map((item) => [item]), ...sums.map(({ collections }) => collections)];
  }

  private listReturns(line: StatementLine): Collection[] {
    const hasAmount = (collection: Collection): boolean => isReturnedAmount(line, collection);
    const named = this.listNamed(line)
      .filter((collection) => line.isReturn || isReferredTo(line, collection))
      .filter(hasAmount);
    if (named.length > 0 || !line.isReturn) return named;
    return sortByDistance(this.listOfMandate(line, RETURN_DAYS).filter(hasAmount), line);
  }

  private listNamed(line: StatementLine): Collection[] {
    if (this.byNumber.size === 0) return [];
    const numbers = new Set(listCompactNumbers(line));
    const named = [...numbers].flatMap((number) => this.byNumber.get(number) ?? []);
    const identified = named.filter((item) => buildEndToEndId(item) === line.endToEndId);
    return identified.length > 0 ? identified : named;
  }

  private listOfMandate(line: StatementLine, days: typeof CREDIT_DAYS): Collection[] {
    const collections = this.byMandateReference.get(line.mandateReference) ?? [];
    return collections.filter((collection) => isWithinBookingWindow(days, collection, line));
  }
}

/** A bank credits each block of a file, the blocks of each date, or the whole file. */
function listGroups(collections: Collection[]): Group[] {
  const getBlockId = (item: Collection): string =>
    `${buildMessageId(item.batchId)}.${buildBlockKey(item)}`;
  const referenceBuilders = [
    getBlockId,
    (item: Collection) => getBlockId(item).slice(0, -1),
    (item: Collection) => buildMessageId(item.batchId),
  ];
  return referenceBuilders.flatMap((buildReference) =>
    [...groupItems(collections, buildReference)].map(([reference, items]) => ({
      reference,
      collections: items,
    })),
  );
}

/** A line with a payer or an invoice number is no batch's sum, whatever its amount. */
function isTransfer(line: StatementLine): boolean {
  const hasPayerName = line.name !== '' && !BATCH_PATTERN.test(`${line.name} ${line.text}`);
  return line.iban !== '' || hasPayerName || listCompactNumbers(line).length > 0;
}

function isReferredTo(line: StatementLine, collection: Collection): boolean {
  return (
    line.endToEndId === buildEndToEndId(collection) ||
    line.mandateReference === collection.mandateReference.toUpperCase()
  );
}

function isReturnedAmount(
  { amount, originalAmount }: StatementLine,
  collection: Collection,
): boolean {
  if (originalAmount === collection.amount) return true;
  const charges = Decimal.abs(amount).minus(collection.amount);
  // Some banks repeat the booked amount as the original one.
  const isOriginalUnknown = originalAmount === null || Decimal.abs(amount).eq(originalAmount);
  return isOriginalUnknown && charges.gte(0) && charges.lte(MAX_RETURN_CHARGES);
}

function isWithinBookingWindow(
  days: typeof CREDIT_DAYS,
  collection: Collection,
  line: StatementLine,
): boolean {
  const delay = countDays(collection.date, line.date);
  return delay >= -days.before && delay <= days.after;
}

function getDistance(collections: Collection[], line: StatementLine): number {
  return Math.min(...collections.map(({ date }) => Math.abs(countDays(date, line.date))));
}

function sortByDistance(collections: Collection[], line: StatementLine): Collection[] {
  return collections.sort((left, right) => getDistance([left], line) - getDistance([right], line));
}
