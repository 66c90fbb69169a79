interface NameParts {
  title: string | null;
  givenName: string | null;
  familyName: string | null;
  organisation: string | null;
}

/** The person's full name, or else the organisation. */
export function buildDisplayName({
  title,
  givenName,
  familyName,
  organisation,
}: Partial<NameParts>): string {
  if (!givenName && !familyName) return organisation ?? '';
  return [title, givenName, familyName].filter(Boolean).join(' ');
}

/** An office system may send only `name`, which then stands in for the family name. */
export function getNameParts(contact: NameParts & { name: string }): NameParts {
  const { name, title, givenName, familyName, organisation } = contact;
  const hasParts = Boolean(givenName || familyName) || name === organisation;
  return { title, givenName, organisation, familyName: hasParts ? familyName : name };
}
