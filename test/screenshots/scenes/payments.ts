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

const paymentEditor = defineScreen('PaymentEditor', [
  pressControl('payments:recordPayment'),
  pressControl(/^(Bar|Cash)$/, 'radio'),
]);

const transferInvoice = defineScreen(
  'DocumentViewer-paid',
  [pressControl(/(Bezahlt|Paid)(?! in cash).*U\d+-0-/), waitForPdf],
  [
    defineScreen(
      'InvoicePayments-voided',
      [
        openMenu,
        pressControl('payments:title'),
        waitForText('payments:entries'),
        pressControl('payments:voidLabel'),
        waitForText('payments:voidTitle'),
        pressControl('payments:voidConfirm'),
        waitForText('payments:recordPayment'),
      ],
      [paymentEditor],
    ),
  ],
);

const cashInvoice = defineScreen(
  'DocumentViewer-paidCash',
  [pressControl(/(Bar bezahlt|Paid in cash).*U\d+-0-/), waitForPdf],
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
    [cash, transferInvoice, cashInvoice],
  ),
  taxStatus,
];
