import { randomUUID } from 'node:crypto';
import { addDays } from '../../../src/domain/dates/calendarDate';
import { getToday, syncNow } from '../../journeys/support';
import { buildMonthOfVisits } from '../../support/monthOfVisits';
import {
  defineScreen,
  defineSheet,
  defineState,
  pressControl,
  waitForText,
  type Scene,
  type Step,
} from '../support/scene';

const CUSTOMERS = [
  { name: 'Hausverwaltung Alstertal GmbH', email: 'alstertal@example.com' },
  { name: 'Hausverwaltung Alstertal GmbH', email: 'alstertal@example.com' },
  { name: 'Dr. Annegret Schönfeld' },
  { name: 'Hinrich Paulsen' },
];

/** Adds unbilled visits, two overdue invoices and an overpaid one. */
const addMonth: Step = async ({ page, district }) => {
  const today = getToday();
  const month = buildMonthOfVisits({
    visitCount: CUSTOMERS.length,
    userId: district.employee.id,
    today,
    describeCustomer: (number) => CUSTOMERS[number - 1],
  });
  const invoices = district.batch.invoice!.slice(0, 3).map((invoice, index) => ({
    ...invoice,
    id: randomUUID(),
    number: `${district.master.id}-9-0000${index + 1}`,
    paidCash: false,
    dueOn: addDays(today, [-5, -12, -200][index]),
  }));
  const [{ id: invoiceId, propertyId, number: invoiceNumber }] = invoices;
  const payment = {
    id: randomUUID(),
    propertyId,
    invoiceId,
    invoiceNumber,
    amount: '250.00',
    date: today,
    method: 'transfer',
  } as const;
  await district.write((writer) =>
    writer.insertRecords({ ...month, invoice: invoices, payment: [payment] }),
  );
  await syncNow(page);
};

const openProposalMenu = pressControl('letterRuns:moreFor');

const billing = defineScreen(
  'Billing',
  [pressControl('letterRuns:invoices.title'), waitForText(/\d+ (selected|gewählt)/)],
  [
    defineSheet('Billing-proposal', [openProposalMenu]),
    defineScreen('InvoiceEditor-run', [
      openProposalMenu,
      pressControl('billing:edit'),
      waitForText('billing:saveForRun'),
      pressControl(/×.*=/),
      pressControl('invoices:includesVat', 'checkbox'),
    ]),
    defineScreen('Waivers', [
      openProposalMenu,
      pressControl('billing:waive'),
      waitForText('billing:waived'),
      pressControl(/^(Mehr|More)$/),
      pressControl('billing:waivers.title'),
      waitForText(/Entschieden am|Decided on/),
    ]),
    defineState('LetterRun', [
      pressControl('billing:issue_other'),
      pressControl('letterRuns:invoices.confirm'),
      waitForText('letterRuns:mailed'),
    ]),
  ],
);

export const monthEndScenes: Scene[] = [
  defineScreen(
    'MonthEnd',
    [addMonth, pressControl('common:tabs.Documents', 'tab'), pressControl('monthEnd:title')],
    [
      billing,
      defineScreen('UnbilledFees', [pressControl('monthEnd:fees.title')]),
      defineScreen(
        'Reminders',
        [pressControl('letterRuns:reminders.title'), waitForText(/\d+ (selected|gewählt)/)],
        [defineSheet('Reminders-confirmation', [pressControl(/\d+ (Mahnung|reminder)/)])],
      ),
      defineScreen('Credits', [pressControl('monthEnd:credits.title')]),
    ],
  ),
];
