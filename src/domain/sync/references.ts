import type { Reference } from '../entities/fields';
import { ENTITY_NAMES, getEntity, type EntityName } from '../entities/registry';

/** A field of `entity` that holds the id of a `target` record. */
export interface ReferenceField {
  entity: EntityName;
  name: string;
  target: EntityName;
  onDelete: Reference['onDelete'];
}

const REFERENCE_FIELDS: ReferenceField[] = ENTITY_NAMES.flatMap((entity) =>
  Object.entries(getEntity(entity).fields).flatMap(([name, { reference }]) =>
    reference
      ? [{ entity, name, target: reference.entity as EntityName, onDelete: reference.onDelete }]
      : [],
  ),
);

/** The entities whose records have a `propertyId`, in dependency order. */
export const PROPERTY_CHILD_ENTITIES = ENTITY_NAMES.filter(
  (entity) => 'propertyId' in getEntity(entity).fields,
);

export function listReferencesFrom(entity: EntityName): ReferenceField[] {
  return REFERENCE_FIELDS.filter((field) => field.entity === entity);
}

export function listReferencesTo(target: EntityName): ReferenceField[] {
  return REFERENCE_FIELDS.filter((field) => field.target === target);
}

/** The fields whose records are deleted or changed when a `target` record is deleted. */
export function listDependentFields(target: EntityName): ReferenceField[] {
  return listReferencesTo(target).filter((field) => field.onDelete !== 'keep');
}
