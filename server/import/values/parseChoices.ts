import type { ContactRole } from '../../../src/domain/entities/contact';
import type { ApplianceType, Fuel } from '../../../src/domain/entities/installation';
import type { ListedInstallation } from '../../../src/domain/import/customerList';
import { createKeywordLookup } from './keywords';
import type { ParsedValue } from './parsedValue';

const findFuel = createKeywordLookup<Fuel>({
  naturalGas: 'Gas, Erdgas, Erdgas E, Erdgas H, Erdgas L, Erdgas LL, H-Gas, L-Gas, mains gas',
  lpg: 'Flüssiggas, Propan, Propangas, Butan, propane, liquid gas, liquefied petroleum gas',
  oil: 'Öl, Heizöl, Heizöl EL, Heizöl EL schwefelarm, Öl EL, HEL, heating oil, fuel oil',
  wood: 'Holz, Scheitholz, Stückholz, Brennholz, Kaminholz, Holzbriketts, logs, wood logs, firewood',
  woodChips: 'Hackschnitzel, Holzhackschnitzel, Hackgut',
  pellets: 'Pellet, Holzpellet, Holzpellets, wood pellets',
  coal: 'Kohle, Braunkohle, Steinkohle, Braunkohlebriketts, Kohlebriketts, Koks, Anthrazit, coke',
  other: 'Sonstige, Sonstiges, Sonstiger, Andere, Biogas, Klärgas, Stroh, Torf, Ethanol',
});

export const ROLE_SPELLINGS: Record<ContactRole, string> = {
  owner: 'Eigentümer, Eigentümerin, Besitzer, Vermieter, landlord',
  operator: 'Betreiber, Betreiberin, Kunde, Ansprechpartner, Kontakt, customer, client, contact',
  tenant: 'Mieter, Mieterin, Bewohner',
  manager: 'Verwalter, Verwaltung, Hausverwalter, Hausverwaltung, property manager',
};
const findRole = createKeywordLookup(ROLE_SPELLINGS);

// The first match counts: a "Badeofen" heats water, a "Kombiwasserheizer" also the house.
const APPLIANCE_TYPE_PATTERNS: [ApplianceType, RegExp][] = [
  ['boiler', /kessel|therme|kombi|umlauf|zentralheizung|etagenheizung|\bboiler/i],
  ['waterHeater', /wasserheizer|durchlauf|warmwasser|badeofen|water ?heater/i],
  ['singleRoom', /ofen|kamin|herd|raumheizer|einzelraum|stove|single.?room/i],
];

export function parseFuel(text: string): ParsedValue<Fuel> {
  const value = findFuel(text);
  return value ? { value } : { problem: 'unknownFuel' };
}

export function parseRole(text: string): ParsedValue<ContactRole> {
  const value = findRole(text);
  return value ? { value } : { problem: 'unknownRole' };
}

/** A description of no known type is kept as a note. */
export function classifyAppliance(
  description: string,
): Pick<ListedInstallation, 'applianceType' | 'condensing' | 'notes'> {
  const [applianceType] =
    APPLIANCE_TYPE_PATTERNS.find(([, pattern]) => pattern.test(description)) ?? [];
  const isCondensing = /(?<!(non|nicht|kein|ohne)[- ]?)(brennwert|condensing)/i.test(description);
  return {
    applianceType,
    condensing: isCondensing || undefined,
    notes: applianceType ? undefined : description,
  };
}
