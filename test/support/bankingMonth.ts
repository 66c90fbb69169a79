import { randomUUID } from 'node:crypto';
import { createRandom } from '../../dev/demo/random';
import { generatePerson } from '../../dev/demo/vocabulary/people';
import { formatAddress } from '../../src/domain/addresses/addressFormat';
import { getAnnouncedDate } from '../../src/domain/banking/collectionDates';
import { toTimestamp } from '../../src/domain/dates/calendarDate';
import { buildIssuer, buildRecipient } from '../../src/domain/documents/parties';
import type { EntityValues, RecordBatch } from '../../src/domain/entities/registry';
import { buildValues } from '../../src/domain/entities/validation';
import { buildInvoiceNumber, buildSeriesPrefix } from '../../src/domain/invoices/invoiceNumber';
import { calculateTotals } from '../../src/domain/invoices/invoiceTotals';
import { CUSTOMER_IBAN, type BankEntry } from './bankFiles';
import { FIRM } from './documentFixture';
import { buildMonthOfVisits, type MonthOfVisits } from './monthOfVisits';

type BankingMonth = MonthOfVisits & Required<Pick<RecordBatch, 'formDoc'>>;
export type MonthInvoice = NonNullable<RecordBatch['invoice']>[number];

interface MonthOptions {
  visitCount: number;
  userId: string;
  today: string;
  /** The first houses have a mandate. */
  mandateCount: number;
  seed?: number;
}

// No device of a test has this number.
const DEVICE_NUMBER = 90;
const NET_PRICES = ['28.50', '60.50', '97.00', '39.00'];

function buildLetter(month: MonthOfVisits, index: number, { userId, today }: MonthOptions) {
  const property = month.property[index] as EntityValues<'property'> & { id: string };
  const contact = month.contact[index] as EntityValues<'contact'> & { id: string };
  return {
    id: randomUUID(),
    propertyId: property.id,
    userId,
    recipient: buildRecipient(contact, property),
    propertyAddress: formatAddress(property),
    customerNo: property.customerNo,
    issuedOn: today,
    createdAt: toTimestamp(today),
  };
}

const buildFirmIssuer = () => buildIssuer(buildValues('district', { name: 'Walddörfer', ...FIRM }));

/** A month of unbilled visits. Only the first owner has an e-mail address. */
export function buildBankingMonth(options: MonthOptions): BankingMonth {
  const random = createRandom(`banking/${options.seed ?? 1}`);
  const month = buildMonthOfVisits({
    ...options,
    describeCustomer: (houseNumber) => ({
      ...generatePerson(random),
      email: houseNumber === 1 ? 'monatsweg1@example.com' : null,
    }),
  });
  const issuer = buildFirmIssuer();
  const formDoc = Array.from({ length: options.mandateCount }, (_, index) => ({
    ...buildLetter(month, index, options),
    issuer,
    template: 'sepaMandate' as const,
    status: 'signed' as const,
    fields: {
      iban: CUSTOMER_IBAN,
      mandateReference: `M-${index + 1}`,
      paymentType: 'recurring',
      place: 'Hamburg',
      signedOnPaper: options.today,
    },
  }));
  return { ...month, formDoc };
}

/** The month's houses, mandates and invoices, without its visits. */
export function buildBilledMonth(options: MonthOptions) {
  const month = buildBankingMonth(options);
  const { property, contact, formDoc } = month;
  const issuer = buildFirmIssuer();
  const invoice = property.map((_, index): MonthInvoice => {
    const unitPrice = NET_PRICES[index % NET_PRICES.length]!;
    const items = [{ text: 'Schornstein kehren', qty: '1', unitPrice }];
    return {
      ...buildLetter(month, index, options),
      issuer,
      number: buildInvoiceNumber(buildSeriesPrefix(options.userId, DEVICE_NUMBER), index + 1),
      items,
      taxRate: '0.19',
      total: calculateTotals(items, '0.19').total,
      dueOn: getAnnouncedDate(options.today),
      mandateId: formDoc[index]?.id ?? null,
      status: 'issued',
    };
  });
  return { property, contact, formDoc, invoice };
}

/** The recipient's transfer of the total, with the invoice's number. */
export function buildInvoiceTransfer(
  { number, total, recipient }: Pick<MonthInvoice, 'number' | 'total' | 'recipient'>,
  date: string,
): BankEntry {
  const text = `Rechnung ${number}`;
  return { date, amount: total, name: recipient?.name, iban: CUSTOMER_IBAN, text };
}
