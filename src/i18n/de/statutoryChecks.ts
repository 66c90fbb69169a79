import type { statutoryChecks as english } from '../en/statutoryChecks';

export const statutoryChecks: typeof english = {
  tooEarly:
    'Die letzte Schau war am {{lastDate}}. §\u00a014 Abs. 1 SchfHwG erlaubt die nächste erst nach drei Jahren, ab dem {{earliestDate}}.',
  shortNotice:
    'Die Feuerstättenschau ist mindestens fünf Werktage vorher anzukündigen (§\u00a03 Abs. 1 KÜO).',
  openCount_one: '{{count}} Anlage ist noch nicht besichtigt',
  openCount_other: '{{count}} Anlagen sind noch nicht besichtigt',
  deputyDetail: 'Bestellt nach §\u00a011b SchfHwG. Den Bescheid erlassen weiterhin Sie.',
  tasks: {
    survey: {
      begin: 'Schau beginnen',
      missing: 'Die Schau zählt, sobald für jede Feuerstätte das Ergebnis erfasst ist.',
      forbidden:
        'Die Feuerstättenschau darf nur der Meister oder die bestellte Vertretung durchführen.',
    },
    acceptance: {
      begin: 'Abnahme beginnen',
      missing: 'Die Abnahme zählt, sobald das Ergebnis erfasst ist.',
      forbidden: 'Die Bauabnahme darf nur der Meister durchführen.',
    },
  },
  history: {
    title: 'Schau und Abnahme',
    add: 'Neue Prüfung',
    empty: 'Noch ist keine Schau, Abnahme oder anlassbezogene Überprüfung erfasst.',
    decreeOutstanding: 'Bescheid steht aus',
  },
  editor: {
    allFine: 'Alles in Ordnung',
    restFine: 'Rest in Ordnung',
    continues: 'Dieser Besuch setzt die Schau vom {{date}} fort.',
    seenOn: 'Besichtigt am {{date}}',
    flatEntered: 'Wegen der Abgasanlage begangen',
    findings: 'Befund zu {{name}}',
    openInstallation: 'Anlage öffnen',
    oldAppliance: 'Altanlage ohne Nachweis',
    moistureHint: 'Zulässig sind weniger als {{limit}}\u00a0%.',
    notes: 'Hinweise für die Bescheinigung',
    addFireplace: 'Feuerstätte anlegen',
    noForms:
      'Haken Sie ab, was Sie abnehmen. Bis Sie in den Einstellungen das Formular Ihres Bundeslands hinterlegen, gilt ein allgemeiner Wortlaut.',
    minutes: 'Min.',
    minutesHint: 'Eine Gebühr fällt nur an, wenn Sie Mängel feststellen.',
    emptyTitle: 'Keine Anlagen',
    emptyMessage: 'Legen Sie zuerst die Feuerstätten dieser Liegenschaft an.',
    finish: 'Abschließen',
    partialMessage: 'Der nächste Besuch setzt diese Schau fort.',
    finishPartial: 'Für heute abschließen',
  },
  bans: {
    shutDown: {
      impose: 'Vorläufig stilllegen',
      lift: 'Doch nicht stilllegen',
      hint: 'Nur bei Gefahr im Verzug. Sie müssen die Behörde sofort unterrichten (§\u00a014 Abs. 2 SchfHwG).',
    },
    refused: {
      impose: 'Abnahme verweigern',
      lift: 'Doch abnehmen',
      hint: 'Der Grund wird als Mangel erfasst.',
    },
  },
  documents: {
    title: 'Unterlagen',
    addressedTo: 'Für {{name}}',
    noEmail: 'Es ist keine E-Mail-Adresse hinterlegt.',
    certificate: 'Bescheinigung',
    notIssued: 'Wird ausgestellt',
    decree: 'Bescheid',
    byMaster: 'Den erlässt der Meister.',
    editDecree: 'Bescheid ändern',
    heard: '{{name}} wurde angehört',
    heardDetail: 'Vor Ort, zu den Zeiträumen',
    invoice: 'Gebühren\u00adrechnung',
    editFees: 'Gebühren ändern',
    unmeasuredChimneys_one:
      'Bei einem Schornstein fehlt die Länge. Seine Meter werden nicht berechnet.',
    unmeasuredChimneys_other:
      'Bei {{count}} Schornsteinen fehlt die Länge. Ihre Meter werden nicht berechnet.',
    addFeeRow: 'Weitere Gebühr',
    continue: 'Fortsetzen',
    groundlessInvoice:
      'Rechnung {{number}} berechnet eine zurückgenommene Prüfung. Stornieren Sie sie.',
    issueAndEmail: 'Ausstellen und mailen',
    issueAndPrint: 'Ausstellen und drucken',
    email: 'Mailen',
    print: 'Drucken',
    notSent: 'Ausgestellt, aber noch nicht versandt',
    enterAddress: 'E-Mail-Adresse eingeben',
  },
  owner: {
    missing: 'Kein Eigentümer erfasst',
    missingMessage:
      'Unterlagen und Gebührenrechnung gehen an Eigentümer oder Verwaltung, nie an Mieter.',
    enter: 'Eigentümer angeben',
    question: 'Wem gehört das Haus?',
    other: 'Jemand anderem',
  },
  takeBack: {
    action: 'Zurücknehmen',
    title: 'Prüfung vom {{date}} zurücknehmen?',
    message:
      'Die Prüfung zählt dann nicht mehr, die Bescheinigung gilt als veraltet. Ein erlassener Bescheid bleibt in Kraft.',
    done: 'Zurückgenommen',
    doneMessage: 'Diese Prüfung zählt nicht mehr.',
  },
  forms: {
    title: 'Abnahme\u00adformulare',
    menuDetail: 'Wortlaut Ihres Bundeslands',
    add: 'Neues Formular',
    pricesHint: 'Als Gebühren gelten die Positionen Ihrer Preisliste mit der Tätigkeit „Abnahme“.',
    emptyTitle: 'Noch keine Formulare',
    emptyMessage: 'Hinterlegen Sie je Bauabschnitt den Wortlaut, den Ihr Bundesland vorschreibt.',
    text: 'Wortlaut',
    textHint: 'Steht über der Liste der Anlagen, außer Sie verweigern die Abnahme.',
    finalStageDetail: 'Danach ergeht ein Bescheid. Für den Rohbau ausschalten.',
    deleteTitle: 'Dieses Formular löschen?',
    deleteMessage: 'Bescheinigungen, die damit erstellt wurden, behalten ihren Wortlaut.',
  },
  certificate: {
    intros: {
      survey:
        'hiermit wird das Ergebnis der Feuerstättenschau an Ihren Anlagen bescheinigt (§\u00a014 SchfHwG, §\u00a03 Abs. 3 KÜO).',
      acceptance:
        'hiermit wird das Ergebnis der Abnahme der unten genannten Anlagen bescheinigt (§\u00a016 SchfHwG).',
      causeCheck:
        'hiermit wird das Ergebnis der anlassbezogenen Überprüfung der unten genannten Anlagen bescheinigt (§\u00a015 SchfHwG).',
    },
    doneOn: 'Durchgeführt am',
    results: {
      noDefects: 'Die geprüften Anlagen gaben keinen Anlass zu Beanstandungen.',
      defects: 'Bitte beachten Sie die unten genannten Feststellungen und Fristen.',
      refused:
        'Tauglichkeit und sichere Benutzbarkeit können nicht bescheinigt werden. Die unten gekennzeichneten Anlagen dürfen nicht in Betrieb genommen werden.',
      shutDown:
        'Wegen Gefahr im Verzug dürfen die unten gekennzeichneten Anlagen nicht betrieben werden. Die zuständige Behörde wird unterrichtet; sie bestätigt die Maßnahme oder hebt sie auf (§\u00a014 Abs. 2 SchfHwG).',
    },
    incomplete: 'Die Schau ist nicht abgeschlossen: Einige Anlagen sind noch nicht besichtigt.',
    defaultAcceptance:
      'Die Tauglichkeit und sichere Benutzbarkeit der unten genannten Anlagen wird nach dem Bauordnungsrecht des Landes bescheinigt.',
    installations: 'Anlagen',
    installation: 'Anlage',
    result: 'Ergebnis',
    notSeen: 'Noch nicht besichtigt',
    moisture: 'Holzfeuchte {{moisture}}\u00a0%',
    tooMoist:
      'Holz darf nur mit weniger als {{limit}}\u00a0% Feuchte verbrannt werden (§\u00a03 Abs. 3 der 1. BImSchV).',
    ground: 'Nachweis oder Ausnahme: {{ground}}',
    retrofitDue:
      'Altanlage ohne Emissionsnachweis. Sie war bis zum {{date}} nachzurüsten oder außer Betrieb zu nehmen (§§\u00a025, 26 der 1. BImSchV).',
    defects: 'Mängel',
    defect: 'Mangel',
    deadline: 'Zu beheben bis',
    atOnce: 'Sofort',
    fixedOn: 'Behoben am {{date}}',
    defectNotice: 'Die Mängel werden Ihnen hiermit mitgeteilt.',
    defectNotice_survey:
      'Die Mängel werden Ihnen hiermit nach §\u00a014 Abs. 3 SchfHwG mitgeteilt.',
    defectDuty:
      'Bitte weisen Sie fristgerecht nach, dass sie behoben sind. Andernfalls müssen sie der zuständigen Behörde angezeigt werden.',
    energyLaw: 'Prüfungen nach §\u00a097 GModG',
    requirement: 'Anforderung',
  },
  errors: {
    checkNotPermitted: 'Das darf nur der Meister.',
    nothingChecked: 'Haken Sie die Anlagen ab, die Sie geprüft haben.',
    earlyReasonMissing: 'Nennen Sie den Grund für eine Schau vor Ablauf von drei Jahren.',
    ownerMissing: 'Geben Sie zuerst den Eigentümer oder die Verwaltung an.',
    checkIsBilled: 'Stornieren Sie zuerst die Gebührenrechnung {{number}}.',
  },
};
