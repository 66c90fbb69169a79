import type { CertificatePattern } from '../../../src/domain/certificates/pattern';

// The labels that KÜO Anlage 2 prescribes, in its order. A nested list is a table, whose cells a
// PDF may hold by column.
export type PatternLabels = (string | string[])[];

const KUEO =
  'Verordnung über die Kehrung und Überprüfung von Anlagen (Kehr- und Überprüfungsordnung – KÜO) vom 16. Juni 2009 (BGBl. I S. 1292)';
const STATE_RULES = 'nach Rechtsverordnungen nach § 1 Absatz 1 Satz 3 SchfHwG';
const BIMSCHV =
  'Ersten Verordnung zur Durchführung des Bundes-Immissionsschutzgesetzes (Verordnung über kleine und mittlere Feuerungsanlagen – 1. BImSchV vom 26. Januar 2010, BGBl. I S. 38)';

const listHeadLabels = (...legalBases: string[]) => [
  'Anschrift des Schornsteinfegerbetriebes',
  'Datum der Arbeitsausführung:',
  ...legalBases,
  'Ausfertigung für',
  'Name und Anschrift des Eigentümers/Verwalters',
  'Betreiber/Aufstellungsort der Anlage:',
  'Gebäudeteil:',
  'Bescheinigung',
];

const listClosingLabels = (repetition: string) => [
  'Datum',
  'Unterschrift des Schornsteinfegers',
  `Falls Mängel festgestellt worden sind, die innerhalb einer Frist zu beseitigen sind, oder das Messergebnis nicht der Verordnung entspricht, geben Sie bitte Nachricht, sobald die Mängel beseitigt sind bzw. die ${repetition} erfolgen kann.`,
];

const listInspectionLabels = (...ownLabels: string[]): PatternLabels => [
  'Überprüfungsergebnis gemäß KÜO (✓ = in Ordnung, X = mangelhaft, – = nicht zutreffend):',
  [
    'Verbrennungsluft/Lüftung',
    '– äußerer Zustand',
    'Abgasabzug:',
    'Verbindungsstück',
    'Abgasleitung',
    'O2-Gehalt im Abgas',
    'unverdünnter CO-Gehalt',
    'O2-Differenz im Ringspalt',
    'Lufttemperatur im Ringspalt',
    'Druckdifferenz im Ringspalt',
    ...ownLabels,
  ],
  'Folgende Mängel wurden festgestellt:',
  'Es wurden keine Mängel festgestellt.',
  'Die Mängel stellen z. Zt. noch keine unmittelbare Gefahr dar, eine Überprüfung durch einen Fachbetrieb wird empfohlen.',
  'Die Mängel sind aus Sicherheitsgründen bis zum',
  'zu beseitigen.',
  'Aufgrund der festgestellten Mängel ist eine zusätzliche Überprüfung der Feuerungsanlage erforderlich.',
];

const listOilAndGasLabels = (fuel: string, checks: string[], limits: string[]): PatternLabels => [
  ...listHeadLabels(
    'Überprüfung nach § 1 KÜO',
    'Wiederholungsmessung nach § 1 Absatz 2 KÜO',
    'Erstmessung nach § 14 Absatz 2 1. BImSchV',
    'Wiederkehrende Messung nach § 15 Absatz 3 1. BImSchV',
    'Wiederholungsmessung nach § 14 Absatz 5 1. BImSchV',
    'Wiederholungsmessung nach § 15 Absatz 5 1. BImSchV',
  ),
  `über das Ergebnis der Überprüfung und Messung an einer Feuerstätte für ${fuel} Brennstoffe gemäß der ${KUEO}, ${STATE_RULES} oder der ${BIMSCHV}`,
  'Wärmeaustauscher: Hersteller, Typ, Herstell-Nr., Errichtung',
  'Leistungsbereich/Leistung bei der Messung',
  'Nennleistung',
  'Brenner: Hersteller, Typ, Herstell-Nr., Errichtung',
  'Brennerart',
  'Leistungsbereich/Leistung bei der Messung',
  'Brennstoff',
  'Feuerstättenart',
  'Art der Anlage',
  'Herstellerbescheinigung nach § 6 1. BImSchV',
  ...listInspectionLabels(
    'Feuerstätte:',
    '– Befestigung/Abstände',
    'Brenner/Heizgasweg',
    '– in Brennerhöhe',
    '– an anderer Stelle',
    ...checks,
  ),
  ...limits,
  'Wärmeträgertemperatur',
  'Verbrennungslufttemperatur',
  'Abgastemperatur',
  'Sauerstoffgehalt im Abgas',
  'Druckdifferenz',
  'Abgasverlust',
  'Das Messergebnis entspricht der Verordnung.',
  'Messunsicherheit',
  'Das Messergebnis entspricht nicht der Verordnung, weil',
  'Der Betreiber ist verpflichtet, die notwendigen Verbesserungsmaßnahmen an der Anlage zu treffen.',
  'Die Messung ist bis zum',
  'zu wiederholen.',
  'Bemerkungen:',
  'Messgeräte-Identifikationsnummer(n)',
  ...listClosingLabels('Wiederholungsmessung'),
];

const listSolidFuelHeadLabels = (work: string, ...legalBases: string[]) => [
  ...listHeadLabels(
    'Überprüfung nach § 14 Absatz 1 1. BImSchV',
    ...legalBases,
    'Wiederholungsüberprüfung nach § 14 Absatz 5 1. BImSchV',
    'Beratung nach § 4 Absatz 8 1. BImSchV',
  ),
  `über das Ergebnis der ${work} für eine Feuerungsanlage für feste Brennstoffe gemäß der ${BIMSCHV}`,
  'Feuerstätte: Hersteller, Typ, Herstell-Nr.',
];
const CONDITION = 'Ordnungsgemäßer technischer Zustand der Feuerungsanlage (§ 4 Absatz 1):';
const OPENING_DISTANCE =
  'Abstand zu Lüftungsöffnungen, Fenstern und Türen ausreichend (§ 19 Absatz 1 Satz 5, Absatz 2 Satz 1 Nummer 2):';
const SOLID_FUEL_RESULT = [
  'Das Ergebnis entspricht der Verordnung.',
  'Das Ergebnis entspricht nicht der Verordnung, weil',
  'Die Mängel sind zu beseitigen. Danach ist bis zum',
  'eine Wiederholungsüberprüfung erforderlich. Geben Sie bitte Nachricht, sobald diese erfolgen kann (§ 14 Absatz 5).',
  'Beratung wurde in folgenden Punkten durchgeführt (§ 4 Absatz 8, für handbeschickte Feuerungsanlagen):',
  'Sachgerechte Bedienung der Feuerungsanlage',
  'Ordnungsgemäße Lagerung des Brennstoffes',
  'Besonderheiten beim Umgang mit festen Brennstoffen',
  'Feuchtegehalt im Brennstoff wurde gemessen (§ 3 Absatz 3):',
  'Mittelwert:',
  'Sofern der Feuchtegehalt 25 % oder mehr beträgt, ist der Brennstoff vor der Verwendung nachzutrocknen.',
];

export const PATTERN_LABELS: Record<CertificatePattern, PatternLabels> = {
  gas: listOilAndGasLabels(
    'gasförmige',
    ['Flammenbild', '– an der Strömungssicherung', 'Abgasklappe'],
    ['Messergebnis gemäß 1. BImSchV:', 'Grenzwert für Abgasverlust'],
  ),
  liquidFuel: listOilAndGasLabels(
    'flüssige',
    [],
    [
      'Grenzwerte:',
      'Rußzahl',
      'CO-Gehalt 1 300',
      'Messergebnis gemäß 1. BImSchV:',
      'Ölderivate Keine',
      'Abgasverlust',
      'Rußzahl-Einzelwerte',
      'Rußzahl-Mittelwert',
      'Ölderivate',
      'CO-Gehalt',
    ],
  ),
  solidFuelBoiler: [
    ...listSolidFuelHeadLabels(
      'Überprüfung, Messung und Beratung',
      'Messung und Überprüfung nach § 14 Absatz 2 1. BImSchV',
      'Messung und Überprüfung nach § 15 Absatz 1 bzw. § 25 Absatz 4 1. BImSchV',
    ),
    'Baujahr',
    'Datum/Jahr der Errichtung',
    'Leistungsbereich/Nennwärmeleistung kW',
    'Feuerstättenbauart',
    'Beschickungsart',
    'Art der Anlage',
    'Teillastmessung',
    'Eingesetzte Brennstoffe nach § 3 Absatz 1 (Nr.)',
    'Wärmespeicher vorhanden',
    'Wärmespeichervolumen',
    'Liter',
    CONDITION,
    'Vorhandenes Wärmespeichervolumen ausreichend (§ 5 Absatz 4):',
    'ausreichende Höhe und Firstnähe der Schornsteinmündung (§ 19 Absatz 1 Satz 1 bis 4, Absatz 2 Satz 1 Nummer 1):',
    OPENING_DISTANCE,
    'Feuerungsanlage nach Herstellerangaben für verwendete Brennstoffe (§ 4 Absatz 1) bzw. § 5 Absatz 2 und 3 geeignet:',
    'Messergebnis (Werte im Abgas):',
    [
      'Kohlenmonoxidgehalt',
      'Staubgehalt',
      'Wärmeträgertemperatur',
      'Sauerstoffgehalt',
      'Grenzwert (§ 5 Absatz 1 bzw. § 25 Absatz 2)',
      'Messunsicherheit (Anlage 2 Nummer 2.3)',
      'Abgastemperatur',
      'Druckdifferenz',
      'Messwert bezogen auf 13 % Sauerstoff (Anlage 2 Nummer 2.2)',
      'Messwert abzüglich Messunsicherheit (Anlage 2 Nummer 2.3)',
    ],
    ...SOLID_FUEL_RESULT,
    'Messgeräte-Identifikationsnummer(n)',
    'Bemerkungen:',
    ...listClosingLabels('Wiederholungsüberprüfung'),
  ],
  roomHeater: [
    ...listSolidFuelHeadLabels(
      'Überprüfung und Beratung',
      'Überprüfung nach § 14 Absatz 2 1. BImSchV',
      'Überprüfung nach § 15 Absatz 2 1. BImSchV',
    ),
    'Datum auf dem Typenschild',
    'Datum/Jahr der Errichtung',
    'Leistungsbereich/Nennwärmeleistung kW',
    'Feuerstättenbauart nach Anlage 4',
    'Beschickungsart',
    'Art der Anlage',
    'Eingesetzte Brennstoffe nach § 3 Absatz 1 (Nr.)',
    'Positive Prüfbescheinigung liegt vor (§ 4 Absatz 3 oder Absatz 5 Nummer 2)',
    'Offener Kamin, zugelassen nur für gelegentlichen Betrieb (§ 4 Absatz 4), oder historische Feuerstätte (§ 26 Absatz 3 Nummer 5)',
    'Einrichtung zur Reduzierung der Staubemissionen vorhanden (§ 4 Absatz 5)',
    'Messung durch eine Schornsteinfegerin oder einen Schornsteinfeger positiv (§ 4 Absatz 5 Nummer 1)',
    CONDITION,
    'Feuerungsanlage nach Herstellerangaben für verwendete Brennstoffe (§ 4 Absatz 1) geeignet:',
    'Abstand der Austrittsöffnung des Schornsteins zum Dach ausreichend (§ 19 Absatz 1 Nummer 1):',
    OPENING_DISTANCE,
    ...SOLID_FUEL_RESULT,
    'Bemerkungen:',
    'Messgeräte-Identifikationsnummer(n)',
    ...listClosingLabels('Wiederholungsüberprüfung'),
  ],
  powerUnit: [
    ...listHeadLabels('Überprüfung nach § 1 KÜO', 'Wiederholungsüberprüfung nach § 1 Absatz 2 KÜO'),
    'über das Ergebnis der Überprüfung an',
    'einem Blockheizkraftwerk (BHKW)',
    'einem ortsfesten Verbrennungsmotor',
    'einem Notstromaggregat',
    'einer Wärmepumpe',
    'einem Brennstoffzellenheizgerät',
    'gasförmige Brennstoffe',
    'flüssige Brennstoffe',
    'feste Brennstoffe',
    `gemäß der ${KUEO} oder ${STATE_RULES}`,
    'Anlagenbeschreibung: Hersteller, Typ, Herstell-Nr., Errichtung',
    'Nennleistung',
    'Thermische Leistung',
    'Aufstellraum',
    'Raumgröße',
    ['raumluftabhängig', 'Sonstiges:', 'raumluftunabhängig'],
    'Abgasanlage für',
    'Unterdruck (N)',
    'Überdruck (P)',
    'hohen Überdruck (H)',
    'dicht geschweißt',
    ...listInspectionLabels(
      'Gerät:',
      '– Standsicherheit',
      '– Abstände',
      'Schalldämpfer',
      '– am Gerät',
      '– am Abgasstutzen',
      '– am Schalldämpfer',
      'Abgastemperatur',
    ),
    'Messgeräte-Identifikationsnummer(n)',
    'Datum',
    'Unterschrift des Schornsteinfegers',
    'Falls Mängel festgestellt worden sind, die innerhalb einer Frist zu beseitigen sind, geben Sie bitte Nachricht, sobald die Mängel beseitigt sind bzw. die Wiederholungsüberprüfung erfolgen kann.',
  ],
};

export const WORK_PROOF_LABELS: PatternLabels = [
  'Datum des Feuerstättenbescheides:',
  'Objektnummer laut Feuerstättenbescheid:',
  'Bevollmächtigte(r) Bezirksschornsteinfeger(in)',
  'Liegenschaft:',
  'Formblatt zum Nachweis der Durchführung von Schornsteinfegerarbeiten',
  '(§ 4 Absatz 1 des Schornsteinfeger-Handwerksgesetzes – SchfHwG – vom 26. November 2008, BGBl. I S. 2242)',
  `Folgende Anlagen sind nach der ${KUEO}, ${STATE_RULES} oder nach der ${BIMSCHV} jeweils an dem angegebenen Datum gekehrt, überprüft oder überwacht worden:`,
  [
    'Laut Feuerstättenbescheid',
    'Nr.',
    'Anlage (Art/Standort oder Verweis auf Anhang)',
    'Datum der Arbeitsausführung',
    'Mängel vorhanden ja/nein',
    'Änderungsmitteilung/Mängelart/Bemerkungen (ggf. Verweis auf gesondertes Blatt)',
  ],
  [
    'Name und Anschrift des Schornsteinfegerbetriebes',
    'Die Schornsteinfegerarbeiten sind entsprechend dem Feuerstättenbescheid ordnungsgemäß durchgeführt worden.',
    'Handwerkskammer, bei der der Betrieb in der Handwerksrolle eingetragen ist bzw. bei der die Anzeige nach § 9 EU/EWR-Handwerk-Verordnung erstattet wurde:',
    'Datum',
    'Unterschrift des ausführenden Schornsteinfegers',
    'Ausführende(r) Schornsteinfeger(in) (in Druckbuchstaben):',
  ],
];

/** The labels that `pdfText` lacks or has out of order. Spacing and subscripts do not count. */
export function listMissingLabels(pdfText: string, labels: PatternLabels): string[] {
  const normalizeText = (text: string) => text.normalize('NFKC').replace(/\s/g, '');
  const text = normalizeText(pdfText);
  const missingLabels: string[] = [];
  let position = 0;
  for (const group of labels) {
    const groupStart = position;
    for (const label of [group].flat()) {
      const index = text.indexOf(normalizeText(label), groupStart);
      if (index === -1) missingLabels.push(label);
      else position = Math.max(position, index + normalizeText(label).length);
    }
  }
  return missingLabels;
}
