import isDeepEqual from 'fast-deep-equal';
import type { EntityInput } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { areConflicting, areEquivalent, buildNameKey } from '../list/identityKeys';
import type { MatchRule } from './matchRecords';
import type { StoredRecord } from './storedRecords';

type Contact = EntityInput<'contact'>;
type Installation = EntityInput<'installation'>;

const SALUTATION_PATTERNS = [/^(Herrn?|Mr\.?)$/i, /^(Frau|Mrs\.?|Ms\.?|Miss)$/i];
const DESCRIPTIVE_FIELDS = [
  'fuel',
  'nominalKw',
  'commissionedOn',
  'applianceType',
  'maker',
  'model',
  'location',
] as const;

/** Pairs the contacts of one property. */
export const CONTACT_RULES: MatchRule<Contact, StoredRecord<'contact'>>[] = [
  { isMatch: (listed, { imported }) => isIdentical(listed, imported) },
  { isMatch: (listed, { imported }) => imported !== undefined && hasSameName(listed, imported) },
  { isMatch: (listed, { current }) => hasSameName(listed, current) },
  { isMatch: (listed, { current }) => hasSameFamilyName(listed, current) },
  {
    isMatch: (listed, { imported, isDeleted }) =>
      imported !== undefined && !isDeleted && isRenamed(listed, imported),
  },
];

/** Pairs the fireplaces of one property. */
export const INSTALLATION_RULES: MatchRule<Installation, StoredRecord<'installation'>>[] = [
  {
    isMatch: (listed, { current, imported }) =>
      areEquivalent(listed.serialNo, imported?.serialNo) ||
      areEquivalent(listed.serialNo, current.serialNo),
  },
  { isMatch: (listed, { imported }) => isIdentical(listed, imported) },
  { isMatch: (listed, { imported }) => imported !== undefined && isSimilar(listed, imported, 0) },
  { isMatch: (listed, { current }) => isSimilar(listed, current, 0) },
  // One differing value is a correction. More describe a replacement, which gets its own record.
  {
    isMatch: (listed, { current, imported, isDeleted }) =>
      imported !== undefined &&
      !isDeleted &&
      !current.decommissionedOn &&
      isSimilar(listed, imported, 1),
  },
  // A sweep and the office word the maker or the room differently.
  {
    isMatch: (listed, { current, imported }) =>
      imported === undefined && hasSameRating(listed, current),
  },
];

function isIdentical(listed: UntypedValues, imported: UntypedValues = {}): boolean {
  return Object.keys({ ...listed, ...imported }).every((name) =>
    isDeepEqual(listed[name], imported[name]),
  );
}

function isInSameUnit(first: Pick<Contact, 'unitId'>, second: Pick<Contact, 'unitId'>): boolean {
  return !first.unitId || !second.unitId || first.unitId === second.unitId;
}

/** Herr Roth is not Frau Roth, unless the given name shows that the salutation was corrected. */
function canBeSamePerson(listed: Contact, stored: Partial<Contact>): boolean {
  const salutations = [listed.salutation ?? '', stored.salutation ?? ''];
  const hasBothSalutations = SALUTATION_PATTERNS.every((pattern) =>
    salutations.some((salutation) => pattern.test(salutation)),
  );
  return (
    isInSameUnit(listed, stored) &&
    (!hasBothSalutations || areEquivalent(listed.givenName, stored.givenName))
  );
}

function hasSameName(listed: Contact, stored: Partial<Contact>): boolean {
  return (
    canBeSamePerson(listed, stored) && buildNameKey(listed.name) === buildNameKey(stored.name ?? '')
  );
}

function hasSameFamilyName(listed: Contact, stored: Contact): boolean {
  return (
    canBeSamePerson(listed, stored) &&
    areEquivalent(listed.familyName, stored.familyName ?? stored.name) &&
    !areConflicting(listed.givenName, stored.givenName)
  );
}

/**
 * Another person must not inherit a contact's details. A part of the name proves nothing, and
 * neither does a landline alone, which stays with the house.
 */
function isRenamed(listed: Contact, imported: Partial<Contact>): boolean {
  const hasSame = (name: keyof Contact): boolean => areEquivalent(listed[name], imported[name]);
  return (
    canBeSamePerson(listed, imported) &&
    listed.role === imported.role &&
    !areConflicting(listed.givenName, imported.givenName) &&
    (hasSame('email') || hasSame('mobile') || (hasSame('phone') && hasSame('givenName')))
  );
}

function isSimilar(
  listed: Installation,
  stored: Partial<Installation>,
  maxConflictCount: number,
): boolean {
  if (!canBeSameAppliance(listed, stored)) return false;
  const conflicts = DESCRIPTIVE_FIELDS.filter((name) => areConflicting(listed[name], stored[name]));
  return conflicts.length <= maxConflictCount;
}

function hasSameRating(listed: Installation, stored: Installation): boolean {
  return (
    canBeSameAppliance(listed, stored) &&
    areEquivalent(listed.fuel, stored.fuel) &&
    areEquivalent(listed.nominalKw, stored.nominalKw) &&
    !areConflicting(listed.commissionedOn?.slice(0, 4), stored.commissionedOn?.slice(0, 4))
  );
}

function canBeSameAppliance(listed: Installation, stored: Partial<Installation>): boolean {
  return isInSameUnit(listed, stored) && !areConflicting(listed.serialNo, stored.serialNo);
}
