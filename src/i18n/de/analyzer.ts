import type { analyzer as english } from '../en/analyzer';

export const analyzer: typeof english = {
  settings: {
    title: 'Abgasmessgerät',
    model: 'Gerätemodell',
    none: 'Keines',
    pairedDevice: 'Gekoppeltes Gerät',
    notPaired: 'Nicht gekoppelt',
    qrInterface: 'QR-Schnittstelle',
    qrInterfaceHint: 'Messwerte vom Display oder Ausdruck des Messgeräts scannen',
  },
  register: {
    title: 'Messgeräte',
    menuDetail: 'Identifikations\u00adnummern und Prüfungen',
    subtitle: 'Halbjährlich zu prüfen',
    add: 'Messgerät anlegen',
    edit: 'Messgerät',
    emptyTitle: 'Noch keine Messgeräte',
    emptyMessage:
      'Bescheinigungen tragen die Nummer des verwendeten Messgeräts. Der Meister trägt die Geräte hier ein.',
    identification: 'Identifikationsnummer',
    identificationHint: 'Wie auf der Plakette der Prüfstelle.',
    checkDue: 'Prüfung fällig bis {{date}}',
    valid: 'Geprüft',
    due: 'Prüfung fällig',
    deleteTitle: 'Dieses Messgerät entfernen?',
    deleteMessage: 'Bisherige Messungen behalten die Nummer des Geräts.',
    missing:
      '{{label}}: Es ist keines eingetragen, daher fehlt seine Nummer auf der Bescheinigung.',
    expired: 'Die halbjährliche Prüfung von {{label}} war bis zum {{date}} fällig.',
    kinds: { flueGas: 'Abgasmessgerät', dust: 'Staubmessgerät', moisture: 'Feuchtemessgerät' },
  },
  pairing: {
    title: 'Messgerät koppeln',
    hint: 'Schalten Sie das testo 300 ein und aktivieren Sie seine Bluetooth-Schnittstelle.',
    searching: 'Suche läuft …',
    noneFound:
      'Kein testo 300 gefunden. Gehen Sie näher heran und prüfen Sie, ob Bluetooth am Messgerät an ist.',
    searchAgain: 'Erneut suchen',
    forget: '{{name}} entkoppeln',
  },
  import: {
    start: 'Vom Messgerät übernehmen',
    chooseModel: 'Welches Messgerät nutzen Sie?',
    fromFile: 'Datei importieren',
    reading: '{{name}} wird ausgelesen …',
    waitingForApp: 'Warten auf {{name}} …',
    failed: 'Keine Werte übernommen',
    enterManually: 'Von Hand eingeben',
    chooseReading: 'Messung wählen',
    unnamedReading: 'Messung',
    measuredAgo: 'gemessen {{age}}',
    stale: 'Diese Messung ist nicht aktuell. Prüfen Sie, ob sie zu dieser Feuerstätte gehört.',
    overrange: 'Über dem Messbereich: {{names}}. Der tatsächliche Wert kann gefährlich hoch sein.',
  },
  qr: {
    scan: 'QR-Code scannen',
    hint: 'Füllen Sie den Rahmen mit dem Code. Wird er nicht erkannt, fotografieren Sie ihn.',
    takePicture: 'Fotografieren',
    decoding: 'Code wird gelesen …',
    shareText: 'Code als Text teilen',
  },
  errors: {
    analyzerNotPaired: 'Es ist noch kein Messgerät gekoppelt.',
    bluetoothOff: 'Bluetooth ist aus. Schalten Sie es ein und versuchen Sie es erneut.',
    bluetoothDenied: 'Kehrtag darf Bluetooth nicht nutzen. Erlauben Sie es in den Einstellungen.',
    bluetoothUnsupported: 'Dieses Gerät unterstützt kein Bluetooth Low Energy.',
    bluetoothScanFailed: 'Die Suche ist fehlgeschlagen. Sind Bluetooth und Standort eingeschaltet?',
    analyzerUnreachable:
      'Das Messgerät ist nicht erreichbar. Ist es eingeschaltet und in der Nähe?',
    analyzerLinkLost: 'Die Verbindung zum Messgerät ist abgebrochen. Gehen Sie näher heran.',
    analyzerTimeout: 'Das Messgerät hat nicht innerhalb von 20 Sekunden geantwortet.',
    analyzerAppMissing:
      'Die testo-App für dieses Messgerät ist auf diesem Gerät nicht installiert.',
    analyzerNotConnected: 'Das Messgerät ist nicht mit der testo-App verbunden.',
    analyzerNoReading: 'Das Messgerät enthält keine Abgasmessung. Messen Sie zuerst.',
    analyzerReportedError: 'Das Messgerät hat statt einer Messung einen Fehler gemeldet.',
    analyzerDataDamaged: 'Die Daten des Messgeräts sind unvollständig oder beschädigt.',
    analyzerDataTooLarge:
      'Das sind zu viele Daten für eine Messung (höchstens 1 MB und 200 Messungen).',
    analyzerUnknownFormat: 'Das ist keine Messung in einem Format, das Kehrtag kennt.',
    analyzerAmbiguousTemperature:
      '„AT“ kann die Abgas- oder die Lufttemperatur sein. Der Code braucht daneben entweder „VT“ oder „FT“.',
    analyzerAmbiguousNumber:
      'Bei „{{label}}={{value}}“ ist unklar, ob das Trennzeichen Tausender oder Dezimalstellen trennt.',
    analyzerInvalidValue: '„{{label}}={{value}}“ ist keine Zahl mit passender Einheit.',
    analyzerConflictingValues: 'Der Code enthält zwei verschiedene Werte für „{{label}}“.',
    analyzerFileUnreadable: 'Die Datei lässt sich nicht lesen.',
    qrCodeNotFound:
      'Kein QR-Code lesbar. Halten Sie die Kamera gerade und vermeiden Sie Spiegelungen.',
    qrCameraDenied:
      'Zum Scannen braucht Kehrtag die Kamera. Erlauben Sie das in den Einstellungen.',
    qrCameraFailed: 'Die Kamera ist gerade nicht verfügbar.',
  },
};
