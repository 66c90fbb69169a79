import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { TransferEffects, TransferScope } from '../../domain/district/transfer';
import type { UserRole } from '../../domain/entities/user';
import type { Database, DeviceSchema } from '../schema';
import { buildValueList } from '../sync/recordRows';
import { selectStreetProperties } from './assignment';
import { getRecord } from './records';

/** The records that a transfer gives to its recipient. */
interface TransferPlan {
  propertyIds: string[];
  appointmentIds: string[];
}

const property = expressionBuilder<DeviceSchema, 'property'>();
const appointment = expressionBuilder<DeviceSchema, 'appointment'>();

export async function planTransfer(
  db: Database,
  scope: TransferScope,
  recipientId: string,
): Promise<TransferPlan> {
  const recipient = await getRecord(db, 'user', recipientId);
  const appointments = await db
    .selectFrom('appointment')
    .select(['id', 'propertyId'])
    .where(matchAppointments(scope))
    .where('appointment.status', '=', 'planned')
    .where('userId', '!=', recipientId)
    .execute();
  // An employee can only open their own properties.
  const requiredPropertyIds =
    recipient.role === 'employee' ? appointments.map(({ propertyId }) => propertyId) : [];
  const properties = await db
    .selectFrom('property')
    .select('id')
    .where(({ or, eb }) =>
      or([matchProperties(db, scope), eb('id', 'in', buildValueList(requiredPropertyIds))]),
    )
    .where('assignedUserId', '!=', recipientId)
    .execute();
  return {
    propertyIds: properties.map(({ id }) => id),
    appointmentIds: appointments.map(({ id }) => id),
  };
}

/** Null without a `recipientId`. */
export async function previewTransfer(
  db: Database,
  scope: TransferScope,
  recipientId: string | null,
): Promise<TransferEffects | null> {
  if (recipientId === null) return null;
  const { propertyIds, appointmentIds } = await planTransfer(db, scope, recipientId);
  const otherAppointments = await db
    .selectFrom('appointment')
    .innerJoin('user', 'user.id', 'appointment.userId')
    .select(({ fn }) => ['user.role', fn.countAll<number>().as('count')])
    .where('appointment.propertyId', 'in', buildValueList(propertyIds))
    .where('appointment.id', 'not in', buildValueList(appointmentIds))
    .where('appointment.userId', '!=', recipientId)
    .where('appointment.status', '=', 'planned')
    .groupBy('user.role')
    .execute();
  const getCount = (role: UserRole): number =>
    otherAppointments.find((row) => row.role === role)?.count ?? 0;
  return {
    propertyCount: propertyIds.length,
    appointmentCount: appointmentIds.length,
    followingAppointmentCount: getCount('employee'),
    remainingAppointmentCount: getCount('master'),
  };
}

function matchAppointments(scope: TransferScope): Expression<SqlBool> {
  if (scope.kind === 'workload') return appointment('userId', '=', scope.userId);
  const ids = scope.kind === 'appointments' ? scope.appointmentIds : [];
  return appointment('id', 'in', buildValueList(ids));
}

function matchProperties(db: Database, scope: TransferScope): Expression<SqlBool> {
  if (scope.kind === 'workload') return property('assignedUserId', '=', scope.userId);
  if (scope.kind === 'streets') {
    const { streetKeys, assigneeId } = scope;
    const ids = selectStreetProperties(db, streetKeys).select('property.id');
    return property('id', 'in', assigneeId ? ids.where('user.id', '=', assigneeId) : ids);
  }
  const ids = scope.kind === 'properties' ? scope.propertyIds : [];
  return property('id', 'in', buildValueList(ids));
}
