import { sql } from 'kysely';
import * as yup from 'yup';
import { field } from '../../../src/domain/entities/fields';
import { SECRET_FIELDS } from '../../../src/domain/entities/notice';
import { getEntity, type EntityName } from '../../../src/domain/entities/registry';
import { timestampSchema, uuidSchema } from '../../../src/domain/entities/schemas';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import { AppError } from '../../../src/domain/errors/appError';
import { omitFields } from '../../../src/domain/sync/recordValues';
import type { ServerDatabase } from '../../database/database';
import { selectRecords } from '../../sync/recordQueries';

/** The entities that an office key can read. */
export const OFFICE_ENTITIES = [
  'user',
  'property',
  'unit',
  'contact',
  'installation',
  'appointment',
  'notice',
  'noticeReply',
  'visit',
  'workEntry',
  'decree',
  'outsideProof',
  'measurement',
  'defect',
  'photo',
  'detector',
  'detectorLog',
  'energyLawCheck',
  'statutoryCheck',
  'feeRate',
  'acceptanceForm',
  'signature',
  'invoice',
  'payment',
  'reminder',
  'workWaiver',
  'formDoc',
  'mandateRevocation',
  'debitCollection',
  'document',
  'enforcementStep',
  'catalogueEntry',
  'quarterlyCheck',
  'registerClosing',
] as const satisfies EntityName[];

export type OfficeEntity = (typeof OFFICE_ENTITIES)[number];

const INTERNAL_FIELDS = [
  'districtId',
  'audience',
  'searchText',
  'sortKey',
  'contentHash',
  'reportRequest',
  'shownFacts',
  ...SECRET_FIELDS,
];

/** Windows programs write UUIDs in upper case. */
export const recordIdSchema = uuidSchema.lowercase();
export const recordParamsSchema = yup.object({ id: recordIdSchema });

/** The schema of what `toOfficeRecord` returns, from the entity's description. */
export function buildRecordSchema(entity: OfficeEntity): yup.AnyObjectSchema {
  const fieldSchemas = Object.entries(getEntity(entity).fields)
    .filter(([name]) => !INTERNAL_FIELDS.includes(name))
    .map(([name, { schema }]) => [name, schema]);
  return yup
    .object({
      id: entity === 'user' ? field.userId().schema : uuidSchema,
      version: yup.number().integer().defined(),
      updatedAt: timestampSchema,
      ...Object.fromEntries(fieldSchemas),
    })
    .meta({ jsonSchema: { $id: entity } });
}

export function buildRecordListSchema(entity: OfficeEntity): yup.Schema {
  return yup.array(buildRecordSchema(entity)).defined();
}

export function toOfficeRecord(record: UntypedValues): UntypedValues {
  return omitFields(record, INTERNAL_FIELDS);
}

/** Every read of the office API starts here, which confines it to the key's district. */
export function selectDistrictRecords<Name extends EntityName>(
  db: ServerDatabase,
  districtId: string,
  entity: Name,
): ReturnType<typeof selectRecords<Name>> {
  return selectRecords(db, entity).where(sql<boolean>`"districtId" = ${districtId}`);
}

export function createNotFoundError(entity: EntityName, id: string): AppError {
  return new AppError('notFound', `The district has no ${entity} ${id}`);
}
