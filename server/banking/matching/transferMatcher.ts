import Decimal from 'decimal.js';
import type { MatchDoubt, StatementLine } from '../../../src/domain/banking/statements';
import { groupItems } from '../../../src/domain/collections/groupItems';
import { compactNumber, listNumberMentions, replaceSequence } from './invoiceNumbers';
import type { Receivables } from './loadReceivables';
import { containsFullName, countSharedWords, getFamilyName, listNameWords } from './payerNames';
import {
  getExpectedAmount,
  isExactAmount,
  sumExpectedAmounts,
  type Receivable,
} from './receivable';

export interface Match {
  receivables: Receivable[];
  /** Null if the match is certain. */
  doubt: MatchDoubt | null;
}

interface NumberedReceivable {
  number: string;
  receivable: Receivable;
}

/** The receivables of one recipient's name, oldest first. */
interface Customer {
  familyName: string;
  words: string[];
  receivables: Receivable[];
}

interface NamedReceivables {
  spelledOut: Receivable[];
  /** Those of a shortened or ambiguous number. */
  guessed: Receivable[];
}

function getRecipientName({ invoice }: Receivable): string {
  return invoice.recipient?.name ?? '';
}

function isPayerOf(line: StatementLine, receivable: Receivable): boolean {
  return listNameWords(line.name).includes(getFamilyName(getRecipientName(receivable)));
}

/** Finds the invoices that a customer's transfer pays, or that the firm's transfer refunds. */
export class TransferMatcher {
  private readonly itemsByCompactNumber: Map<string, NumberedReceivable[]>;
  private readonly customersByFamilyName: Map<string, Customer[]>;

  constructor(receivables: Receivables) {
    this.itemsByCompactNumber = groupItems(
      [...receivables].map(([{ number }, receivable]) => ({ number: number ?? '', receivable })),
      ({ number }) => compactNumber(number),
    );
    const receivablesByName = groupItems([...new Set(receivables.values())], getRecipientName);
    const customers = [...receivablesByName].map(([name, items]) => ({
      familyName: getFamilyName(name),
      words: listNameWords(name),
      receivables: items,
    }));
    this.customersByFamilyName = groupItems(customers, ({ familyName }) => familyName);
  }

  /** `proposed` holds the receivables that other lines of the statement may pay. */
  matchLine(line: StatementLine, proposed: ReadonlySet<Receivable> = new Set()): Match | null {
    const { spelledOut, guessed } = this.findNamedReceivables(line);
    const isOwn = (receivable: Receivable): boolean => isPayerOf(line, receivable);
    // A district has several customers of one family name, and they pay the same prices.
    const isIdentified = (receivable: Receivable): boolean =>
      containsFullName(line.name, getRecipientName(receivable)) ||
      spelledOut.map(getRecipientName).includes(getRecipientName(receivable));
    const findByAmount = (): Receivable[] | undefined =>
      this.findByAmountAndPayer(line, spelledOut, proposed);

    if (isExactAmount(spelledOut, line)) {
      // Many invoices have the same total, so a mistyped number can name a neighbour's.
      const isSuspect = !spelledOut.some(isOwn) && findByAmount() !== undefined;
      return { receivables: spelledOut, doubt: isSuspect ? 'otherPayer' : null };
    }
    const completed = guessed
      .map((_, index) => [...spelledOut, ...guessed.slice(0, index + 1)])
      .find((receivables) => isExactAmount(receivables, line));
    if (completed) {
      return { receivables: completed, doubt: completed.every(isOwn) ? null : 'unclearNumber' };
    }
    const byAmount = findByAmount();
    if (byAmount?.every(isIdentified)) return { receivables: byAmount, doubt: 'amountAndPayer' };
    if (spelledOut.length > 0) {
      return { receivables: spelledOut, doubt: findAmountDoubt(spelledOut, line) };
    }
    if (line.amount.startsWith('-')) return null;
    if (guessed.length > 0) return { receivables: guessed.slice(0, 1), doubt: 'unclearNumber' };
    const oldestOpen = this.listCustomers(line, proposed)
      .flat()
      .find((receivable) => receivable.openAmount.gt(0) && isIdentified(receivable));
    if (oldestOpen) return { receivables: [oldestOpen], doubt: 'payerOnly' };
    return byAmount ? { receivables: byAmount, doubt: 'amountAndFamilyName' } : null;
  }

  private findNamedReceivables(line: StatementLine): NamedReceivables {
    const spelledOut = new Set<Receivable>();
    const guessed = new Set<Receivable>();
    for (const readings of listNumberMentions(line)) {
      const reading = readings.find(({ number }) => this.listByNumber(number).length > 0);
      const items = reading ? this.listByNumber(reading.number) : [];
      const item = items.find(({ receivable }) => isPayerOf(line, receivable)) ?? items[0];
      if (!reading || !item) continue;
      (reading.isSpelledOut && items.length === 1 ? spelledOut : guessed).add(item.receivable);
      for (const sequence of reading.followingGroups) {
        const [following] = this.listByNumber(replaceSequence(item.number, sequence));
        if (following) guessed.add(following.receivable);
      }
    }
    return {
      spelledOut: [...spelledOut],
      guessed: [...guessed].filter((receivable) => !spelledOut.has(receivable)),
    };
  }

  /** Without hyphens, U1-12-00005 and U11-2-00005 read the same. */
  private listByNumber(number: string): NumberedReceivable[] {
    const items = this.itemsByCompactNumber.get(compactNumber(number)) ?? [];
    const exactItems = items.filter((item) => item.number === number);
    return exactItems.length > 0 ? exactItems : items;
  }

  /** One of the payer's invoices, those at the named invoices' properties, or all of them. */
  private findByAmountAndPayer(
    line: StatementLine,
    named: Receivable[],
    proposed: ReadonlySet<Receivable>,
  ): Receivable[] | undefined {
    const propertyIds = named.map(({ invoice }) => invoice.propertyId);
    return this.listCustomers(line, proposed)
      .flatMap((receivables) => [
        ...receivables.map((receivable) => [receivable]),
        receivables.filter(({ invoice }) => propertyIds.includes(invoice.propertyId)),
        receivables,
      ])
      .find((receivables) => isExactAmount(receivables, line));
  }

  /** What each customer who may be the payer owed on the line's date, the most similar name first. */
  private listCustomers(line: StatementLine, proposed: ReadonlySet<Receivable>): Receivable[][] {
    const payerWords = listNameWords(line.name);
    const isPayable = (receivable: Receivable): boolean => {
      const { serviceDate, issuedOn } = receivable.invoice;
      return (
        !proposed.has(receivable) &&
        (serviceDate ?? issuedOn ?? '') <= line.date &&
        getExpectedAmount(receivable, line).gt(0)
      );
    };
    return payerWords
      .flatMap((word) => this.customersByFamilyName.get(word) ?? [])
      .map(({ words, receivables }) => ({
        receivables,
        sharedCount: countSharedWords(words, payerWords),
      }))
      .sort((left, right) => right.sharedCount - left.sharedCount)
      .map(({ receivables }) => receivables.filter(isPayable));
  }
}

/** For named invoices whose open amount differs. Only the recipient's own part payment is certain. */
function findAmountDoubt(named: Receivable[], line: StatementLine): MatchDoubt | null {
  if (line.amount.startsWith('-')) return 'unclearRefund';
  const expectedAmount = sumExpectedAmounts(named, line);
  if (named.every(({ openAmount }) => openAmount.lte(0))) return 'nothingOpen';
  if (new Decimal(line.amount).gt(expectedAmount)) return 'overpayment';
  const isCertain = named.length === 1 && named.every((item) => isPayerOf(line, item));
  return isCertain ? null : 'partPayment';
}
