import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  display: 'Anzeige',
  displayScale: 'Anzeigegröße',
  language: 'Sprache',
  systemLanguage: 'Gerätesprache',
  syncDetails: 'Wartende Änderungen und Konflikte',
  calendarFeed: 'Kalender-Abo',
  storage: {
    title: 'Speicher',
    usage: 'Dokumente und Fotos: {{used}} von {{budget}}',
    hint: 'Im WLAN lädt Kehrtag alle Anhänge und die PDFs der letzten zwei Jahre. Entfernt wird nur, was auf dem Server liegt.',
    budget: 'Höchstens belegen',
  },
  privacyPolicy: 'Datenschutz\u00aderklärung',
  district: 'Bezirk',
  team: 'Team',
  assignment: 'Liegen\u00adschaften zuweisen',
  handOver: 'Tag übergeben',
  defectStatistics: 'Mängelstatistik',
  office: 'Büro',
  import: 'Kunden importieren',
  exports: 'Exporte',
  officeKeys: 'Bürosoftware',
  version: 'Kehrtag {{version}} · Gerät {{deviceNumber}}',
  errors: {
    databaseInUse:
      'Kehrtag ist schon in einem anderen Fenster geöffnet. Schließen Sie es und versuchen Sie es erneut.',
    databaseTooNew:
      'Die Daten auf diesem Gerät stammen von einer neueren Kehrtag-Version. Bitte aktualisieren Sie die App.',
    linkUnsupported: 'Keine App auf diesem Gerät kann das öffnen.',
    recordNotFound: 'Dieser Eintrag wurde gelöscht oder ist Ihnen nicht mehr zugewiesen.',
  },
};
