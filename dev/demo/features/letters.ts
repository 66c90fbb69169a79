import { formatAddress } from '../../../src/domain/addresses/addressFormat';
import { buildMandateReference } from '../../../src/domain/banking/bankIdentifiers';
import { DAY_MS } from '../../../src/domain/dates/durations';
import type { LetterValues } from '../../../src/domain/documents/letterFields';
import { buildRecipient, type Issuer } from '../../../src/domain/documents/parties';
import type { EntityInput, EntityValues } from '../../../src/domain/entities/registry';
import { buildItemsForWork } from '../../../src/domain/invoices/invoiceDraft';
import { buildInvoiceNumber, buildSeriesPrefix } from '../../../src/domain/invoices/invoiceNumber';
import { calculateTotals } from '../../../src/domain/invoices/invoiceTotals';
import type { DemoContext, DemoHouse } from '../demoContext';

// The server numbers devices from 1, so this series never collides with a real one.
export const DEVICE_NUMBER = 0;
export const TAX_RATE = '0.19';
const PAYMENT_TERM_DAYS = 14;
const HOUSES_PER_FORM = 15;
const INVOICES_PER_UNPAID = 20;
const SIGNATURE_PATH =
  'M40 150C70 40 100 30 95 150C130 50 160 50 150 150C180 100 200 150 220 120S250 60 255 140S300 70 310 140S350 100 370 130S420 110 440 125S520 120 560 90';

/** The last billed visit to a house. */
interface Billing {
  house: DemoHouse;
  dayOffset: number;
}

/** Adds invoices, and signed forms for a few houses. A device renders their PDFs on first use. */
export function addLetters(
  context: DemoContext,
  issuer: Issuer,
  priceList: EntityValues<'priceItem'>[],
): void {
  const sequencesByUser = new Map<string, number>();
  listBillings(context).forEach((billing, index) => {
    const letter = buildLetter(context, issuer, billing);
    const sequence = (sequencesByUser.get(letter.userId) ?? 0) + 1;
    sequencesByUser.set(letter.userId, sequence);
    const tasks = billing.house.appointments[0]?.tasks ?? [];
    const items = buildItemsForWork(
      tasks.map((task) => ({ task, quantity: 1 })),
      priceList,
    );
    const paidCash = context.random.getBoolean(0.35);
    const invoice = context.addRecord('invoice', {
      ...letter,
      paidCash,
      dueOn: paidCash ? null : context.getDate(billing.dayOffset + PAYMENT_TERM_DAYS),
      number: buildInvoiceNumber(buildSeriesPrefix(letter.userId, DEVICE_NUMBER), sequence),
      serviceDate: letter.issuedOn,
      items,
      taxRate: TAX_RATE,
      total: calculateTotals(items, TAX_RATE).total,
      status: 'issued',
    });
    if (paidCash || (index + 1) % INVOICES_PER_UNPAID !== 0) addPayment(context, invoice, billing);
    if (index % HOUSES_PER_FORM === 0) addSignedForm(context, letter, billing.house);
  });
}

/** Oldest first: every finished appointment, and an earlier visit to every second other house. */
function listBillings({ houses, today, random }: DemoContext): Billing[] {
  return houses
    .flatMap((house, index) => {
      const [appointment] = house.appointments;
      if (!appointment?.tasks?.length) return [];
      if (appointment.status === 'done') {
        return {
          house,
          dayOffset: Math.floor((Date.parse(appointment.start) - Date.parse(today)) / DAY_MS),
        };
      }
      return index % 2 === 1 ? { house, dayOffset: -random.getInteger(90, 360) } : [];
    })
    .sort((first, second) => first.dayOffset - second.dayOffset);
}

type Letter = LetterValues & { propertyId: string; userId: string; createdAt: string };

export function buildLetter(
  { getDate }: DemoContext,
  issuer: Issuer,
  { house, dayOffset }: Billing,
): Letter {
  const property = house.property as EntityValues<'property'>;
  return {
    propertyId: house.property.id,
    userId: property.assignedUserId,
    language: 'de',
    issuer,
    recipient: buildRecipient(
      house.contacts[0] as EntityValues<'contact'> & { id: string },
      property,
    ),
    propertyAddress: formatAddress(property),
    customerNo: property.customerNo,
    issuedOn: getDate(dayOffset),
    createdAt: `${getDate(dayOffset)}T11:00:00.000Z`,
  };
}

/** Cash is paid at once. A transfer takes some days, so that a recent invoice is still unpaid. */
function addPayment(
  { random, getDate, addRecord }: DemoContext,
  { id, propertyId, number, total, paidCash, userId }: EntityInput<'invoice'> & { id: string },
  { dayOffset }: Billing,
): void {
  const paymentOffset = paidCash ? dayOffset : dayOffset + random.getInteger(2, 20);
  if (!paidCash && paymentOffset >= 0) return;
  addRecord('payment', {
    propertyId,
    invoiceId: id,
    invoiceNumber: number ?? '',
    amount: total,
    date: getDate(paymentOffset),
    method: paidCash ? 'cash' : 'transfer',
    userId: paidCash ? userId : null,
  });
}

function addSignedForm(
  { random, addRecord }: DemoContext,
  letter: Letter,
  { property }: DemoHouse,
): void {
  const signature = addRecord('signature', {
    propertyId: property.id,
    signerName: letter.recipient?.name ?? '',
    svgPath: SIGNATURE_PATH,
    signedAt: letter.createdAt,
  });
  const isMandate = random.getBoolean(0.5);
  const mandateFields = {
    iban: 'DE02120300000000202051',
    mandateReference: buildMandateReference(
      property.customerNo ?? '',
      letter.createdAt.slice(0, 10),
      signature.id,
    ),
    paymentType: 'recurring',
  };
  addRecord('formDoc', {
    ...letter,
    template: isMandate ? 'sepaMandate' : 'privacyReceipt',
    fields: { place: property.city, ...(isMandate && mandateFields) },
    signatureId: signature.id,
    status: 'signed',
  });
}
