import Decimal from 'decimal.js';
import type { StatementLine } from '../../../src/domain/banking/statements';
import { AppError } from '../../../src/domain/errors/appError';
import { sumAmounts } from '../../../src/domain/invoices/invoiceTotals';
import { parseDate } from '../../import/values/parseDate';
import { getParsedValue } from '../../import/values/parsedValue';
import { checkLineCount, type Statement } from './statement';
import { buildStatementLine } from './statementLine';
import { createDamageError, getText, listElements, parseXml, readText } from './xmlElements';

type LineDetails = Pick<StatementLine, 'amount'> & Partial<StatementLine>;
type Party = Pick<StatementLine, 'name' | 'iban'>;

const AMOUNT_PATTERN = /^\+?(?=.*\d)\d{0,12}(\.\d{0,2}0*)?$/;
const UNBOOKED_STATUSES = ['PDNG', 'INFO', 'FUTR'];

/** Reads a camt.052 report or camt.053 statement of any version. */
export function readCamt(xml: string, today: string): Statement {
  const root = parseXml(xml);
  const reports = [
    ...listElements(root, 'Document/BkToCstmrAcctRpt/Rpt'),
    ...listElements(root, 'Document/BkToCstmrStmt/Stmt'),
  ];
  if (reports.length === 0) {
    throw new AppError('statementOtherXml', 'The XML file is neither camt.052 nor camt.053.');
  }
  const statement: Statement = { lines: [], pendingCount: 0, problems: [] };
  for (const report of reports) {
    const ownIban = readText(report, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id');
    for (const entry of listElements(report, 'Ntry')) {
      if (UNBOOKED_STATUSES.includes(readText(entry, 'Sts/Cd', 'Sts'))) statement.pendingCount += 1;
      else statement.lines.push(...readEntry(entry, ownIban, today));
      checkLineCount(statement.lines.length);
    }
  }
  return statement;
}

/** A batch becomes one line for each transaction, if the bank lists them all with their amounts. */
function readEntry(entry: unknown, ownIban: string, today: string): StatementLine[] {
  const dateText = readText(entry, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm');
  const date = getParsedValue(parseDate(removeDateZone(dateText), { order: undefined, today }));
  if (!date) throw createDamageError(`BookgDt "${dateText}" is no date`);
  const currency = readText(entry, 'Amt/@_Ccy').slice(0, 3);
  if (currency !== 'EUR') {
    throw new AppError('statementCurrency', `An entry's currency is "${currency}", not EUR.`, {
      currency,
    });
  }
  const indicator = readText(entry, 'CdtDbtInd');
  const amountText = readText(entry, 'Amt');
  const amount = parseSignedAmount(amountText, indicator);
  if (!amount) throw createDamageError(`Amt "${amountText}" with CdtDbtInd "${indicator}"`);

  const kind = readText(entry, 'AddtlNtryInf');
  const batchReference = readText(
    entry,
    'NtryDtls/Btch/PmtInfId',
    'NtryDtls/TxDtls/Refs/PmtInfId',
    'NtryDtls/Btch/MsgId',
  );
  const buildLine = (details: LineDetails): StatementLine =>
    buildStatementLine({ date, batchReference, ...details, text: details.text || kind }, kind);

  const transactions = listElements(entry, 'NtryDtls/TxDtls');
  checkLineCount(transactions.length);
  if (transactions.length <= 1)
    return [buildLine(readTransaction(transactions[0], amount, ownIban))];
  const parts = transactions.flatMap((transaction) => {
    const partAmount = parseSignedAmount(
      readText(transaction, 'Amt', 'AmtDtls/TxAmt/Amt', 'AmtDtls/InstdAmt/Amt'),
      readText(transaction, 'CdtDbtInd') || indicator,
    );
    return partAmount ? readTransaction(transaction, partAmount, ownIban) : [];
  });
  const isComplete = sumAmounts(parts.map((part) => part.amount)) === amount;
  return isComplete ? parts.map(buildLine) : [buildLine({ amount })];
}

function readTransaction(transaction: unknown, amount: string, ownIban: string): LineDetails {
  const isReturn = listElements(transaction, 'RtrInf').length > 0;
  // A return names the parties of the original transaction, so their roles are reversed.
  const isDebtor = amount.startsWith('-') === isReturn;
  const texts = ['RmtInf/Ustrd', 'RmtInf/Strd/CdtrRefInf/Ref', 'RmtInf/Strd/RfrdDocInf/Nb']
    .flatMap((path) => listElements(transaction, path))
    .map(getText);
  const reasonCode = readText(transaction, 'RtrInf/Rsn/Cd');
  if (reasonCode && !texts.join().includes(reasonCode)) texts.push(`(${reasonCode})`);
  return {
    amount,
    ...findCounterparty(transaction, ownIban, isDebtor),
    text: texts.join(' '),
    endToEndId: readText(transaction, 'Refs/EndToEndId'),
    mandateReference: readText(transaction, 'Refs/MndtId'),
    isReturn,
    originalAmount: parseSignedAmount(readText(transaction, 'AmtDtls/InstdAmt/Amt'), 'CRDT'),
  };
}

function findCounterparty(transaction: unknown, ownIban: string, isDebtor: boolean): Party | null {
  const debtor = readParty(transaction, 'Dbtr');
  const creditor = readParty(transaction, 'Cdtr');
  const [expected, opposite] = isDebtor ? [debtor, creditor] : [creditor, debtor];
  if (expected.iban ? expected.iban !== ownIban : expected.name) return expected;
  // Banks disagree on the roles.
  return opposite.iban && opposite.iban !== ownIban ? opposite : null;
}

function readParty(transaction: unknown, role: 'Dbtr' | 'Cdtr'): Party {
  return {
    name: readText(transaction, `RltdPties/${role}/Pty/Nm`, `RltdPties/${role}/Nm`),
    iban: readText(transaction, `RltdPties/${role}Acct/Id/IBAN`),
  };
}

function parseSignedAmount(text: string, indicator: string): string | null {
  if (!AMOUNT_PATTERN.test(text) || !['CRDT', 'DBIT'].includes(indicator)) return null;
  return Decimal.mul(text, indicator === 'DBIT' ? -1 : 1).toFixed(2);
}

/** XML Schema allows `2027-03-24+01:00`. */
function removeDateZone(text: string): string {
  return text.replace(/^(\d{4}-\d\d-\d\d)(Z|[+-]\d\d:\d\d)$/, '$1');
}
