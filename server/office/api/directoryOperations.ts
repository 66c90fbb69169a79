import { sql } from 'kysely';
import * as yup from 'yup';
import { textSchema } from '../../../src/domain/entities/schemas';
import type { UntypedValues } from '../../../src/domain/entities/validation';
import {
  buildRecordListSchema,
  buildRecordSchema,
  createNotFoundError,
  recordParamsSchema,
  selectDistrictRecords,
  toOfficeRecord,
} from './officeRecords';
import { defineOperation, type OfficeScope } from './operation';
import { nextPageSchema, pageQuerySchema, readPage } from './paging';
import { matchPropertySearch } from './propertySearch';

const listEmployees = defineOperation(
  {
    operationId: 'listEmployees',
    method: 'GET',
    path: '/employees',
    summary: 'List the masters and employees, including deactivated ones',
    responses: { 200: yup.object({ employees: buildRecordListSchema('user') }) },
  },
  async ({ context, districtId }) => {
    const users = await selectDistrictRecords(context.db, districtId, 'user')
      .orderBy('name')
      .execute();
    return { employees: users.map(toOfficeRecord) };
  },
);

const findProperties = defineOperation(
  {
    operationId: 'findProperties',
    method: 'GET',
    path: '/properties',
    summary: 'Find properties by customer number, address or contact name',
    query: pageQuerySchema.shape({
      customerNo: textSchema
        .trim()
        .min(1)
        .optional()
        .meta({ jsonSchema: { description: 'The whole number, in any letter case.' } }),
      search: textSchema
        .max(100)
        .optional()
        .meta({
          jsonSchema: {
            description: 'Words of the address or of a contact, such as `Lindenstr. 2`.',
          },
        }),
    }),
    responses: {
      200: yup.object({ properties: buildRecordListSchema('property'), next: nextPageSchema }),
    },
  },
  async ({ context, districtId }, { query: { customerNo, search, ...page } }) => {
    let query = selectDistrictRecords(context.db, districtId, 'property');
    if (customerNo) query = query.where(sql<boolean>`lower("customerNo") = lower(${customerNo})`);
    if (search !== undefined) query = query.where(matchPropertySearch(search));
    const { records, next } = await readPage(query, page);
    return { properties: records, next };
  },
);

const getProperty = defineOperation(
  {
    operationId: 'getProperty',
    method: 'GET',
    path: '/properties/:id',
    summary: 'Read a property with its flats, contacts and installations',
    params: recordParamsSchema,
    responses: {
      200: yup.object({
        property: buildRecordSchema('property').defined(),
        units: buildRecordListSchema('unit'),
        contacts: buildRecordListSchema('contact'),
        installations: buildRecordListSchema('installation'),
      }),
    },
  },
  async (scope, { params: { id } }) => {
    const property = await selectDistrictRecords(scope.context.db, scope.districtId, 'property')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => createNotFoundError('property', id));
    return {
      property: toOfficeRecord(property),
      units: await listPropertyRecords(scope, 'unit', id),
      contacts: await listPropertyRecords(scope, 'contact', id),
      installations: await listPropertyRecords(scope, 'installation', id),
    };
  },
);

async function listPropertyRecords(
  { context, districtId }: OfficeScope,
  entity: 'unit' | 'contact' | 'installation',
  propertyId: string,
): Promise<UntypedValues[]> {
  const records = await selectDistrictRecords(context.db, districtId, entity)
    .where('propertyId', '=', propertyId)
    .orderBy('id')
    .execute();
  return records.map(toOfficeRecord);
}

export const DIRECTORY_OPERATIONS = [listEmployees, findProperties, getProperty];
