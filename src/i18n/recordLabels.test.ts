import type { SchemaInnerTypeDescription } from 'yup';
import { ENTITY_NAMES, getEntity } from '../domain/entities/registry';
import { records } from './en/records';
import { createRecordLabels } from './recordLabels';

const labels = createRecordLabels('en');

const fields = ENTITY_NAMES.flatMap((entity) =>
  Object.entries(getEntity(entity).fields).map(([name, { schema }]) => {
    const description = schema.describe() as SchemaInnerTypeDescription;
    const { oneOf = [] } = (description.innerType ?? description) as { oneOf?: string[] };
    return { entity, name, enumValues: oneOf };
  }),
);

test('every field of every entity has a label', () => {
  const unlabeledFields = fields
    .filter(({ entity, name }) => labels.getFieldLabel(entity, name) === records.otherField)
    .map(({ entity, name }) => `${entity}.${name}`);
  expect(unlabeledFields).toEqual([]);
});

test('every enum value of every field has a label', () => {
  const unlabeledValues = fields.flatMap(({ entity, name, enumValues }) =>
    enumValues
      .filter((value) => labels.getFieldValueLabel(entity, name, value) === value)
      .map((value) => `${entity}.${name}: ${value}`),
  );
  expect(unlabeledValues).toEqual([]);
});

test.each(['Dachrinne prüfen', 'constructor'])('the free-text task %s is its own label', (task) => {
  expect(labels.getTaskLabel(task)).toBe(task);
});
