import { Readable } from 'node:stream';
import { groupItems } from '../../../src/domain/collections/groupItems';
import { splitIntoChunks } from '../../../src/domain/collections/splitIntoChunks';
import { addDays, addToDate } from '../../../src/domain/dates/calendarDate';
import { intersectPeriods, type Period } from '../../../src/domain/dates/period';
import { AppError } from '../../../src/domain/errors/appError';
import { listFieldValues } from '../../../src/domain/sync/recordReader';
import { formatDateCell, formatDecimalCell } from '../../../src/domain/text/germanCsv';
import { createZipStream } from '../../exports/zipStream';
import type { WriteContext } from '../../sync/listeners';
import { createRecordReader } from '../../sync/recordReader';
import { getRecord, runBankingTransaction, type Master } from '../bankingTransaction';
import { assignDebtorAccounts, listDebtors, type Debtor, type DebtorPosting } from './debtors';
import { recordExport } from './exportLog';
import { buildExtfFile, formatText, type ExtfHeader, type ExtfRow } from './extfFile';
import { readPostings } from './postings';

interface BookingBatch extends Pick<ExtfHeader, 'fiscalYearStart'> {
  fileName: string;
  period: Period;
  postings: DebtorPosting[];
}

const MAX_BATCH_POSTINGS = 99_999;

/** A ZIP with the debtors, the period's booking batches, and those of earlier periods' late postings. */
export async function createDatevArchive(
  context: WriteContext,
  master: Master,
  period: Period,
): Promise<Readable> {
  const { districtId } = master;
  const readRecords = createRecordReader(context.db, districtId);
  const { datevSettings: settings } = await getRecord(readRecords, 'district', districtId);
  if (!settings) throw new AppError('datevSettingsMissing', 'district.datevSettings is null');
  const scope = { ...period, districtId };
  const journalPostings = await readPostings(context.db, scope, settings);
  if (journalPostings.length === 0) {
    throw new AppError(
      'datevEmpty',
      `No invoice or payment from ${period.firstDate} to ${period.lastDate}`,
    );
  }
  const postings = await runBankingTransaction(context, master, async (transaction) => {
    await recordExport(transaction.db, scope, listFieldValues(journalPostings, 'key'));
    return assignDebtorAccounts(transaction, journalPostings, settings.firstDebtorAccount);
  });
  const startMonth = settings.fiscalYearStartMonth;
  const header = {
    settings,
    createdAt: context.getNow(),
    fiscalYearStart: getFiscalYearStart(period.firstDate, startMonth),
    period: null,
  };

  return createZipStream(async (appendEntry) => {
    const debtorFile = await buildExtfFile('debtors', header, listDebtors(postings), formatDebtor);
    await appendEntry({ name: 'EXTF_Debitoren.csv' }, Readable.from(debtorFile));
    for (const batch of buildBatches(postings, period, startMonth)) {
      const batchHeader = { ...header, ...batch };
      const file = await buildExtfFile('bookings', batchHeader, batch.postings, formatPosting);
      await appendEntry({ name: batch.fileName }, Readable.from(file));
    }
  });
}

function getFiscalYearStart(date: string, startMonth: number): string {
  const [year = 0, month = 0] = date.split('-').map(Number);
  return `${month < startMonth ? year - 1 : year}-${String(startMonth).padStart(2, '0')}-01`;
}

/** Late postings get files of their own, so that the period's sums stay those of its journals. */
function buildBatches(
  postings: DebtorPosting[],
  period: Period,
  startMonth: number,
): BookingBatch[] {
  const latePostings = postings.filter(({ date }) => date < period.firstDate);
  const latePeriod = {
    firstDate: latePostings.at(0)?.date ?? '',
    lastDate: latePostings.at(-1)?.date ?? '',
  };
  return [
    ...splitIntoBatches('Nachtrag', latePostings, latePeriod, startMonth),
    ...splitIntoBatches('Buchungsstapel', postings.slice(latePostings.length), period, startMonth),
  ];
}

/** A posting's date has no year, so a batch holds one fiscal year. */
function splitIntoBatches(
  name: string,
  postings: DebtorPosting[],
  period: Period,
  startMonth: number,
): BookingBatch[] {
  const years = groupItems(postings, ({ date }) => getFiscalYearStart(date, startMonth));
  return [...years].flatMap(([fiscalYearStart, yearPostings]) => {
    const fiscalYearEnd = addDays(addToDate(fiscalYearStart, 1, 'years'), -1);
    const fiscalYear = { firstDate: fiscalYearStart, lastDate: fiscalYearEnd };
    const { firstDate, lastDate } = intersectPeriods(period, fiscalYear);
    return splitIntoChunks(yearPostings, MAX_BATCH_POSTINGS).map((chunk, index) => ({
      fileName: `EXTF_${name}_${firstDate}_${lastDate}${index > 0 ? `_${index + 1}` : ''}.csv`,
      fiscalYearStart,
      period: { firstDate, lastDate },
      postings: chunk,
    }));
  });
}

function formatPosting(posting: DebtorPosting): ExtfRow {
  const { amount, label, customer } = posting;
  const formatDate = (date: string | null): string => formatDateCell(date).replaceAll('.', '');
  return {
    'Umsatz (ohne Soll/Haben-Kz)': formatDecimalCell(amount.abs().toFixed(2)),
    'Soll/Haben-Kennzeichen': amount.gt(0) ? '"S"' : '"H"',
    Konto: String(posting.accountNo),
    'Gegenkonto (ohne BU-Schlüssel)': String(posting.contraAccount),
    Belegdatum: formatDate(posting.date).slice(0, 'DDMM'.length),
    'Belegfeld 1': formatText(posting.invoiceNumber, 36),
    Buchungstext: formatText(`${label} ${customer.recipient?.name ?? ''}`, 60),
    // An empty cell would lock the batch on import.
    Festschreibung: '0',
    Fälligkeit: formatDate(posting.dueOn),
  };
}

function formatDebtor({ accountNo, recipient, customerNo }: Debtor): ExtfRow {
  return {
    Konto: String(accountNo),
    'Name (Adressatentyp keine Angabe)': formatText(recipient?.name, 50),
    Adressatentyp: '"0"',
    Adressart: '"STR"',
    Straße: formatText(recipient?.street, 36),
    Postleitzahl: formatText(recipient?.postcode, 10),
    Ort: formatText(recipient?.city, 30),
    Adresszusatz: formatText(recipient?.addition, 36),
    'Kennz. Korrespondenzadresse': '1',
    Kundennummer: formatText(customerNo, 15),
  };
}
