import type { audit as english } from '../en/audit';

export const audit: typeof english = {
  title: 'Selbstprüfung',
  subtitle: 'Was die Aufsicht heute fände',
  nothingFound: 'Nichts zu beanstanden',
  passed: 'In Ordnung',
  findingCount_one: '{{amount}} Befund',
  findingCount_other: '{{amount}} Befunde',
  dangerCount_one: '{{count}} Gefahr ist nicht gemeldet',
  dangerCount_other: '{{count}} Gefahren sind nicht gemeldet',
  checks: {
    unreportedDanger: {
      title: 'Gefahr nicht gemeldet',
      topic: 'Gefahren',
      rule: 'Eine unmittelbare Gefahr und eine vorläufige Stilllegung sind der Behörde unverzüglich zu melden (§\u00a05 Abs.\u00a02, §\u00a014 Abs.\u00a02 SchfHwG).',
    },
    missingProof: {
      title: 'Nachweis fehlt',
      topic: 'Nachweise',
      rule: 'Fehlt das Formblatt 14 Tage nach Ende des Zeitraums, ist das der Behörde unverzüglich zu melden (§\u00a025 Abs.\u00a01 SchfHwG).',
    },
    overdueDefect: {
      title: 'Mangel überfällig',
      topic: 'Mängel',
      rule: 'Wird die Behebung nicht fristgerecht nachgewiesen, ist der Mangel der Behörde anzuzeigen (§\u00a05 Abs.\u00a01 SchfHwG). Solange die Frist einer Erinnerung läuft, steht er nicht hier.',
    },
    energyLaw: {
      title: 'Energierecht offen',
      topic: 'Energierecht',
      rule: 'Der Eigentümer erhält einen schriftlichen Hinweis mit Frist. Nach ihrem Ablauf ist die Behörde zu unterrichten, bei fehlender Heizungsregelung sofort (§\u00a097 Abs.\u00a03, 4 GModG).',
    },
    unreportedCheck: {
      title: 'Anlassprüfung nicht gemeldet',
      topic: 'Anlassprüfungen',
      rule: 'Eine anlassbezogene Überprüfung ist der Behörde unverzüglich mit Gründen und Ergebnis anzuzeigen (§\u00a015 SchfHwG).',
    },
    lateSurvey: {
      title: 'Schau überfällig',
      topic: 'Feuerstättenschau',
      rule: 'Die Feuerstättenschau soll spätestens fünf Jahre nach der letzten stattfinden (§\u00a014 Abs.\u00a01 SchfHwG).',
    },
    missingDecree: {
      title: 'Bescheid fehlt',
      topic: 'Bescheide',
      rule: 'Jede betriebene Feuerstätte braucht einen Bescheid. Nach Schau und Abnahme ergeht er unverzüglich (§\u00a014a SchfHwG).',
    },
    missingOwner: {
      title: 'Eigentümer fehlt',
      topic: 'Eigentümer',
      rule: 'Das Kehrbuch nennt Eigentümer oder Verwaltung jeder Liegenschaft, sonst die Eigentümer aller Wohnungen (§\u00a019 Abs.\u00a01 Nr.\u00a01 SchfHwG).',
    },
    oldAppliance: {
      title: 'Altanlage ohne Nachweis',
      topic: 'Altanlagen',
      rule: 'Eine Anlage für feste Brennstoffe von vor dem 22. März 2010 braucht eine Grundlage für den Weiterbetrieb (§§\u00a025, 26 der 1.\u00a0BImSchV). Anlagen ohne Datum stehen am Ende.',
    },
    expiredAnalyzer: {
      title: 'Messgerät ungeprüft',
      topic: 'Messgeräte',
      rule: 'Messgeräte sind halbjährlich zu überprüfen (§\u00a01 Abs.\u00a02 KÜO, §\u00a013 Abs.\u00a03 der 1.\u00a0BImSchV).',
    },
  },
  gaps: {
    lastSurvey: 'Letzte Schau am {{date}}',
    noSurvey: 'Für eine Feuerstätte ist keine Schau erfasst',
    plannedFor: 'Termin am {{date}}',
    planSurvey: 'Schau planen',
    decreeOutstanding: 'Steht seit der Prüfung am {{date}} aus',
    noDecree: 'Eine Feuerstätte steht in keinem Bescheid',
    issueDecree: 'Bescheid erlassen',
    enterDecree: 'Früheren erfassen',
    operator: 'Betreiber: {{name}}',
    noOwner: 'Weder Eigentümer noch Verwaltung hinterlegt',
    operatorIsOwner: 'Betreiber ist Eigentümer',
    madeOwner: '{{name}} ist als Eigentümer eingetragen',
    addOwner: 'Eigentümer anlegen',
    ageUnknown: 'Alter unbekannt',
    enterDate: 'Datum vom Typenschild eintragen',
  },
  quarterly: {
    record: 'Quartalsprüfung eintragen',
    recorded: 'Quartalsprüfung eingetragen',
    due: 'Quartalsprüfung fällig',
    dueSince: 'Quartalsprüfung fällig seit {{date}}',
    dueBy: 'Nächste Prüfung bis {{date}}',
    hint: 'Das Kehrbuch ist mindestens vierteljährlich zu prüfen (§\u00a019 Abs.\u00a02 SchfHwG). Der Eintrag hält die Zahlen des Tages fest und lässt sich nicht ändern.',
  },
};
