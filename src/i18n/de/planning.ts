import type { planning as english } from '../en/planning';

export const planning: typeof english = {
  title: 'Straße planen',
  street: 'Straße',
  day: 'Tag',
  startTime: 'Beginn',
  employee: 'Mitarbeiter',
  minutesPerStop: 'Minuten je Haus',
  order: 'Reihenfolge',
  orders: { bySide: 'Hin und zurück', byNumber: 'Nach Nummer' },
  chooseStreet: 'Wählen Sie eine Straße',
  chooseStreetMessage:
    'Jedes Haus mit fälligen Arbeiten bekommt einen Termin, in der Reihenfolge Ihres Wegs.',
  prefers: 'Wunsch: {{time}}',
  unscheduled_one:
    '{{count}} Haus passt nicht in diesen Tag. Planen Sie die Straße dafür noch einmal.',
  unscheduled_other:
    '{{count}} Häuser passen nicht in diesen Tag. Planen Sie die Straße dafür noch einmal.',
  skipReasons: {
    alreadyPlanned: 'Schon geplant für {{date}}',
    nothingDue: 'Nichts fällig',
    excluded: 'Ausgelassen',
    otherWeekday: 'Wünscht einen anderen Tag',
    noTime: 'An diesem Tag keine passende Zeit frei',
  },
  create_one: '{{count}} Termin planen',
  create_other: '{{count}} Termine planen',
  created_one: '{{count}} Termin geplant',
  created_other: '{{count}} Termine geplant',
  notices: {
    title: 'Ankündigung',
    forDay: 'Termine ankündigen',
    empty: 'Kein geplanter Termin anzukündigen',
    card: 'Karte',
    email: 'E-Mail',
    emailed: 'Gemailt',
    sendAndPrint: '{{emailCount}}\u00a0mailen, {{cardCount}}\u00a0drucken',
    printAll_one: '{{count}} Karte drucken',
    printAll_other: 'Alle {{count}} Karten drucken',
    queued_one: '{{count}} E-Mail wartet auf Versand',
    queued_other: '{{count}} E-Mails warten auf Versand',
    heading: 'Ihr Schornsteinfeger kommt',
    subject: 'Schornsteinfeger am {{time}}: {{address}}',
    time: '{{date}}, {{timeRange}} Uhr',
    work: 'Geplante Arbeiten: {{tasks}}',
    request:
      'Bitte ermöglichen Sie uns den Zutritt. Passt der Termin nicht, melden Sie sich bitte bei uns.',
  },
};
