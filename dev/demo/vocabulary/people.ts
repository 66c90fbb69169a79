import type { EntityInput } from '../../../src/domain/entities/registry';
import { buildSearchText } from '../../../src/domain/text/searchText';
import type { Random } from '../random';

const GIVEN_NAMES = {
  Frau: `Anna Birgit Claudia Doris Elif Frauke Gisela Heike Ingrid Julia Karin Laura Monika Nicole
    Petra Renate Sabine Tanja Ursula Wiebke Agnieszka Svenja`.split(/\s+/),
  Herr: `Andreas Bernd Christian Dieter Emre Frank Günter Holger Jan Jürgen Klaus Lars Matthias
    Norbert Olaf Peter Ralf Stefan Thomas Uwe Wolfgang Piotr`.split(/\s+/),
};

const FAMILY_NAMES = `Müller Schmidt Schneider Fischer Weber Meyer Wagner Becker Schulz Hoffmann
  Schäfer Koch Bauer Richter Klein Wolf Schröder Neumann Schwarz Zimmermann Braun Krüger Hartmann
  Lange Werner Krause Lehmann Köhler Herrmann König Walter Peters Möller Weiß Jung Hahn Vogel
  Hansen Petersen Jensen Behrens Voß Timm Thiele Albrecht Brandt Jürgens Yılmaz Kaya Özdemir
  Nowak Kowalski Nguyen Rossi Meyer-Lüdemann Ahrens Carstens Martens Kröger Böttcher`.split(/\s+/);

const ORGANISATIONS = [
  'Hausverwaltung Alstertal GmbH',
  'Walddörfer Wohnen eG',
  'Carstens & Timm Immobilien',
];

// Reserved by RFC 2606.
const EMAIL_DOMAINS = ['example.com', 'example.org', 'example.net'];

type Person = Omit<EntityInput<'contact'>, 'propertyId' | 'role'>;

export function generatePerson(random: Random, familyName = random.pickItem(FAMILY_NAMES)): Person {
  const salutation = random.pickItem(['Frau', 'Herr'] as const);
  const givenName = random.pickItem(GIVEN_NAMES[salutation]);
  const title = random.getBoolean(0.04) ? 'Dr.' : null;
  return {
    name: [title, givenName, familyName].filter(Boolean).join(' '),
    salutation,
    title,
    givenName,
    familyName,
    phone: generatePhoneNumber(random),
    mobile: random.getBoolean(0.45) ? `0171 39200${generateDigits(random, 2)}` : null,
    email: generateEmailAddress(random, `${givenName} ${familyName}`),
  };
}

export function generateOrganisation(random: Random): Person {
  const organisation = random.pickItem(ORGANISATIONS);
  return {
    name: organisation,
    organisation,
    phone: generatePhoneNumber(random),
    email: generateEmailAddress(random, 'verwaltung'),
  };
}

export function generateDigits(random: Random, count: number): string {
  return String(random.getInteger(0, 10 ** count - 1)).padStart(count, '0');
}

// The Bundesnetzagentur keeps 040 66969xxx and 0171 39200xx unassigned, for use in media.
function generatePhoneNumber(random: Random): string {
  return `040 66969${generateDigits(random, 3)}`;
}

function generateEmailAddress(random: Random, name: string): string {
  return `${buildSearchText([name]).replaceAll(' ', '.')}@${random.pickItem(EMAIL_DOMAINS)}`;
}
