import type { enforcement as english } from '../en/enforcement';

export const enforcement: typeof english = {
  finding: 'Feststellung',
  steps: 'Schriftverkehr',
  noSteps: 'Noch nichts versandt',
  openLetter: 'Schreiben öffnen',
  actions: {
    notified: 'Eigentümer anschreiben',
    reminded: 'Eigentümer erinnern',
    reported: 'Der Behörde melden',
  },
  due: { notified: 'Nicht mitgeteilt', reminded: 'Frist abgelaufen', reported: 'Zu melden' },
  deadlineRuns: 'Frist läuft',
  withAuthority: 'Bei der Behörde',
  progress: {
    notified: 'Mitgeteilt am {{date}}',
    reminded: 'Erinnert am {{date}}',
    reported: 'Der Behörde gemeldet am {{date}}',
  },
  deadlineUntil: 'Frist\u00a0{{date}}',
  letterDeadline: 'Frist im Schreiben',
  nextDeadline: 'Frist im nächsten Schreiben an den Eigentümer',
  settledTitle: 'Nichts mehr zu tun',
  settledMessage: 'Dieser Vorgang ist erledigt. Die Schreiben bleiben in der Hausakte.',
  sources: {
    defect: 'Mangel bearbeiten',
    missingProof: 'Formblatt erfassen',
    energyLaw: 'Ergebnis ändern',
    oldAppliance: 'Anlage bearbeiten',
    shutdown: 'Prüfung öffnen',
    causeCheck: 'Prüfung öffnen',
  },
  outsideLetter: { action: 'Nachtragen', title: 'Anderes Schreiben nachtragen' },
  delivery: {
    record: 'Versand eintragen',
    unsent: 'Per Post oder persönlich.',
    date: 'Versandt oder übergeben am',
    afterDeadline: 'Dieses Datum liegt nach der Frist des Schreibens.',
    tooEarly: 'Bitte frühestens den {{date}} eingeben.',
    channels: {
      post: 'Per Post versandt am {{date}}',
      inPerson: 'Übergeben am {{date}}',
      email: 'Per E-Mail versandt am {{date}}',
    },
  },
  takeBack: {
    action: 'Zurücknehmen',
    title: 'Diesen Eintrag zurücknehmen?',
    message:
      'Das Schreiben gilt dann als nicht versandt. Der ursprüngliche Eintrag bleibt gespeichert.',
  },
  facts: {
    installation: 'Anlage',
    foundOn: 'Festgestellt am',
    deadline: 'Frist',
    requirement: 'Anforderung',
    missingProof: '{{tasks}}: fällig bis {{date}}',
    outsideFirm: 'Vermerkter Betrieb',
    proofDeadline: 'Nachweis fällig bis',
    energyLaw: '{{item}} ({{paragraph}})',
    oldAppliance: 'Kein Nachweis für den Betrieb nach dem {{date}}',
    oldApplianceRules: {
      roomHeater:
        'Nachweis der Grenzwerte, Staubabscheider oder Außerbetriebnahme (§ 26 der 1. BImSchV)',
      boiler:
        'Nachweis der Grenzwerte der Stufe 1 oder Außerbetriebnahme (§ 25 Abs. 1 der 1. BImSchV)',
    },
    checkedOn: 'Geprüft am',
    inspector: 'Geprüft von',
    result: 'Ergebnis',
    results: {
      noDefects: 'Keine Mängel',
      defects: 'Mängel festgestellt',
      refused: 'Abnahme verweigert',
      shutDown: 'Vorläufig stillgelegt',
    },
    defects: 'Mängel',
    notes: 'Bemerkungen',
  },
  letters: {
    intros: {
      notified:
        'die Prüfung in Ihrer Liegenschaft hat ergeben, dass die folgenden Anforderungen nicht erfüllt sind.',
      reminded:
        'wir erinnern Sie an die folgenden Punkte, zu denen uns noch kein Nachweis vorliegt.',
    },
    deadline: 'Frist: {{date}}',
    demands: {
      defect:
        'Bitte lassen Sie jeden Mangel bis dahin beheben und weisen Sie uns die Behebung nach (§ 5 Abs. 1 SchfHwG).',
      missingProof:
        'Bitte senden Sie uns bis dahin das Formblatt und die Bescheinigungen (§ 4 SchfHwG). Wurden die Arbeiten noch nicht ausgeführt, veranlassen Sie sie bitte unverzüglich.',
      energyLaw:
        'Bitte erfüllen Sie jede Anforderung bis dahin (§ 97 Abs. 3 GModG). Als Nachweis genügt eine Unternehmererklärung.',
      oldAppliance:
        'Bitte legen Sie uns bis dahin den Nachweis vor oder teilen Sie uns die Nachrüstung oder Stilllegung mit. Die Frist ist keine Erlaubnis zum Weiterbetrieb.',
    },
    consequence: 'Verstreicht die Frist ohne Nachweis, unterrichten wir die zuständige Behörde.',
    immediateConsequence:
      'Unsere Pflicht, die zuständige Behörde zu unterrichten, besteht unabhängig von dieser Frist.',
    reportIntro: 'zur oben genannten Liegenschaft melde ich Folgendes.',
    occasions: {
      danger:
        'Durch einen Mangel drohen unmittelbare Gefahren für die Betriebs- und Brandsicherheit oder schädliche Umwelteinwirkungen (§ 5 Abs. 2 SchfHwG).',
      defect:
        'Die Behebung der unten genannten Mängel wurde mir nicht nachgewiesen (§ 5 Abs. 1 SchfHwG).',
      missingProof:
        'Im Feuerstättenbescheid festgesetzte Arbeiten wurden weder durch das Formblatt noch auf andere Weise fristgerecht nachgewiesen (§ 25 Abs. 1 SchfHwG).',
      energyLaw:
        'Die Erfüllung der unten genannten energierechtlichen Anforderungen wurde mir nicht nachgewiesen (§ 97 Abs. 3 GModG).',
      controls: 'Die Regelung der Zentralheizung wurde nicht nachgerüstet (§ 97 Abs. 4 GModG).',
      oldAppliance:
        'Für eine Altanlage für feste Brennstoffe fehlt der Nachweis, dass sie weiterbetrieben werden darf (§§ 25, 26 der 1. BImSchV).',
      shutdown:
        'Wegen Gefahr im Verzug wurde eine Anlage vorläufig stillgelegt (§ 14 Abs. 2 SchfHwG). Bitte bestätigen Sie die Maßnahme oder heben Sie sie auf.',
      causeCheck:
        'Es wurde eine anlassbezogene Überprüfung durchgeführt; Grund und Ergebnis stehen unten (§ 15 SchfHwG).',
    },
    reportRequest: 'Bitte veranlassen Sie die erforderlichen Maßnahmen.',
    owner: 'Eigentümer/Verwaltung',
    ownerUnknown: 'Nicht hinterlegt',
    occupant: 'Kontakt vor Ort',
    summaries: {
      defect: 'Beschreibung',
      missingProof: 'Arbeiten',
      energyLaw: 'Nicht erfüllt',
      oldAppliance: 'Feststellung',
      shutdown: 'Grund',
      causeCheck: 'Anlass',
    },
    decree: 'Feuerstättenbescheid',
    decreeReference: '{{date}}, Objektnummer {{objectNo}}, Nr. {{rows}}',
    stepOn: '{{stage}} am',
    stepWithDeadline: '{{date}}, mit Frist bis {{deadline}}',
  },
  errors: { deadlineNotInFuture: 'Die Frist muss in der Zukunft liegen.' },
  authority: {
    title: 'Zuständige Behörde',
    hint: 'An diese Anschrift gehen Meldungen über Gefahren, Mängel und fehlende Nachweise.',
    enter: 'Behörde eintragen',
    missing: 'Die zuständige Behörde ist nicht hinterlegt.',
    missingForEmployee:
      'Die zuständige Behörde ist nicht hinterlegt. Verständigen Sie sofort den Meister.',
    noEmail: 'Die E-Mail-Adresse der Behörde ist nicht hinterlegt.',
  },
};
