import { getToday, syncNow } from '../../journeys/support';
import { chooseStatementFile } from '../../journeys/support/bankingSteps';
import { writeCamt } from '../../support/bankFiles';
import {
  buildBilledMonth,
  buildInvoiceTransfer,
  type MonthInvoice,
} from '../../support/bankingMonth';
import {
  defineScreen,
  defineSheet,
  defineState,
  fillField,
  pressControl,
  waitForPdf,
  waitForText,
  type Scene,
  type Step,
  type Tour,
} from '../support/scene';

async function listMonthInvoices({ district }: Tour): Promise<MonthInvoice[]> {
  const invoices = await district.readRows<MonthInvoice>('invoice');
  return invoices
    .filter(({ propertyAddress }) => propertyAddress?.startsWith('Monatsweg'))
    .sort((left, right) => left.number!.localeCompare(right.number!));
}

/** The tour repeats this step after a failure. */
const addInvoices: Step = async (tour) => {
  const { district, page } = tour;
  if ((await listMonthInvoices(tour)).length > 0) return;
  const options = { visitCount: 9, mandateCount: 5, userId: district.master.id, today: getToday() };
  await district.write((writer) => writer.insertRecords(buildBilledMonth(options)));
  await syncNow(page);
};

function chooseFile(buildFile: (tour: Tour) => Promise<Buffer>): Step {
  const openDialog = pressControl('banking:statement.chooseFile');
  return async (tour) =>
    chooseStatementFile(tour.page, () => openDialog(tour), await buildFile(tour));
}

async function buildStatement(tour: Tour): Promise<Buffer> {
  const [certain, unnumbered, overpaid, unknown] = (await listMonthInvoices(tour))
    .filter(({ mandateId }) => !mandateId)
    .map((invoice) => buildInvoiceTransfer(invoice, getToday()));
  return writeCamt([
    certain,
    { ...unnumbered, text: 'Kaminkehrer März' },
    { ...overpaid, amount: '50.00' },
    { ...unknown, name: 'Finanzamt Hamburg-Oberalster', text: 'Erstattung Umsatzsteuer' },
    { ...unknown, isPending: true },
  ]);
}

const closeShareSheet: Step = ({ page }) =>
  page.getByRole('dialog', { name: 'Share sheet' }).getByRole('button', { name: 'Close' }).click();

const mandates = defineScreen(
  'Mandates',
  [pressControl('banking:mandates.title')],
  [
    defineScreen('DocumentViewer-paperMandate', [
      pressControl(/Monatsweg 1/),
      waitForText('banking:mandates.open'),
      pressControl('banking:mandates.open'),
      waitForPdf,
    ]),
    defineScreen('PaperMandate', [
      pressControl('banking:paperMandate.add'),
      pressControl('records:entities.property'),
      ({ page }) => page.getByRole('radio').first().click(),
      waitForText('banking:paperMandate.signedOn'),
    ]),
  ],
);

const directDebits = defineScreen(
  'DirectDebits',
  [pressControl('banking:debits.title')],
  [
    mandates,
    defineState('DirectDebits-created', [pressControl('banking:debits.create'), closeShareSheet]),
    defineScreen(
      'DebitBatches',
      [pressControl('banking:batches.title')],
      [defineSheet('DebitBatches-menu', [pressControl(/KT-/)])],
    ),
  ],
);

const statement = defineScreen(
  'BankStatement',
  [pressControl('banking:statement.title')],
  [
    defineState('BankStatement-refused', [
      chooseFile(async () => Buffer.from('%PDF-1.7')),
      waitForText('banking:statement.failed'),
    ]),
    defineState(
      'BankStatement-review',
      [chooseFile(buildStatement), waitForText('banking:statement.imported')],
      [
        defineScreen('BankStatement-assignment', [
          pressControl('banking:statement.assign'),
          waitForText('banking:assignment.hint'),
        ]),
        defineScreen('BankBookings', [pressControl('banking:bookings.title')]),
      ],
    ),
  ],
);

const datev = defineScreen(
  'DatevExport-setup',
  [pressControl('banking:datev.title')],
  [
    defineScreen('DatevSettings', [pressControl('banking:datev.setupAction')]),
    defineState('DatevExport', [
      pressControl('banking:datev.setupAction'),
      fillField('banking:datev.fields.adviserNo', '29098'),
      fillField('banking:datev.fields.clientNo', '55003'),
      pressControl('common:save'),
      waitForText('banking:datev.contents'),
    ]),
  ],
);

const debitInvoice = defineScreen(
  'DocumentViewer-directDebit',
  [
    fillField('documents:list.search', '90-00001', 'searchbox'),
    pressControl(/-90-00001/),
    waitForPdf,
  ],
  [
    defineScreen('InvoicePayments-directDebit', [
      pressControl('common:more'),
      pressControl('payments:title'),
    ]),
  ],
);

export const bankingScenes: Scene[] = [
  defineState(
    'Documents-banking',
    [addInvoices, pressControl('common:tabs.Documents', 'tab')],
    [
      defineScreen(
        'MonthEnd-banking',
        [pressControl('monthEnd:title')],
        [directDebits, statement, datev],
      ),
      debitInvoice,
    ],
  ),
];
