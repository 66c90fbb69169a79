import type { importTexts as english } from '../en/import';

export const importTexts: typeof english = {
  title: 'Import',
  subtitle: 'Kunden und Feuerstätten',
  chooseFile: 'Datei wählen',
  chooseCorrectedFile: 'Korrigierte Datei wählen',
  chooseOtherFile: 'Andere Datei wählen',
  startImport: 'Jetzt importieren',
  readyToImport: 'Bereit zum Import',
  fileFailed: 'Die Datei ließ sich nicht lesen',
  plannedCounts: 'In dieser Liste',
  firstProperties: 'Die ersten Liegenschaften',
  customerNo: 'Nr.\u00a0{{customerNo}}',
  offline: { title: 'Sie sind offline', message: 'Der Import braucht eine Verbindung zum Server.' },
  runFailed: {
    title: 'Der Import wurde abgebrochen',
    message: 'Es wurde nichts geändert. Bitte versuchen Sie es erneut.',
  },
  introduction: {
    title: 'So geht es',
    limits: 'Bis zu {{rows}} Zeilen und {{megabytes}}\u00a0MB je Datei.',
    export: {
      label: 'Kundenliste exportieren',
      detail: 'Als CSV- oder Excel-Datei (xlsx), mit einer Zeile je Liegenschaft oder Feuerstätte.',
    },
    review: {
      label: 'Vorschau prüfen',
      detail: 'Kehrtag erkennt die üblichen Spalten. Gespeichert wird erst, wenn Sie bestätigen.',
    },
    repeat: {
      label: 'Jederzeit erneut importieren',
      detail: 'Bekannte Kunden werden an Nummer und Anschrift erkannt. Gelöscht wird nichts.',
    },
  },
  views: { label: 'Ansicht', preview: 'Vorschau', columns: 'Spalten' },
  columns: {
    title: 'Was in den Spalten steht',
    group: 'Gehört zu',
    skip: 'Nicht importieren',
    usedBy: 'Kommt derzeit aus „{{heading}}“',
    houseNoSuffix: 'Zusatz zur Hausnummer',
    sweepsPerYear: 'Kehrungen pro Jahr',
    length_m: 'Schornsteinlänge',
    chimneyNo: 'Schornstein-Nr.',
    decreeIssuedOn: 'Datum des Bescheids',
    fluePeriods: 'Zeiträume der Kehrung oder Überprüfung',
    sweepPeriods: 'Zeiträume der Kehrung',
    inspectionPeriods: 'Zeitraum der Überprüfung',
    measurementPeriods: 'Zeitraum der Messung',
    ignored_one: '1 Spalte wird nicht importiert',
    ignored_other: '{{count}} Spalten werden nicht importiert',
  },
  entities: {
    property: 'Liegenschaften',
    contact: 'Kontakte',
    installation: 'Feuerstätten',
    decree: 'Bescheide',
  },
  outcomes: {
    created: '{{number}} neu',
    updated: '{{number}} geändert',
    unchanged: '{{number}} unverändert',
    skipped: '{{number}} ausgelassen',
    none: 'Keine',
  },
  progress: {
    title: 'Import läuft',
    count: 'Liegenschaften: {{written}} von {{total}}',
    hint: 'Sie können diese Ansicht verlassen. Die Liste wird ganz oder gar nicht gespeichert.',
    offline: 'Der Server arbeitet weiter. Den Fortschritt sehen Sie, sobald Sie online sind.',
  },
  result: {
    title: 'Import abgeschlossen',
    assignNext:
      'Die neuen Liegenschaften sind Ihnen zugewiesen. In den Einstellungen verteilen Sie Straßen an Ihr Team.',
    syncNext: 'Änderungen erreichen Ihr Team mit dem nächsten Abgleich.',
    counts: 'Ergebnis',
  },
  row: 'Zeile {{row}}',
  problemsTitle: 'Probleme',
  problemCount_one: '1 Problem',
  problemCount_other: '{{count}} Probleme',
  more_one: 'Und 1 weiteres.',
  more_other: 'Und {{count}} weitere.',
  problemAdvice:
    'Es wurde nichts importiert. Korrigieren Sie diese Zeilen in Ihrer Datei oder lassen Sie unter „Spalten“ eine Spalte weg.',
  problems: {
    missingStreetColumn: 'Wählen Sie die Spalte mit der Straße der Liegenschaft.',
    missingStreet: 'Die Straße fehlt. Ergänzen Sie sie oder löschen Sie die Zeile.',
    extraCells:
      'Die Zeile hat mehr Zellen als die Kopfzeile. Vielleicht enthält ein Wert das Trennzeichen.',
    tooManyPropertyRows: 'Eine Liegenschaft hat mehr als {{limit}} Zeilen. Teilen Sie sie auf.',
    conflictingValue:
      '„{{value}}“ widerspricht „{{earlierValue}}“ in einer früheren Zeile dieser Liegenschaft.',
    textTooLong: '„{{value}}“ ist zu lang. Kürzen Sie den Text.',
    damagedText:
      '„{{value}}“ enthält beschädigte Zeichen. Exportieren Sie die Liste als xlsx oder UTF-8-CSV.',
    convertedBySpreadsheet:
      'Das Tabellenprogramm hat daraus „{{value}}“ gemacht. Formatieren Sie die Spalte als Text und geben Sie den Wert neu ein.',
    unknownRole:
      '„{{value}}“ ist keine bekannte Rolle. Schreiben Sie Eigentümer, Betreiber, Mieter oder Hausverwaltung.',
    ambiguousNumber:
      '„{{value}}“ ist mehrdeutig. Schreiben Sie die Zahl ohne Tausenderpunkt und mit höchstens zwei Nachkommastellen.',
    ambiguousDate:
      'In „{{value}}“ sind Tag und Monat nicht eindeutig. Verwenden Sie die Form 31.12.2020.',
  },
  showMore: 'Weitere anzeigen',
  changes: {
    title: 'Änderungen am Bestand ({{number}})',
    field: '{{label}}: von „{{before}}“ auf „{{after}}“',
    newField: '{{label}}: bisher leer, jetzt „{{after}}“',
    created: 'Kommt hinzu. Bisherige Einträge bleiben.',
    newInvoiceRecipient: 'Kommt hinzu und erhält künftig die Rechnungen.',
    furtherProperty:
      'Kommt als weitere Liegenschaft dieses Kunden hinzu. {{address}} bleibt unverändert.',
    skipped: 'Wurde in der App gelöscht und wird nicht erneut angelegt.',
  },
  remarksTitle: 'Bitte prüfen ({{number}})',
  remarkAdvice:
    'Diese Zellen werden nicht wörtlich übernommen. Der Originaltext bleibt in den Notizen der Liegenschaft oder Feuerstätte erhalten.',
  remarks: {
    unclearAddress: '„{{value}}“ wird als „{{result}}“ übernommen.',
    businessAddress: 'Die Zeile hat keine Privatanschrift. „{{value}}“ wird übernommen.',
    invalidPostcode: '„{{value}}“ ist keine Postleitzahl.',
    missingName: '„{{value}}“ gehört zu einem Kontakt ohne Namen.',
    secondValue: '„{{value}}“ weicht von einer früheren Zeile ab. Übernommen wird „{{result}}“.',
    roundedNumber: 'Das Tabellenprogramm hat die Nummer auf „{{value}}“ gerundet.',
    severalEmails: 'Aus „{{value}}“ wird {{result}} übernommen.',
    invalidEmail: '„{{value}}“ ist keine E-Mail-Adresse.',
    severalFuels: 'Aus „{{value}}“ wird der erste Brennstoff übernommen.',
    unknownFuel: '„{{value}}“ lässt sich keinem Brennstoff zuordnen.',
    approximateValue: '„{{value}}“ wird als {{result}} übernommen.',
    invalidOutput: '„{{value}}“ ist keine Leistung in kW.',
    invalidLength: '„{{value}}“ ist keine Länge in Metern.',
    invalidSweepCount:
      '„{{value}}“ passt nicht: Möglich sind 1, 2, 3, 4, 6 oder 12 Kehrungen pro Jahr.',
    approximateDate: '„{{value}}“ wird als {{result}} übernommen.',
    invalidDate: '„{{value}}“ ist kein Datum.',
    invalidPeriods: '„{{value}}“ nennt keine Zeiträume wie 01.03.–30.04.',
    periodsInWeeks:
      'Die Wochen „{{value}}“ werden als feste Tage gelesen. Diese können um drei Tage abweichen.',
    incompleteDecree:
      '„{{value}}“ wird nicht übernommen: Ein Bescheid braucht Datum und Zeiträume.',
    futureDate: '„{{value}}“ liegt in der Zukunft.',
  },
  errors: {
    importEmptyList: 'Die Datei enthält keine Zeilen mit Daten.',
    importFileTooComplex:
      'Die Datei ist zu umfangreich. Speichern Sie die Liste als CSV oder teilen Sie sie auf.',
    importFileTooLarge: 'Die Datei ist größer als {{limit}} MB. Teilen Sie die Liste auf.',
    importHasProblems: 'Die Liste enthält Probleme. Wählen Sie die Datei erneut, um sie zu sehen.',
    importRunning: 'Ein anderer Import läuft noch. Versuchen Sie es danach erneut.',
    importServerBusy:
      'Der Server importiert gerade andere Listen. Versuchen Sie es in einer Minute erneut.',
    importSeveralSheets:
      'Mehrere Blätter enthalten eine Liste ({{sheetNames}}). Speichern Sie jedes als eigene Datei.',
    importTooManyColumns: 'Die Liste hat mehr als {{limit}} Spalten. Löschen Sie die unnötigen.',
    importTooManyRows: 'Die Liste hat mehr als {{limit}} Zeilen. Teilen Sie sie auf.',
    importUnbalancedQuote:
      'In Zeile {{row}} steht ein einzelnes Anführungszeichen. Ergänzen oder entfernen Sie es.',
    importUnreadableFile: 'Speichern Sie die Liste als CSV- oder Excel-Datei (xlsx) ohne Passwort.',
    importWorkbookTooLarge:
      'Die Arbeitsmappe ist entpackt größer als {{limit}} MB. Speichern Sie die Liste als CSV.',
  },
};
