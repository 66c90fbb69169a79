// Writes the files that banks export, and reads those that a bank and a tax adviser get.

import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { sumAmounts } from '../../src/domain/invoices/invoiceTotals';

const FIRM_IBAN = 'DE89370400440532013000';
export const CUSTOMER_IBAN = 'DE02120300000000202051';

export interface BankEntry {
  date: string;
  amount: string;
  name?: string;
  iban?: string;
  text?: string;
  endToEndId?: string;
  mandateReference?: string;
  batchReference?: string;
  isPending?: boolean;
  /** Makes the entry the return of a direct debit of this amount. */
  returnedAmount?: string;
  /** The transactions of a batch, which only camt lists. */
  parts?: BankEntry[];
}

const removeSign = (amount: string) => amount.replace('-', '');
const formatGermanAmount = (amount: string) => amount.replace('.', ',');
const formatGermanDate = (date: string) => date.split('-').reverse().join('.');
const buildAmount = (amount: string) => ({ '@_Ccy': 'EUR', '#text': removeSign(amount) });

function buildTransactionDetails(entry: BankEntry) {
  const isDebtor = !entry.amount.startsWith('-') || entry.returnedAmount;
  const [role, ownRole] = isDebtor ? ['Dbtr', 'Cdtr'] : ['Cdtr', 'Dbtr'];
  return {
    Refs: { EndToEndId: entry.endToEndId ?? 'NOTPROVIDED', MndtId: entry.mandateReference },
    Amt: buildAmount(entry.amount),
    AmtDtls: entry.returnedAmount && { InstdAmt: { Amt: buildAmount(entry.returnedAmount) } },
    RltdPties: {
      [role]: entry.name && { Pty: { Nm: entry.name } },
      [`${role}Acct`]: entry.iban && { Id: { IBAN: entry.iban } },
      [`${ownRole}Acct`]: { Id: { IBAN: FIRM_IBAN } },
    },
    RmtInf: { Ustrd: entry.text },
    RtrInf: entry.returnedAmount && { Rsn: { Cd: 'MS03' } },
  };
}

export function writeCamt(entries: BankEntry[], type: '052' | '053' = '053'): Buffer {
  const report = {
    Acct: { Id: { IBAN: FIRM_IBAN } },
    Ntry: entries.map((entry) => ({
      Amt: buildAmount(entry.amount),
      CdtDbtInd: entry.amount.startsWith('-') ? 'DBIT' : 'CRDT',
      Sts: { Cd: entry.isPending ? 'PDNG' : 'BOOK' },
      BookgDt: { Dt: entry.date },
      NtryDtls: {
        Btch: entry.batchReference && { PmtInfId: entry.batchReference },
        TxDtls: (entry.parts ?? [entry]).map(buildTransactionDetails),
      },
    })),
  };
  const xml = new XMLBuilder({ ignoreAttributes: false }).build({
    Document: {
      '@_xmlns': `urn:iso:std:iso:20022:tech:xsd:camt.${type}.001.08`,
      ...(type === '053'
        ? { BkToCstmrStmt: { Stmt: report } }
        : { BkToCstmrAcctRpt: { Rpt: report } }),
    },
  });
  return Buffer.from(`<?xml version="1.0" encoding="UTF-8"?>${xml}`);
}

/** Newest first, in Windows-1252, with two-digit years. */
export function writeSparkasseCsv(entries: BankEntry[]): Buffer {
  const rows = entries.map((entry) => ({
    Auftragskonto: FIRM_IBAN,
    Buchungstag: formatGermanDate(entry.date.slice(2)),
    Buchungstext: entry.returnedAmount ? 'LS RUECKBELASTUNG' : 'UEBERWEISUNG',
    Verwendungszweck: entry.text ?? '',
    Mandatsreferenz: entry.mandateReference ?? '',
    'Kundenreferenz (End-to-End)': entry.endToEndId ?? '',
    Sammlerreferenz: entry.batchReference ?? '',
    'Lastschrift Ursprungsbetrag': formatGermanAmount(entry.returnedAmount ?? ''),
    'Beguenstigter/Zahlungspflichtiger': entry.name ?? '',
    'Kontonummer/IBAN': entry.iban ?? '0000000000',
    Betrag: formatGermanAmount(entry.amount),
    Waehrung: 'EUR',
    Info: entry.isPending ? 'Umsatz vorgemerkt' : 'Umsatz gebucht',
  }));
  const text = Papa.unparse(rows.reverse(), { delimiter: ';', quotes: true });
  return Buffer.from(iconv.encode(text, 'cp1252'));
}

/** Newest first, with a byte order mark, the references inside the text, and no pending entries. */
export function writeVolksbankCsv(entries: BankEntry[]): Buffer {
  const rows = entries
    .filter(({ isPending }) => !isPending)
    .map((entry) => ({
      'IBAN Auftragskonto': FIRM_IBAN,
      Buchungstag: formatGermanDate(entry.date),
      'Name Zahlungsbeteiligter': entry.name ?? '',
      'IBAN Zahlungsbeteiligter': entry.iban ?? '',
      Buchungstext: entry.returnedAmount ? 'Retouren' : 'Überweisung',
      Verwendungszweck: [
        entry.text,
        entry.endToEndId && `EREF: ${entry.endToEndId}`,
        entry.mandateReference && `MREF: ${entry.mandateReference}`,
        entry.iban && `IBAN: ${entry.iban} BIC: BYLADEM1001`,
      ]
        .filter(Boolean)
        .join(' '),
      Betrag: formatGermanAmount(entry.amount),
      Waehrung: 'EUR',
    }));
  return Buffer.from(`\ufeff${Papa.unparse(rows.reverse(), { delimiter: ';' })}`);
}

export interface DebitBlock extends BankEntry {
  sequenceType: string;
  parts: (BankEntry & { signedOn: string })[];
}

interface PaymentInfoElement {
  PmtInfId: string;
  CtrlSum: string;
  ReqdColltnDt: string;
  PmtTpInf: { SeqTp: string };
  DrctDbtTxInf: {
    PmtId: { EndToEndId: string };
    InstdAmt: string;
    DrctDbtTx: { MndtRltdInf: { MndtId: string; DtOfSgntr: string } };
    Dbtr: { Nm: string };
    DbtrAcct: { Id: { IBAN: string } };
    RmtInf: { Ustrd: string };
  }[];
}

/** The blocks of a pain.008 file, as the entries with which a bank credits them. */
export function readDebitFile(bytes: Uint8Array): DebitBlock[] {
  const parser = new XMLParser({
    parseTagValue: false,
    isArray: (name) => name === 'PmtInf' || name === 'DrctDbtTxInf',
  });
  const blocks: PaymentInfoElement[] = parser.parse(Buffer.from(bytes)).Document.CstmrDrctDbtInitn
    .PmtInf;
  return blocks.map((block) => ({
    date: block.ReqdColltnDt,
    amount: block.CtrlSum,
    text: `SAMMEL-LS-EINZUG ANZAHL ${block.DrctDbtTxInf.length}`,
    batchReference: block.PmtInfId,
    sequenceType: block.PmtTpInf.SeqTp,
    parts: block.DrctDbtTxInf.map((debit) => ({
      date: block.ReqdColltnDt,
      amount: debit.InstdAmt,
      name: debit.Dbtr.Nm,
      iban: debit.DbtrAcct.Id.IBAN,
      text: debit.RmtInf.Ustrd,
      endToEndId: debit.PmtId.EndToEndId,
      mandateReference: debit.DrctDbtTx.MndtRltdInf.MndtId,
      signedOn: debit.DrctDbtTx.MndtRltdInf.DtOfSgntr,
    })),
  }));
}

/** The return of a debit, with 3.00 € of charges. */
export function buildReturn(debit: BankEntry, date: string): BankEntry {
  return {
    ...debit,
    date,
    amount: `-${sumAmounts([debit.amount, '3'])}`,
    returnedAmount: debit.amount,
    text: 'RUECKLASTSCHRIFT Sonstige Gruende',
  };
}

interface DatevFile {
  header: string[];
  rows: Record<string, string>[];
}

function parseGermanCsv(text: string): Record<string, string>[] {
  const options = { header: true, delimiter: ';', skipEmptyLines: true };
  return Papa.parse<Record<string, string>>(text, options).data;
}

export function readDatevArchive(bytes: Uint8Array): Record<string, DatevFile> {
  const entries = Object.entries(unzipSync(bytes)).map(([name, content]) => {
    const text = iconv.decode(Buffer.from(content), 'cp1252');
    const [headerLine = '', ...lines] = text.split('\r\n');
    return [name, { header: headerLine.split(';'), rows: parseGermanCsv(lines.join('\r\n')) }];
  });
  return Object.fromEntries(entries);
}

/** Each posting's amount is positive on the debtor's debit side. */
export function listPostings(files: Record<string, DatevFile>) {
  return Object.entries(files)
    .filter(([name]) => name.startsWith('EXTF_Buchungsstapel'))
    .flatMap(([, { rows }]) => rows)
    .map((row) => ({
      amount: `${row['Soll/Haben-Kennzeichen'] === 'H' ? '-' : ''}${row['Umsatz (ohne Soll/Haben-Kz)']!.replace(',', '.')}`,
      debtor: row.Konto,
      contraAccount: row['Gegenkonto (ohne BU-Schlüssel)']!,
      date: row.Belegdatum,
      number: row['Belegfeld 1'],
      text: row.Buchungstext,
    }));
}

export function sumPostings(files: Record<string, DatevFile>, contraAccounts: RegExp): string {
  const postings = listPostings(files).filter(({ contraAccount }) =>
    contraAccounts.test(contraAccount),
  );
  return sumAmounts(postings.map(({ amount }) => amount));
}

export function sumJournalColumn(journal: Uint8Array, heading: string): string {
  const rows = parseGermanCsv(Buffer.from(journal).toString());
  return sumAmounts(rows.map((row) => row[heading]!.replace(',', '.')));
}
