import type { letterRuns as english } from '../en/letterRuns';

export const letterRuns: typeof english = {
  invoices: {
    title: 'Rechnungslauf',
    question_one: '{{count}} Rechnung ausstellen?',
    question_other: '{{count}} Rechnungen ausstellen?',
    confirm: 'Ausstellen und senden',
    issued: 'Ausgestellt',
    offline:
      'Sie sind offline. Rechnungen, die Ihr Team seit dem letzten Abgleich geschrieben hat, fehlen.',
  },
  reminders: {
    title: 'Mahnungen',
    question_one: '{{count}} Mahnung senden?',
    question_other: '{{count}} Mahnungen senden?',
    confirm: 'Erstellen und senden',
    issued: 'Erstellt',
    offline:
      'Sie sind offline. Zahlungen, die andere seit dem letzten Abgleich erfasst haben, fehlen.',
  },
  selected: '{{count}} gewählt · {{total}}',
  moreFor: 'Mehr zu {{name}}',
  lastRun: 'Letzter Lauf: {{state}}',
  running: 'Läuft',
  unprinted: '{{count}} zu drucken',
  letters_one: '{{count}} Schreiben',
  letters_other: '{{count}} Schreiben',
  mailed: 'Per E-Mail gesendet',
  printed: 'Gedruckt',
  share: '{{doneCount}} von {{totalCount}}',
  pendingPdfs: 'Noch zu erstellende PDFs: {{count}}',
  keepOpen:
    'Sie können weiterarbeiten. Wird die App geschlossen, geht es beim nächsten Öffnen weiter.',
  mailOffline: 'Die E-Mails werden gesendet, sobald Sie wieder online sind.',
  mailLimitTitle: 'Höchstens {{limit}} E-Mails je Stunde',
  mailLimit:
    'Die übrigen sendet der Server von selbst, die letzte voraussichtlich am {{time}} Uhr.',
  unsent_one: '{{count}} Schreiben wurde nicht per E-Mail gesendet.',
  unsent_other: '{{count}} Schreiben wurden nicht per E-Mail gesendet.',
  skipped: '{{count}} ausgelassen',
  continue: 'Fortsetzen',
  print_one: '{{count}} Schreiben drucken',
  print_other: '{{count}} Schreiben drucken',
  preparingPrint: 'Druckauftrag wird vorbereitet',
  reprint: 'Alle erneut drucken',
  errors: {
    proposalOutdated: 'Die Arbeit wurde inzwischen berechnet oder geändert.',
    reminderObsolete: 'Die Rechnung wurde inzwischen bezahlt, storniert oder gemahnt.',
    letterObsolete: 'Das Schreiben wurde vor dem Versand storniert, ersetzt oder gelöscht.',
  },
};
