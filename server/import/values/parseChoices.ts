import type { ContactRole } from '../../../src/domain/entities/contact';
import type { ApplianceType, Fuel } from '../../../src/domain/entities/installation';
import type { ListedInstallation } from '../../../src/domain/import/customerList';
import { isSolidFuel } from '../../../src/domain/measurement/statutoryLimits';
import { createKeywordLookup } from './keywords';
import type { ParsedValue } from './parsedValue';

const findFuel = createKeywordLookup<Fuel>({
  naturalGas: 'Gas, Erdgas, Erdgas E, Erdgas H, Erdgas L, Erdgas LL, H-Gas, L-Gas, mains gas',
  lpg: 'Flüssiggas, Propan, Propangas, Butan, propane, liquid gas, liquefied petroleum gas',
  oil: 'Öl, Heizöl, Heizöl EL, Öl EL, HEL, heating oil, fuel oil',
  wood: 'Holz, Scheitholz, Stückholz, Brennholz, Kaminholz, Holzbriketts, logs, wood logs, firewood',
  woodChips: 'Hackschnitzel, Holzhackschnitzel, Hackgut',
  pellets: 'Pellet, Holzpellet, Holzpellets, wood pellets',
  coal: 'Kohle, Braunkohle, Steinkohle, Braunkohlebriketts, Kohlebriketts, Briketts, Koks, Anthrazit, coke',
  other: 'Sonstige, Sonstiges, Sonstiger, Andere, Biogas, Klärgas, Stroh, Torf, Ethanol',
});
const LOW_SULPHUR_PATTERN = /\(?(schwefelarm(es)?|low.sul(ph|f)ur)\)?/i;
const ENUMERATION_PATTERN = /[/,;+&]| (?:und|u\.|oder|and|or) /i;

export const ROLE_SPELLINGS: Record<ContactRole, string> = {
  owner: 'Eigentümer, Eigentümerin, Besitzer, Vermieter, landlord',
  operator: 'Betreiber, Betreiberin, Kunde, Ansprechpartner, Kontakt, customer, client, contact',
  tenant: 'Mieter, Mieterin, Bewohner',
  manager: 'Verwalter, Verwaltung, Hausverwalter, Hausverwaltung, property manager',
};
const findRole = createKeywordLookup(ROLE_SPELLINGS);

const findMark = createKeywordLookup({
  yes: 'ja, j, x, y, 1, wahr, true, fremd',
  no: 'nein, n, 0, falsch, false, eigen, selbst, wir, eigener Betrieb, own',
});
const UNNAMED_FIRM = 'Fremdbetrieb';

// The first match counts: a "Badeofen" heats water, a "Kombiwasserheizer" also the house.
const APPLIANCE_TYPE_PATTERNS: [ApplianceType, RegExp][] = [
  ['fuelCell', /brennstoffzelle|fuel.?cell/i],
  ['chp', /bhkw|blockheiz|\b(kwk|chp)\b/i],
  [
    'heatPump',
    /(gas|öl|motor|sorptions).?wärmepumpe|pumpe mit verbrennung|(gas|driven) heat pump/i,
  ],
  ['emergencyGenerator', /notstrom|netzersatz|emergency generator/i],
  ['engine', /verbrennungsmotor|\bengine\b/i],
  ['boiler', /kessel|therme|kombi|umlauf|zentralheizung|etagenheizung|\bboiler/i],
  ['waterHeater', /wasserheizer|durchlauf|warmwasser|badeofen|water ?heater/i],
  ['openFireplace', /\boff(\.|ener) ?kamin|\bkamin[ ,(]+offen|open fire/i],
  ['masonryHeater', /grund.?(kachel)?ofen|masonry/i],
  ['insert', /(kamin|ofen|heiz).?einsatz|kassette|insert/i],
  ['cooker', /herd\b|backofen|cooker/i],
  ['singleRoom', /ofen|kamin|raumheizer|einzelraum|stove|single.?room/i],
  ['boiler', /brennwert/i],
];
const findTypeName = createKeywordLookup({
  boiler: 'Kessel, Heizkessel',
  waterHeater: 'Wasserheizer',
  singleRoom: 'Einzelraumfeuerung, Einzelraumfeuerstätte, single-room heater',
  openFireplace: 'offener Kamin',
  masonryHeater: 'Grundofen',
  chp: 'BHKW, Blockheizkraftwerk',
});

/** Of several solid fuels it takes the first, since all of them are swept. */
export function parseFuel(
  text: string,
): ParsedValue<Pick<ListedInstallation, 'fuel' | 'lowSulphurOil'>> {
  const fuel = findFuel(text.replace(LOW_SULPHUR_PATTERN, ''));
  if (fuel === 'oil' && LOW_SULPHUR_PATTERN.test(text))
    return { value: { fuel, lowSulphurOil: true } };
  if (fuel) return { value: { fuel } };
  const fuels = text.split(ENUMERATION_PATTERN).map(findFuel);
  return fuels.every((candidate) => candidate && isSolidFuel(candidate))
    ? { value: { fuel: fuels[0] }, remark: 'severalFuels' }
    : { remark: 'unknownFuel' };
}

export function parseRole(text: string): ParsedValue<ContactRole> {
  const value = findRole(text);
  return value ? { value } : { problem: 'unknownRole' };
}

/** Many lists only mark the house, without naming the firm. */
export function parseOutsideFirm(text: string): ParsedValue<string> {
  const mark = findMark(text);
  if (mark === 'no') return {};
  return { value: mark === 'yes' ? UNNAMED_FIRM : text };
}

/** A description that says more than the name of a type is kept as a note. */
export function classifyAppliance(
  description: string,
): Pick<ListedInstallation, 'applianceType' | 'condensing' | 'notes'> {
  const [applianceType] =
    APPLIANCE_TYPE_PATTERNS.find(([, pattern]) => pattern.test(description)) ?? [];
  const isCondensing = /(?<!(non|nicht|kein|ohne)[- ]?)(brennwert|condensing)/i.test(description);
  return {
    applianceType,
    condensing: isCondensing || undefined,
    notes: findTypeName(description) ? undefined : description,
  };
}
