import { getAnnouncedDate } from '../../../src/domain/banking/collectionDates';
import { buildIssuer } from '../../../src/domain/documents/parties';
import type { EntityValues } from '../../../src/domain/entities/registry';
import { buildInvoiceNumber, buildSeriesPrefix } from '../../../src/domain/invoices/invoiceNumber';
import { calculateTotals } from '../../../src/domain/invoices/invoiceTotals';
import type { DemoContext } from '../demoContext';
import { buildLetter, DEVICE_NUMBER, TAX_RATE } from './letters';

const HOUSES_PER_MANDATE = 25;
const MAX_MANDATE_COUNT = 12;

/** Adds paper mandates, each with a recent invoice that waits for a direct-debit file. */
export function addDirectDebits(context: DemoContext): void {
  const { batch, houses, random, getDate, addRecord } = context;
  const issuer = buildIssuer(batch.district?.[0] as EntityValues<'district'>);
  const chosenHouses = houses.filter((_, index) => (index + 1) % HOUSES_PER_MANDATE === 0);
  for (const house of chosenHouses.slice(0, MAX_MANDATE_COUNT)) {
    const dayOffset = -random.getInteger(1, 10);
    const letter = buildLetter(context, issuer, { house, dayOffset });
    const mandate = addRecord('formDoc', {
      ...letter,
      template: 'sepaMandate',
      status: 'signed',
      fields: {
        iban: 'DE02120300000000202051',
        mandateReference: `K-${house.property.customerNo}`,
        paymentType: 'recurring',
        place: house.property.city,
        signedOnPaper: getDate(-random.getInteger(800, 3000)),
        lastCollectedOn: getDate(dayOffset - 350),
      },
    });
    const prefix = buildSeriesPrefix(letter.userId, DEVICE_NUMBER);
    const series = (batch.invoice ?? []).filter(({ number }) => number?.startsWith(prefix));
    const qty = String(random.getInteger(1, 4));
    const items = [
      { text: 'Rauchwarnmelder mit Montage', qty, unitPrice: '29.90', workEntryIds: [] },
    ];
    addRecord('invoice', {
      ...letter,
      number: buildInvoiceNumber(prefix, series.length + 1),
      serviceDate: letter.issuedOn,
      items,
      taxRate: TAX_RATE,
      total: calculateTotals(items, TAX_RATE).total,
      mandateId: mandate.id,
      dueOn: getAnnouncedDate(getDate(dayOffset)),
      status: 'issued',
    });
  }
}
