import { buildDisplayName } from '../../../src/domain/addresses/contactName';
import type { ListedContact } from '../../../src/domain/import/customerList';

type Name = Pick<
  ListedContact,
  'name' | 'salutation' | 'title' | 'givenName' | 'familyName' | 'organisation'
>;
type NameParts = Partial<Name>;

const LEGAL_FORM_PATTERN = /(^| )(g?GmbH|mbH|AG|KG|OHG|GbR|UG|eG|e\. ?[VK]|WEG|Ltd|Inc)(?!\p{L})/iu;
const INSTITUTION_PATTERN =
  /^(Firma|Fa\.|Stadt|Hotel|Gasthof|Praxis) |(verwaltung|gemeinde|gemeinschaft|genossenschaft|gesellschaft|verein|stiftung|immobilien|erei)\b/i;
const SALUTATION_PATTERN =
  /^(Herrn? und Frau|Herrn?|Frau|Familie|Fam\.|Eheleute|Mrs?\.?|Ms\.?|Miss)(?= )/i;
const TITLE_PATTERN = /\b(?:Prof\.|Dr\.(?:-Ing\.| med\.)?|Dipl\.-\p{L}+\.)/giu;
const COUPLE_PATTERN = / (und|u\.|and|[&+/]) /i;
const FAMILY_NAME_PATTERN =
  /(?:^| )((?:(?:von|vom|van|zu|zum|zur|de|di|da|ter|ten|el|al) .*)|\S+)$/i;

/** Completes the name columns of a row. Returns undefined if they name nobody. */
export function buildName(columns: NameParts): Name | undefined {
  const { name: fullName, ...explicitParts } = columns;
  const splitParts = fullName ? splitNameColumn(fullName, explicitParts) : {};
  const title = explicitParts.title ?? splitParts.title;
  const givenName = explicitParts.givenName ?? splitParts.givenName;
  const familyName = explicitParts.familyName ?? splitParts.familyName;
  const organisation = explicitParts.organisation ?? splitParts.organisation;
  const salutation = explicitParts.salutation ?? splitParts.salutation;

  const name = buildDisplayName({ title, givenName, familyName }) || fullName || organisation;
  return name ? { name, salutation, title, givenName, familyName, organisation } : undefined;
}

function splitNameColumn(text: string, { givenName, familyName }: NameParts): NameParts {
  if (LEGAL_FORM_PATTERN.test(text) || INSTITUTION_PATTERN.test(text)) {
    return { organisation: text };
  }
  // Beside a column "Vorname", a column "Name" holds the family name.
  if (givenName && !familyName && !text.includes(givenName)) return { familyName: text };

  const personName = text.replace(SALUTATION_PATTERN, '').replace(TITLE_PATTERN, '');
  return {
    salutation: SALUTATION_PATTERN.exec(text)?.[0],
    title: text.match(TITLE_PATTERN)?.join(' '),
    ...splitPersonName(personName.replace(/ +/g, ' ').trim()),
  };
}

/** Leaves a text that names two families unsplit. */
function splitPersonName(text: string): NameParts {
  const commaParts = text.split(',').map((part) => part.trim() || undefined);
  if (commaParts.length > 2) return {};
  if (commaParts.length === 2) return { familyName: commaParts[0], givenName: commaParts[1] };

  const familyName = FAMILY_NAME_PATTERN.exec(text)?.[1];
  if (!familyName) return {};
  const [firstPerson = '', conjunction, secondPerson] = text.split(COUPLE_PATTERN);
  if (conjunction && (firstPerson.includes(' ') || secondPerson === familyName)) return {};
  return { familyName, givenName: text.slice(0, -familyName.length).trim() || undefined };
}
