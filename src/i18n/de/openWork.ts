import type { openWork as english } from '../en/openWork';

export const openWork: typeof english = {
  title: 'Offene Arbeiten',
  kinds: {
    appointment: 'Termine',
    dueWork: 'Fällige Arbeiten',
    detector: 'Melder',
    defect: 'Mängel',
    energyLawCheck: 'Energierecht',
  },
  statuses: {
    open: 'Offen',
    planned: 'Geplant',
    due: 'Fällig',
    done: 'Erledigt',
    cancelled: 'Abgesagt',
  },
  statusDetails: {
    open: 'Alles Geplante und Fällige',
    planned: 'Termine, die noch nicht stattgefunden haben',
    due: 'Besuche ohne Zutritt, Melder, Mängel, Fristen und ungeplante Arbeiten, die binnen {{days}} Tagen fällig sind',
    done: 'Erledigte Termine und behobene Mängel',
    cancelled: 'Abgesagte Termine',
  },
  filter: {
    title: 'Filter',
    none: 'Kein Filter',
    active_one: '{{count}} Filter',
    active_other: '{{count}} Filter',
    employee: 'Mitarbeiter',
    status: 'Status',
    taskType: 'Tätigkeit',
    street: 'Straße',
    searchStreet: 'Straße suchen',
    from: 'Von',
    to: 'Bis',
    fromValue: 'Ab {{date}}',
    toValue: 'Bis {{date}}',
    anyDate: 'Beliebig',
    overdueOnly: 'Nur Überfälliges',
    reset: 'Filter zurücksetzen',
    show_one: '{{count}} Eintrag zeigen',
    show_other: '{{count}} Einträge zeigen',
  },
  empty: {
    title: 'Nichts offen',
    message: 'Hier erscheinen Termine, fällige Arbeiten, Melder, Mängel und Fristen.',
  },
  noMatch: {
    title: 'Keine Treffer',
    message: 'Keine Arbeit passt zu allen gewählten Filtern.',
  },
};
