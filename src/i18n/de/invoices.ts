import type { invoices as english } from '../en/invoices';

export const invoices: typeof english = {
  title: 'Rechnung',
  alreadyInvoiced: 'Zu diesem Termin gibt es bereits die Rechnung {{number}}.',
  items: 'Positionen',
  itemQuantity: 'Menge von Position {{position}}',
  item: 'Position {{position}}',
  quantity: 'Menge',
  unitPrice: 'Preis, netto',
  grossPrice: 'Preis, brutto',
  includesVat: 'Inklusive USt.',
  material: 'Material',
  removeItem: 'Position {{position}} entfernen',
  addItem: 'Neue Position',
  removeTitle: 'Diese Position entfernen?',
  emptyPriceList: 'Die Preisliste pflegt der Meister in den Einstellungen.',
  twoDecimals: 'Höchstens zwei Nachkommastellen.',
  net: 'Netto',
  tax: 'USt. {{rate}}',
  total: 'Gesamt',
  terms: 'Zahlung und Steuer',
  paymentMethod: 'Zahlung',
  cashHint: 'Bei Barzahlung erhält der Kunde keine Steuerermäßigung (§\u00a035a\u00a0EStG).',
  smallBusiness: 'Kleinunternehmer: keine Umsatzsteuer (§ 19 UStG).',
  notes: 'Hinweis auf der Rechnung',
  printDetail: 'Als Entwurf, ohne Nummer',
  emailDetail: 'Stellt die Rechnung zuerst aus',
  issue: 'Ohne Unterschrift ausstellen',
  issueDetail: 'Wenn niemand unterschreiben kann',
  issueTitle: 'Ohne Unterschrift ausstellen?',
  issueMessage: 'Die Rechnung über {{total}} erhält ihre Nummer und lässt sich nicht mehr ändern.',
  issueConfirm: 'Rechnung ausstellen',
  issued: 'Rechnung {{number}} ausgestellt',
  subject: 'Rechnung über {{total}}',
  replaces: 'Diese Rechnung ersetzt die stornierte Rechnung {{number}}.',
  alreadyPaid: 'Bereits bezahlt',
  wasSmallBusiness: 'An diesem Tag gilt der Betrieb als Kleinunternehmer, daher ohne Umsatzsteuer.',
  wasLiableForVat:
    'An diesem Tag gilt der Betrieb nicht als Kleinunternehmer, daher mit Umsatzsteuer.',
  markPaid: 'Als bezahlt markieren',
  openCancellation: 'Stornorechnung öffnen',
  openOriginal: 'Stornierte Rechnung öffnen',
  keepInvoice: 'Rechnung behalten',
  correction: {
    title: 'Korrektur',
    action: 'Rechnung korrigieren',
    question: 'Diese Rechnung korrigieren?',
    message:
      'Eine ausgestellte Rechnung lässt sich nicht ändern. Sie wird storniert, und ein neuer Entwurf mit denselben Positionen öffnet sich.',
  },
  cancellation: {
    title: 'Storno',
    action: 'Rechnung stornieren',
    question: 'Diese Rechnung stornieren?',
    message:
      'Es entsteht eine Stornorechnung mit eigener Nummer. Das lässt sich nicht rückgängig machen.',
  },
  errors: {
    invoiceQuantityMissing:
      'Eine Position hat die Menge 0. Tragen Sie die Menge ein, etwa die Schornsteinlänge, oder entfernen Sie die Position.',
    invoiceAlreadyIssued: 'Das ist schon mit der Rechnung {{number}} berechnet.',
    invoiceTotalNotPositive:
      'Der Gesamtbetrag muss über null liegen. Für eine Erstattung korrigieren oder stornieren Sie die ursprüngliche Rechnung.',
    taxExemptionNoteMissing:
      'Bei 0\u00a0% Umsatzsteuer muss der Hinweis auf der Rechnung den Grund nennen.',
  },
};
