import type { FieldKind } from '../../../src/domain/entities/fields';
import { ENTITY_NAMES, getEntity } from '../../../src/domain/entities/registry';

const COLUMN_TYPES: Record<FieldKind, string> = {
  uuid: 'uuid',
  text: 'text',
  integer: 'integer',
  real: 'double precision',
  boolean: 'boolean',
  date: 'date',
  timestamp: 'timestamptz',
  file: 'text',
  // Unlike jsonb, json keeps the order of keys and is sent without being serialised again.
  json: 'json',
};

export const RECORD_TABLES_SQL = ENTITY_NAMES.map((entity) => {
  const { fields } = getEntity(entity);
  const columns = [
    `id ${entity === 'user' ? 'text' : 'uuid'} primary key`,
    '"districtId" uuid not null',
    'stamp bigint not null',
    '"updatedAt" timestamptz not null',
    'version integer not null',
    '"jsonLength" integer not null',
    'audience text not null',
    ...Object.entries(fields)
      .filter(([name]) => name !== 'districtId')
      .map(
        ([name, { kind, schema }]) =>
          `"${name}" ${COLUMN_TYPES[kind]}${schema.spec.nullable ? '' : ' not null'}`,
      ),
  ];
  return [
    `create table "${entity}" (\n  ${columns.join(',\n  ')}\n);`,
    `create index on "${entity}" ("districtId", stamp) include (audience, "jsonLength");`,
    ...(fields.propertyId ? [`create index on "${entity}" ("propertyId");`] : []),
  ].join('\n');
}).join('\n\n');
