import { DEBTOR_ACCOUNTS } from '../../../src/domain/banking/datevSettings';
import { deriveRecordId } from '../../../src/domain/entities/recordId';
import { AppError } from '../../../src/domain/errors/appError';
import { transliterateText } from '../../../src/domain/text/transliterate';
import { mapInSlices } from '../../scheduling/timeSlices';
import type { BankingTransaction } from '../bankingTransaction';
import type { Customer, Posting } from './postings';

export interface Debtor extends Customer {
  accountNo: number;
}

export type DebtorPosting = Posting & Pick<Debtor, 'accountNo'>;

/** Invoices of version 1.0 name no contact, so a debtor is a name at a property. */
function buildDebtorKey(propertyId: string, name: string): string {
  return `${propertyId}/${transliterateText(name).toLowerCase()}`;
}

/** Adds each customer's account, and stores a new one for a customer who is exported for the first time. */
export async function assignDebtorAccounts(
  { writer, readRecords, districtId }: BankingTransaction,
  postings: Posting[],
  firstAccount: number,
): Promise<DebtorPosting[]> {
  const storedDebtors = await readRecords('debtor', {});
  const accountsByKey = new Map(
    await mapInSlices(storedDebtors, ({ propertyId, name, accountNo }) => {
      return [buildDebtorKey(propertyId, name), accountNo] as const;
    }),
  );
  const takenAccounts = new Set(storedDebtors.map(({ accountNo }) => accountNo));
  const newDebtors: { id: string; propertyId: string; name: string; accountNo: number }[] = [];
  let nextAccount = firstAccount;

  function addDebtor(key: string, propertyId: string, name: string): number {
    while (takenAccounts.has(nextAccount)) nextAccount += 1;
    if (nextAccount > DEBTOR_ACCOUNTS.last) {
      throw new AppError('debtorAccountsExhausted', `No free account from ${firstAccount} on`);
    }
    takenAccounts.add(nextAccount);
    accountsByKey.set(key, nextAccount);
    const id = deriveRecordId(districtId, `debtor/${key}`);
    newDebtors.push({ id, propertyId, name, accountNo: nextAccount });
    return nextAccount;
  }

  const debtorPostings = await mapInSlices(postings, (posting) => {
    const { propertyId, recipient } = posting.customer;
    const name = recipient?.name ?? '';
    const key = buildDebtorKey(propertyId, name);
    return { ...posting, accountNo: accountsByKey.get(key) ?? addDebtor(key, propertyId, name) };
  });
  await writer.insertRecords({ debtor: newDebtors });
  return debtorPostings;
}

/** By account, each with the address of its last posting. */
export function listDebtors(postings: DebtorPosting[]): Debtor[] {
  const customers = new Map(postings.map(({ accountNo, customer }) => [accountNo, customer]));
  return [...customers]
    .map(([accountNo, customer]) => ({ ...customer, accountNo }))
    .sort((left, right) => left.accountNo - right.accountNo);
}
