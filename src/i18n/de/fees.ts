import type { fees as english } from '../en/fees';

export const fees: typeof english = {
  item: '{{text}} (Nr. {{rowNo}}: {{factors}})',
  rates: { feeUnits: '{{rate}}\u00a0AW', percent: '+{{rate}}\u00a0%' },
  limitedFactors: '{{factors}}, höchstens {{maximum}}',
  rowNo: 'Nr. {{rowNo}}',
  net: '{{amount}} netto',
  noFee: 'Es fällt keine Gebühr an',
  notProposed: 'Stattdessen gilt die Gebührentabelle',
  table: {
    title: 'Gebührentabelle',
    subtitle: 'Anlage 3 KÜO',
    menuDetail: 'Arbeitswert und Nummern der Anlage 3 KÜO',
    source: 'Stand: {{date}}. Ändert sich die KÜO, tragen Sie den neuen Wert mit Stichtag ein.',
    rateSince: '{{rate}} seit {{date}}',
    rateFrom: '{{rate}} ab {{date}}',
    addRow: 'Neue Nummer',
    validFromHint: 'Für Arbeiten vor diesem Tag gilt der frühere Wert.',
    negativeRate: 'Geben Sie 0 oder mehr ein.',
    ownRates: 'Ihre Werte',
    deleteRate: '{{rate}} ab {{date}} löschen',
    deleteTitle: 'Diesen Wert löschen?',
    deleteMessage: 'Dann gilt der Wert davor. Ausgestellte Rechnungen bleiben unverändert.',
  },
  errors: {
    feeRecipientNotOwner:
      'Eine Gebührenrechnung geht an Eigentümer oder Verwaltung, nie an Mieter oder Betreiber.',
  },
};
