import type { fees as english } from '../en/fees';

export const fees: typeof english = {
  item: '{{text}} (Nr. {{rowNo}}: {{factors}})',
  rates: { feeUnits: '{{rate}}\u00a0AW', percent: '+{{rate}}\u00a0%' },
  rowNo: 'Nr. {{rowNo}}',
  net: '{{amount}} netto',
  noFee: 'Es fällt keine Gebühr an',
  notProposed: 'Ungenutzt: Es gilt die Gebührentabelle',
  table: {
    title: 'Gebührentabelle',
    subtitle: 'KÜO Anlage 3',
    menuDetail: 'Arbeitswert und Nummern der Anlage 3 KÜO',
    source:
      'Stand: {{date}}. Ändert sich das Recht, tragen Sie den neuen Wert mit seinem ersten Tag ein.',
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
      'Gebühren gehen an Eigentümer oder Verwalter, nie an Mieter oder Betreiber.',
  },
};
