import {
  defineScreen,
  defineState,
  pressControl,
  waitForPdf,
  waitForText,
  type Scene,
} from '../support/scene';

const openMenu = pressControl('common:more');

const cash = defineScreen(
  'CashTakings-master',
  [pressControl(/€.*(bar|[Cc]ash)/)],
  [defineScreen('CashDay', [pressControl(/Buchung|entr(y|ies)/)])],
);

const unpaidInvoice = defineScreen(
  'DocumentViewer-unpaid',
  [pressControl(/U\d-0-.*(Offen|Unpaid|Überfällig|Overdue)/), waitForPdf],
  [
    defineScreen(
      'PaymentEditor',
      [openMenu, pressControl('invoices:markPaid')],
      [defineState('PaymentEditor-cash', [pressControl(/^(Bar|Cash)$/, 'radio')])],
    ),
  ],
);

const cashInvoice = defineScreen(
  'DocumentViewer-paidCash',
  [pressControl(/U\d-0-.*(Bar bezahlt|Paid in cash)/), waitForPdf],
  [
    defineScreen('InvoicePayments', [openMenu, pressControl('payments:title')]),
    defineScreen(
      'InvoiceCancellation',
      [openMenu, pressControl(/korrigieren|^Correct/)],
      [
        defineState('InvoiceCancellation-refund', [pressControl('common:yes', 'radio')]),
        defineState('InvoiceEditor-replacement', [
          pressControl('common:no', 'radio'),
          pressControl(/korrigieren|^Correct/),
          waitForText('invoices:replaces'),
        ]),
      ],
    ),
  ],
);

const taxStatus = defineScreen('FirmSettings-taxStatus', [
  pressControl('common:tabs.Settings', 'tab'),
  pressControl('firm:title'),
  pressControl(/^(Kleinunternehmer|Small business)/, 'switch'),
]);

export const paymentScenes: Scene[] = [
  defineState(
    'Documents-payments',
    [pressControl('common:tabs.Documents', 'tab')],
    [cash, unpaidInvoice, cashInvoice],
  ),
  taxStatus,
];
