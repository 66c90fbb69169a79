import type { office as english } from '../en/office';

export const office: typeof english = {
  keys: {
    title: 'Zugangsschlüssel',
    purpose:
      'Mit einem Zugangsschlüssel plant Ihre Bürosoftware Termine und liest die Kunden und erledigten Arbeiten des ganzen Bezirks.',
    emptyTitle: 'Kein Programm verbunden',
    new: 'Neuer Schlüssel',
    name: 'Name',
    nameHint: 'Das Programm oder der Rechner, der den Schlüssel nutzt.',
    create: 'Schlüssel erstellen',
    createdTitle: 'Ihr neuer Schlüssel',
    shownOnce:
      'Sie sehen diesen Schlüssel nur einmal. Tragen Sie ihn jetzt in der Bürosoftware ein und behandeln Sie ihn wie ein Passwort.',
    origin: 'Erstellt am {{date}}\nEndet auf {{secretSuffix}}',
    lastUsed: 'Zuletzt genutzt: {{time}}',
    neverUsed: 'Noch nicht genutzt',
    revoke: 'Widerrufen',
    revokeKey: '{{name}} widerrufen',
    revokeTitle: '„{{name}}“ widerrufen?',
    revokeMessage: 'Das Programm verliert sofort den Zugriff. Geplante Termine bleiben bestehen.',
    revoked: 'Schlüssel widerrufen',
    interface: 'Beschreibung der Schnittstelle',
    interfaceHint: 'Unter dieser Adresse findet der Hersteller Ihrer Bürosoftware alle Aufrufe.',
  },
  feed: {
    publish: 'Kalender-Abo',
    purpose:
      'Sehen Sie Ihre Termine in der eigenen Kalender-App, mit Uhrzeit, Anschrift und Tätigkeiten. Namen und Notizen bleiben in Kehrtag.',
    address: 'Ihr persönlicher Link',
    addressHint:
      'Wer diesen Link kennt, kann Ihre Termine lesen. Der Link erlischt, wenn eines Ihrer Geräte gesperrt wird.',
    instructions: 'Fügen Sie in Ihrer Kalender-App ein Kalenderabonnement mit diesem Link hinzu.',
    addressElsewhere:
      'Der Link liegt auf dem Gerät, das ihn erstellt hat. Teilen Sie ihn von dort oder erstellen Sie einen neuen.',
    share: 'Link teilen',
    renew: 'Neuer Link',
    renewTitle: 'Neuen Link erstellen?',
    stop: 'Ausschalten',
    stopTitle: 'Kalender-Abo ausschalten?',
    addressEnds:
      'Der bisherige Link erlischt. Kalender, die ihn nutzen, werden nicht mehr aktualisiert.',
  },
  exportsOffline: 'Exporte brauchen eine Verbindung zum Server.',
  journal: {
    title: 'Rechnungsjournal',
    contents: 'Alle Rechnungen und Stornos dieses Zeitraums, für Excel oder Ihren Steuerberater.',
    hint: 'Rechnungen Ihrer Mitarbeiter sind enthalten, sobald deren Geräte abgeglichen sind.',
    export: 'Als CSV exportieren',
    paymentsTitle: 'Zahlungsjournal',
    paymentsContents:
      'Alle Zahlungen und Erstattungen dieses Zeitraums, bei Bargeld mit Mitarbeiter.',
    exportPayments: 'Zahlungen exportieren',
  },
  archive: {
    title: 'Bezirksarchiv',
    contents: 'Alle Daten des Bezirks mit Fotos, PDFs und Verlauf in einer ZIP-Datei.',
    hint: 'Ihr Browser lädt die Datei. Sie kann mehrere Gigabyte groß sein, nutzen Sie daher WLAN.',
    download: 'Archiv laden',
  },
  history: {
    title: 'Änderungsverlauf',
    actions: { create: 'Angelegt', update: 'Geändert', delete: 'Gelöscht' },
    authors: { customer: 'Kunde', import: 'Import', office: 'Bürosoftware', server: 'Automatisch' },
    before: 'Vorher',
    after: 'Nachher',
    hint: 'Eine Änderung erscheint nach dem Abgleich, mit der Zeit ihres Eingangs auf dem Server.',
    olderEntries:
      'Ältere Änderungen stehen im Bezirksarchiv, in den Einstellungen unter „Exporte“.',
    emptyTitle: 'Noch kein Verlauf',
    emptyMessage: 'Der Verlauf beginnt, sobald dieser Eintrag abgeglichen ist.',
  },
  errors: {
    tooManyOfficeKeys: 'Ein Bezirk kann {{limit}} Schlüssel haben. Widerrufen Sie zuerst einen.',
    paymentJournalEmpty: 'In diesem Zeitraum gibt es keine Zahlung.',
    journalEmpty: 'In diesem Zeitraum wurde keine Rechnung ausgestellt.',
  },
};
