import * as yup from 'yup';
import { appointment, TASK_TYPES } from '../../../src/domain/entities/appointment';
import type { Field } from '../../../src/domain/entities/fields';
import { timestampSchema } from '../../../src/domain/entities/schemas';
import {
  buildRecordListSchema,
  buildRecordSchema,
  createNotFoundError,
  recordIdSchema,
  recordParamsSchema,
  selectDistrictRecords,
  toOfficeRecord,
} from './officeRecords';
import { defineOperation } from './operation';
import { nextPageSchema, pageQuerySchema, readPage } from './paging';
import { saveAppointment } from './saveAppointment';

const { fields } = appointment;
const appointmentSchema = buildRecordSchema('appointment');

function toOptionalSchema<Value>({ schema }: Field<Value>): yup.Schema<Value | undefined> {
  return schema.optional();
}

const planSchema = yup.object({
  propertyId: recordIdSchema,
  start: fields.start.schema,
  end: fields.end.schema,
  userId: toOptionalSchema(fields.userId).meta({
    jsonSchema: {
      description:
        'By default the user to whom the property is assigned. Another employee gets the property on loan.',
    },
  }),
  tasks: toOptionalSchema(fields.tasks).meta({
    jsonSchema: { description: `Each is free text or one of ${TASK_TYPES.join(', ')}.` },
  }),
  unitIds: toOptionalSchema(fields.unitIds),
  preferredWindow: toOptionalSchema(fields.preferredWindow),
  notes: toOptionalSchema(fields.notes),
  status: yup.string().oneOf(['planned', 'cancelled'] as const),
  version: yup
    .number()
    .integer()
    .min(0)
    .meta({
      jsonSchema: {
        description: 'Refuses a change unless the appointment has this version; 0 if it is new.',
      },
    }),
});

const findAppointments = defineOperation(
  {
    operationId: 'findAppointments',
    method: 'GET',
    path: '/appointments',
    summary: 'Find appointments by time, user, property or status',
    query: pageQuerySchema.shape({
      from: timestampSchema.optional().meta({
        jsonSchema: { format: 'date-time', description: 'Matches an `end` after this time.' },
      }),
      to: timestampSchema.optional().meta({
        jsonSchema: { format: 'date-time', description: 'Matches a `start` before this time.' },
      }),
      userId: toOptionalSchema(fields.userId),
      propertyId: recordIdSchema.optional(),
      status: toOptionalSchema(fields.status),
    }),
    responses: {
      200: yup.object({ appointments: buildRecordListSchema('appointment'), next: nextPageSchema }),
    },
  },
  async ({ context, districtId }, { query: { from, to, limit, after, ...exactValues } }) => {
    let query = selectDistrictRecords(context.db, districtId, 'appointment').where((builder) =>
      builder.and(exactValues),
    );
    if (from) query = query.where('end', '>', from);
    if (to) query = query.where('start', '<', to);
    const { records, next } = await readPage(query, { limit, after });
    return { appointments: records, next };
  },
);

const getAppointment = defineOperation(
  {
    operationId: 'getAppointment',
    method: 'GET',
    path: '/appointments/:id',
    summary: 'Read an appointment',
    params: recordParamsSchema,
    responses: { 200: appointmentSchema },
  },
  async ({ context, districtId }, { params: { id } }) =>
    toOfficeRecord(
      await selectDistrictRecords(context.db, districtId, 'appointment')
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => createNotFoundError('appointment', id)),
    ),
);

const planAppointment = defineOperation(
  {
    operationId: 'planAppointment',
    method: 'PUT',
    path: '/appointments/:id',
    summary: 'Plan an appointment under a UUID that the caller chooses, or update it',
    params: recordParamsSchema,
    body: planSchema,
    responses: { 200: appointmentSchema, 201: appointmentSchema },
  },
  async (scope, { params: { id }, body: { version, ...values } }, reply) => {
    const write = { id, values, expectedVersion: version, canCreate: true };
    const result = await saveAppointment(scope, write);
    return reply.status(result.isCreated ? 201 : 200).send(toOfficeRecord(result.appointment));
  },
);

const changeAppointment = defineOperation(
  {
    operationId: 'changeAppointment',
    method: 'PATCH',
    path: '/appointments/:id',
    summary: 'Move, cancel or otherwise change an appointment',
    params: recordParamsSchema,
    body: planSchema.partial(),
    responses: { 200: appointmentSchema },
  },
  async (scope, { params: { id }, body: { version, ...values } }) => {
    const write = { id, values, expectedVersion: version, canCreate: false };
    return toOfficeRecord((await saveAppointment(scope, write)).appointment);
  },
);

export const APPOINTMENT_OPERATIONS = [
  findAppointments,
  getAppointment,
  planAppointment,
  changeAppointment,
];
