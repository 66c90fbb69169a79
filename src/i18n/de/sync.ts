import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Abgleich',
  status: {
    synced: 'Alles abgeglichen',
    loading: 'Kehrbezirk wird geladen',
    syncing: 'Abgleich läuft …',
    offline: 'Offline',
    failed: 'Abgleich fehlgeschlagen',
    waiting: 'Abgleich steht aus',
    unfinished: 'Noch nicht fertig',
    errors_one: '{{count}} Änderung fehlgeschlagen',
    errors_other: '{{count}} Änderungen fehlgeschlagen',
    failedEmails_one: '{{count}} E-Mail nicht gesendet',
    failedEmails_other: '{{count}} E-Mails nicht gesendet',
    conflicts_one: '{{count}} Konflikt zu prüfen',
    conflicts_other: '{{count}} Konflikte zu prüfen',
    reviews_one: '{{count}} Eintrag zu prüfen',
    reviews_other: '{{count}} Einträge zu prüfen',
  },
  unsent: {
    summary: 'Nicht gesendet: {{items}}',
    unsentRecords_one: '{{count}}\u00a0Änderung',
    unsentRecords_other: '{{count}}\u00a0Änderungen',
    unsentFiles_one: '{{count}}\u00a0Datei',
    unsentFiles_other: '{{count}}\u00a0Dateien',
    unsentEmails_one: '{{count}}\u00a0E-Mail',
    unsentEmails_other: '{{count}}\u00a0E-Mails',
  },
  backfill: {
    progress: '{{percent}} geladen',
    screenTitle: 'Wird geladen',
    unavailableTitle: 'Noch nicht geladen',
    unavailableMessage:
      'Diese Ansicht öffnet sich von selbst, sobald der ganze Kehrbezirk auf dem Gerät ist. Die heutigen Termine kommen zuerst.',
    otherDays: 'Weitere Tage erscheinen, sobald der Kehrbezirk geladen ist.',
    noStopsTitle: 'Heute keine Termine',
    stopsLoadingTitle: 'Die heutigen Termine sind noch nicht geladen',
    overlapsUnchecked:
      'Der Kalender wird noch geladen. Ein Termin zur selben Zeit kann hier fehlen.',
  },
  wrongClock: {
    title: 'Die Uhr dieses Geräts geht falsch',
    message:
      'Abweichung: {{duration}}. Kehrtag nutzt die Zeit des Servers. Bitte stellen Sie Datum und Uhrzeit auf automatisch.',
  },
  unfinished: {
    pendingPdfs_one: '{{count}}\u00a0PDF noch nicht erstellt',
    pendingPdfs_other: '{{count}}\u00a0PDFs noch nicht erstellt',
    emailsAtServer_one: '{{count}}\u00a0E-Mail wartet beim Server',
    emailsAtServer_other: '{{count}}\u00a0E-Mails warten beim Server',
    missingFiles_one: '{{count}}\u00a0Datei für die nächsten Tage fehlt',
    missingFiles_other: '{{count}}\u00a0Dateien für die nächsten Tage fehlen',
  },
  unfinishedHints: {
    pendingPdfs:
      'Kehrtag versucht es weiter, solange die App offen ist. Eine E-Mail wartet auf ihr PDF.',
    emailsAtServer: 'Der Server sendet, sobald er die PDFs hat und der Mailserver antwortet.',
    missingFiles:
      'Dokumente und Fotos kommen mit jedem Abgleich, sobald das Gerät, das sie erstellt hat, sie gesendet hat.',
  },
  syncNow: 'Jetzt abgleichen',
  lastSync: 'Zuletzt\u00a0{{time}}',
  sections: {
    failed: 'Fehlgeschlagen',
    conflicts: 'Konflikte',
    reviews: 'Zu prüfen',
    waiting: 'Wartet',
    unfinished: 'Steht noch aus',
  },
  emptyTitle: 'Nichts zu senden',
  emptyMessage: 'Alles, was Sie auf diesem Gerät gespeichert haben, ist auf dem Server.',
  created: 'Neu',
  changed: 'Geändert',
  deleted: 'Gelöscht',
  recovered: 'Nach Rücksicherung des Servers erneut gesendet',
  file: 'Datei',
  entryCount_one: '{{count}} Eintrag',
  entryCount_other: '{{count}} Einträge',
  retry: 'Erneut senden',
  sendAgain: 'Erneut senden',
  dismiss: 'Ausblenden',
  willRetry: 'Kehrtag versucht es von selbst weiter.',
  discardTitle: 'Diese Änderung verwerfen?',
  discardMessage: 'Die Änderung liegt nur auf diesem Gerät und lässt sich nicht zurückholen.',
  mine: 'Meine Angabe',
  theirs: 'Andere Angabe',
  mergedMessage: 'Jemand hat das ebenfalls geändert. Ihre Angabe gilt.',
  earlier: 'Vor meiner Änderung',
  changedAgainMessage: 'Jemand anderes hat das inzwischen erneut geändert. Die andere Angabe gilt.',
  supersededMessage: 'Jemand hat diesen Termin vor Ihnen geändert. Die andere Angabe gilt.',
  unsavedInput: 'Ungespeicherte Eingabe',
  orphanedDraftMessage:
    'Der Eintrag wurde gelöscht oder weitergegeben, bevor Sie gespeichert haben.',
  keepMine: 'Meine behalten',
  takeTheirs: 'Andere übernehmen',
  applyAgain: 'Meine erneut anwenden',
  keepTheirs: 'Andere behalten',
  handedOverDuringVisit:
    'Dieser Termin ist Ihnen nicht mehr zugewiesen. Sie können den Besuch abschließen: Alles, was Sie erfassen, wird gesendet.',
  storedValue: 'Gespeichert',
  applyEdit: 'Übernehmen',
  reviewReasons: {
    lateEdit:
      '{{name}} hat dies geändert, nachdem die Liegenschaft neu zugewiesen wurde. Die Änderung gilt.',
    refusedEdit:
      '{{name}} hat dies nach dem Ende der Zuweisung eingegeben. Es ist nicht gespeichert.',
    refusedDeletion:
      '{{name}} wollte dies nach dem Ende der Zuweisung löschen. Es ist noch vorhanden.',
    duplicateAddress:
      '{{name}} hat eine Adresse eingegeben, die schon eine andere Liegenschaft hat.',
    duplicateCustomerNo:
      '{{name}} hat eine Kundennummer eingegeben, die schon eine andere Liegenschaft hat.',
    billedTwice:
      '{{name}} hat Arbeiten berechnet, die schon auf einer anderen Rechnung stehen. Stornieren Sie eine der beiden.',
    paidTwice:
      '{{name}} hat eine Zahlung erfasst, die es zu dieser Rechnung schon gibt. Ist das Geld nur einmal geflossen, nehmen Sie einen Eintrag zurück.',
    repeatedNumber:
      '{{name}} hat eine Rechnungsnummer vergeben, die es schon gibt. Korrigieren Sie eine der Rechnungen, damit sie eine neue Nummer erhält.',
    slotTaken:
      '{{name}} hat diesen Termin auf eine Zeit gelegt, die ein anderer Kunde schon gewählt hatte. Verschieben Sie ihn, falls nicht beide zu schaffen sind.',
    plannedTwice:
      '{{name}} hat Arbeiten geplant, für die auf einem anderen Gerät gerade schon ein Termin angelegt wurde. Sagen Sie einen der beiden ab und teilen Sie dem Kunden mit, welcher gilt.',
    impossibleDate:
      'Dieser Eintrag von {{name}} trägt ein Datum, das nicht stimmen kann. Prüfen Sie ihn und die Uhr des Geräts.',
    cancelledTwice:
      '{{name}} hat eine bereits stornierte Rechnung storniert. Im Journal zählt nur ein Storno. Prüfen Sie, ob doppelt neu berechnet oder erstattet wurde.',
    failureCorrected:
      '{{name}} hat eine beanstandete Messung so korrigiert, dass sie nicht mehr beanstandet ist. Die früheren Werte bleiben lesbar.',
    decreedTwice:
      '{{name}} hat einen Bescheid erstellt, während auf einem anderen Gerät ebenfalls einer entstand. Es gilt der spätere. Prüfen Sie, welchen der Eigentümer hat, und nehmen Sie den anderen zurück.',
    replacedTwice:
      '{{name}} hat ein Dokument neu gefasst, das schon eine neue Fassung hatte. Es gilt die erste. Prüfen Sie, welche verschickt wurde.',
    recipientMarkedTwice:
      'Zwei Kontakte wurden gleichzeitig zum Rechnungsempfänger gemacht. Es gilt die Wahl von {{name}}.',
    checkNotPermitted:
      '{{name}} hat eine Prüfung erfasst oder zurückgenommen. Das darf nur der Meister, bei der Feuerstättenschau auch die bestellte Vertretung.',
    surveyTooEarly:
      '{{name}} hat eine Feuerstättenschau mit weniger als drei Jahren Abstand zu einer anderen erfasst (§ 14 Abs. 1 SchfHwG).',
    checkPlannedForEmployee:
      'Das Büro hat für {{name}} eine Feuerstättenschau oder Abnahme geplant. Dafür fehlt die Befugnis.',
    surveyPlannedTooEarly:
      'Das Büro hat für {{name}} eine Feuerstättenschau vor Ablauf von drei Jahren geplant (§ 14 Abs. 1 SchfHwG).',
    verdictChanged:
      'Nach den aktuellen Grenzwerten und Daten der Feuerstätte fällt diese Messung von {{name}} strenger aus als vor Ort. Prüfen Sie die Bescheinigung.',
    reassigned: '{{name}} hat das erfasst, als die Liegenschaft schon neu zugewiesen war.',
    deleted:
      '{{name}} hat das erfasst, als die Liegenschaft schon gelöscht war. Die Liegenschaft wurde wiederhergestellt.',
  },
  markReviewed: 'Geprüft',
  marks: {
    pending: 'Noch nicht abgeglichen',
    failed: 'Senden fehlgeschlagen',
    flagged: 'Konflikt',
  },
  errors: {
    forwardedToMaster:
      'Ihnen nicht zugewiesen. Ihr Meister hat die Eingabe erhalten und entscheidet.',
    recordHasNewerWork:
      'Nicht gelöscht: Jemand anderes hat dort etwas ergänzt oder geändert. Sehen Sie es sich an und löschen Sie bei Bedarf erneut.',
    invalidOperation: 'Der Server konnte diese Änderung nicht lesen.',
    invalidReference: 'Das verweist auf einen Eintrag einer anderen Liegenschaft.',
    missingReference: 'Der zugehörige Eintrag fehlt auf dem Server.',
    creationRefused: 'Der Server hat den Eintrag abgelehnt, zu dem diese Änderung gehört.',
    recordDeleted: 'Jemand hat diesen Eintrag gelöscht.',
    valueNotEditable:
      'Das lässt sich hier nicht übernehmen. Tragen Sie es bei der Rechnung oder Feuerstätte neu ein.',
    propertyNotLoaded: 'Diese Liegenschaft wird noch geladen. Danach lässt sie sich ändern.',
    recordExists: 'Diesen Eintrag gibt es schon.',
    recordFinal:
      'Ein unterschriebenes oder ausgestelltes Dokument lässt sich nicht ändern oder löschen.',
    recordTooLarge: 'Dieser Eintrag ist zu groß zum Speichern.',
    propertyHasSignedDocuments:
      'Zu dieser Liegenschaft gibt es unterschriebene oder ausgestellte Dokumente, die aufbewahrt werden müssen. Sie lässt sich nicht löschen.',
    propertyNotAssignedToUser:
      'Die Liegenschaft ist jemand anderem zugewiesen. Weisen Sie sie zuerst diesem Mitarbeiter zu.',
    fileUnavailable:
      'Diese Datei ist noch nicht auf dem Gerät. Sie lässt sich öffnen, sobald sie geladen ist.',
    fileMissing: 'Die Datei ist nicht mehr auf diesem Gerät.',
    fileCorrupt: 'Die Datei wurde bei der Übertragung beschädigt. Bitte versuchen Sie es erneut.',
    fileTooLarge: 'Die Datei ist größer als {{maxMegabytes}} MB.',
    epochChanged:
      'Der Server wurde aus einer Sicherung wiederhergestellt. Ihre Daten werden erneut gesendet.',
    syncFailed:
      'Der Abgleich wurde nicht abgeschlossen. Ihre Arbeit bleibt auf diesem Gerät erhalten.',
  },
};
