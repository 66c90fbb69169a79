import { ENTITY_NAMES, getEntity, type EntityName } from './registry';

const allFields = ENTITY_NAMES.flatMap((entity) =>
  Object.entries(getEntity(entity).fields).map(([name, field]) => ({ entity, name, ...field })),
);

it.each(['json', 'boolean'])('a field name of kind %s has that kind in every entity', (kind) => {
  const names = allFields.filter((field) => field.kind === kind).map(({ name }) => name);

  const mismatches = allFields.filter((field) => names.includes(field.name) && field.kind !== kind);

  expect(mismatches.map(({ entity, name }) => `${entity}.${name}`)).toEqual([]);
});

it('lists every entity after those that it refers to', () => {
  const misplaced = allFields.filter(({ entity, reference }) => {
    const earlierEntities = ENTITY_NAMES.slice(0, ENTITY_NAMES.indexOf(entity) + 1);
    return reference && !earlierEntities.includes(reference.entity as EntityName);
  });

  expect(misplaced.map(({ entity, name }) => `${entity}.${name}`)).toEqual([]);
});

it('gives no append-only entity a reference that a deletion would clear', () => {
  const clearedFields = allFields.filter(
    ({ entity, reference }) => getEntity(entity).appendOnly && reference?.onDelete === 'clear',
  );

  expect(clearedFields.map(({ entity, name }) => `${entity}.${name}`)).toEqual([]);
});
