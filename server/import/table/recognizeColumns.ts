import { CONTACT_ROLES, type ContactRole } from '../../../src/domain/entities/contact';
import {
  ADDRESS_FIELDS,
  isImportField,
  NAME_FIELDS,
  splitImportField,
  type ColumnMapping,
  type FieldGroup,
  type FieldName,
} from '../../../src/domain/import/importFields';
import { parseHeading, type ParsedHeading } from './headings';

type Headings = (ParsedHeading | undefined)[];

const NUMBER_HEADING_PATTERN = /^(nr|no|nummer|number)\.?$/i;
const SUFFIX_HEADING_PATTERN = /^(zusatz|suffix)$/i;

/** Proposes a field for each heading. No field is proposed twice. */
export function recognizeColumns(
  headingTexts: readonly string[],
  isEmptyColumn: (columnIndex: number) => boolean = () => false,
): ColumnMapping {
  const headings = assignOnlyAddressToProperty(
    resolveFallbacks(parseHeadings(headingTexts), isEmptyColumn),
  );
  const mapping: ColumnMapping = headings.map(() => null);

  function mapToFirstFreeField(columnIndex: number, name: FieldName, groups: FieldGroup[]): void {
    const fields = groups.map((group) => `${group}.${name}`).filter(isImportField);
    mapping[columnIndex] = fields.find((field) => !mapping.includes(field)) ?? null;
  }

  headings.forEach((heading, columnIndex) => {
    if (heading?.group) mapToFirstFreeField(columnIndex, heading.name, [heading.group]);
  });
  // A second street, postcode or city is thus the contact's.
  const defaultGroups: FieldGroup[] = ['property', findMainRole(headings), 'appliance'];
  headings.forEach((heading, columnIndex) => {
    if (!heading || heading.group) return;
    const streetField = mapping
      .slice(0, columnIndex)
      .findLast((field) => field?.endsWith('.street'));
    const continuesAddress = streetField && isAddressField(heading.name);
    const addressGroups = continuesAddress ? [splitImportField(streetField)[0]] : [];
    mapToFirstFreeField(columnIndex, heading.name, [...addressGroups, ...defaultGroups]);
  });
  return mapping;
}

/** `Nr.` and `Zusatz` belong to the address only if they follow its street or house number. */
function parseHeadings(headingTexts: readonly string[]): Headings {
  const headings: Headings = [];
  for (const text of headingTexts) {
    const previousHeading = headings.at(-1);
    if (previousHeading?.name === 'street' && NUMBER_HEADING_PATTERN.test(text)) {
      headings.push({ ...previousHeading, name: 'houseNo' });
    } else if (previousHeading?.name === 'houseNo' && SUFFIX_HEADING_PATTERN.test(text)) {
      headings.push({ ...previousHeading, name: 'houseNoSuffix' });
    } else {
      headings.push(parseHeading(text));
    }
  }
  return headings;
}

/** Of the columns for one field, keeps the fallbacks if only they have values, else the others. */
function resolveFallbacks(
  headings: Headings,
  isEmptyColumn: (columnIndex: number) => boolean,
): Headings {
  const filledHeadings = headings.filter((_heading, index) => !isEmptyColumn(index));
  return headings.map((heading) => {
    if (!heading) return undefined;
    const candidates = filledHeadings.filter(
      (other) => other && buildFieldKey(other) === buildFieldKey(heading),
    );
    const needsFallback =
      candidates.length > 0 && candidates.every((candidate) => candidate?.isFallback);
    return needsFallback === Boolean(heading.isFallback) ? heading : undefined;
  });
}

/** The parts of an address share a key, so that two addresses are never mixed. */
function buildFieldKey({ group, name }: ParsedHeading): string {
  return `${group}.${isAddressPart(name) ? 'address' : name}`;
}

/** A list's only address is the property's, even under the heading `Kundenadresse`. */
function assignOnlyAddressToProperty(headings: Headings): Headings {
  const streetHeadings = headings.filter((heading) => heading?.name === 'street');
  const group = streetHeadings[0]?.group;
  if (streetHeadings.length !== 1 || !group) return headings;
  return headings.map((heading) =>
    heading?.group === group && isAddressField(heading.name)
      ? { ...heading, group: 'property' }
      : heading,
  );
}

export function isAddressPart(name: FieldName): boolean {
  return isAddressField(name) || name === 'country';
}

function isAddressField(name: FieldName): boolean {
  return ADDRESS_FIELDS.some((addressField) => addressField === name);
}

/** The role of the contact to whom a plain `Telefon` belongs. */
function findMainRole(headings: Headings): ContactRole {
  const namedGroups = headings
    .filter((heading) => NAME_FIELDS.some((name) => name !== 'givenName' && name === heading?.name))
    .map((heading) => heading?.group ?? 'operator');
  if (namedGroups.includes('operator')) return 'operator';
  return CONTACT_ROLES.find((role) => role === namedGroups[0]) ?? 'operator';
}
