import { findRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { getLocale, type Locale } from '../../documents/frame/locale';
import { describeInstallation } from '../../documents/frame/reportHead';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityName, EntityRecord } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import { listReferencesFrom } from '../../domain/sync/references';
import type { Language } from '../../i18n/language';

export type NamesById = Partial<Record<string, string>>;

const NAME_BUILDERS: {
  [Name in EntityName]?: (record: EntityRecord<Name>, locale: Locale) => string | null;
} = {
  user: ({ name }) => name,
  property: formatStreetLine,
  unit: ({ label }) => label,
  appointment: ({ start }, { formatDateTime }) => formatDateTime(start),
  installation: (installation, locale) => describeInstallation(locale, installation),
  measurement: ({ takenAt }, { formatDateTime }) => formatDateTime(takenAt),
  defect: ({ text }) => text,
  detector: ({ room }) => room,
  signature: ({ signerName }) => signerName,
  invoice: ({ number }) => number,
};

export function findReferencedEntity(entity: EntityName, field: string): EntityName | undefined {
  if (field === 'unitIds') return 'unit';
  return listReferencesFrom(entity).find(({ name }) => name === field)?.target;
}

/** Names the records that `versions` of an `entity` refer to, as far as they are on the device. */
export async function getReferenceNames(
  db: Database,
  entity: EntityName,
  versions: UntypedValues[],
  language: Language,
): Promise<NamesById> {
  const locale = getLocale(language);
  const names: NamesById = {};
  for (const [field, value] of versions.flatMap((values) => Object.entries(values))) {
    const target = findReferencedEntity(entity, field);
    if (!target || !value) continue;
    for (const id of [value].flat() as string[]) {
      names[id] ??= await findRecordName(db, target, id, locale);
    }
  }
  return names;
}

async function findRecordName<Name extends EntityName>(
  db: Database,
  entity: Name,
  id: string,
  locale: Locale,
): Promise<string | undefined> {
  const record = await findRecord(db, entity, id);
  return (record && NAME_BUILDERS[entity]?.(record, locale)) ?? undefined;
}
