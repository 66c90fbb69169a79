import type { monthEnd as english } from '../en/monthEnd';

export const monthEnd: typeof english = {
  title: 'Monatsabschluss',
  subtitle: 'Von der Rechnung bis zum Steuerberater',
  nothingPending: 'Nichts zu tun',
  fees: {
    title: 'Gebühren',
    subtitle: 'Schauen und Abnahmen ohne Rechnung',
    emptyTitle: 'Alle Gebühren sind berechnet',
    emptyMessage:
      'Hier stehen die hoheitlichen Arbeiten der letzten sechs Monate, bis jeder Eigentümer seine Gebührenrechnung hat.',
  },
  credits: {
    title: 'Guthaben',
    subtitle: 'Geld, das Kunden zurückbekommen',
    emptyTitle: 'Nichts zu erstatten',
    emptyMessage: 'Hier stehen Rechnungen, die überzahlt oder nach der Zahlung storniert wurden.',
  },
};
