import { sql, type SelectQueryBuilder } from 'kysely';
import * as yup from 'yup';
import type { EntityName } from '../../../src/domain/entities/registry';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import type { ServerTables } from '../../database/database';
import { recordIdSchema, toOfficeRecord } from './officeRecords';

export const limitSchema = yup.number().integer().min(1).max(1000).default(200);

export const pageQuerySchema = yup.object({
  limit: limitSchema,
  after: recordIdSchema
    .optional()
    .meta({ jsonSchema: { description: '`next` of the previous page.' } }),
});

export const nextPageSchema = recordIdSchema.nullable().meta({
  jsonSchema: { description: 'Pass it as `after` to read the next page. Null on the last page.' },
});

/** Reads one page of `query` in the order of ids. */
export async function readPage<Name extends EntityName, Row extends { id: string }>(
  query: SelectQueryBuilder<ServerTables, Name, Row>,
  { limit, after }: yup.InferType<typeof pageQuerySchema>,
): Promise<{ records: UntypedValues[]; next: string | null }> {
  const remainingQuery = after ? query.where(sql<boolean>`id > ${after}`) : query;
  const rows: { id: string }[] = await remainingQuery
    .orderBy(sql`id`)
    .limit(limit + 1)
    .execute();
  return {
    records: rows.slice(0, limit).map(toOfficeRecord),
    next: rows.length > limit ? (rows[limit - 1]?.id ?? null) : null,
  };
}
