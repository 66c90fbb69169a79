import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { requiresLoan } from '../../domain/district/loan';
import type { TransferEffects, TransferScope } from '../../domain/district/transfer';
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
  const appointments = await db
    .selectFrom('appointment')
    .select('id')
    .where(matchAppointments(scope))
    .where('appointment.status', '=', 'planned')
    .where('userId', '!=', recipientId)
    .execute();
  const properties = await db
    .selectFrom('property')
    .select('id')
    .where(matchProperties(db, scope))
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
  const assigneeAppointmentIds = new Set(await listAssigneeAppointmentIds(db, propertyIds));
  const otherAppointments = await db
    .selectFrom('appointment')
    .select('id')
    .where('propertyId', 'in', buildValueList(propertyIds))
    .where('id', 'not in', buildValueList(appointmentIds))
    .where('userId', '!=', recipientId)
    .where('status', '=', 'planned')
    .execute();
  const following = otherAppointments.filter(({ id }) => assigneeAppointmentIds.has(id));
  return {
    propertyCount: propertyIds.length,
    appointmentCount: appointmentIds.length,
    followingAppointmentCount: following.length,
    remainingAppointmentCount: otherAppointments.length - following.length,
    lentPropertyCount: await countLentProperties(db, { propertyIds, appointmentIds }, recipientId),
  };
}

/** The planned appointments that follow the properties: those of an assignee who is an employee. */
export async function listAssigneeAppointmentIds(
  db: Database,
  propertyIds: string[],
): Promise<string[]> {
  const appointments = await db
    .selectFrom('property')
    .innerJoin('user', 'user.id', 'property.assignedUserId')
    .innerJoin('appointment', 'appointment.propertyId', 'property.id')
    .select('appointment.id')
    .where('property.id', 'in', buildValueList(propertyIds))
    .where('user.role', '=', 'employee')
    .whereRef('appointment.userId', '=', 'property.assignedUserId')
    .where('appointment.status', '=', 'planned')
    .execute();
  return appointments.map(({ id }) => id);
}

async function countLentProperties(
  db: Database,
  { propertyIds, appointmentIds }: TransferPlan,
  recipientId: string,
): Promise<number> {
  const recipient = await getRecord(db, 'user', recipientId);
  const properties = await db
    .selectFrom('appointment')
    .innerJoin('property', 'property.id', 'appointment.propertyId')
    .select(['property.id', 'property.assignedUserId'])
    .distinct()
    .where('appointment.id', 'in', buildValueList(appointmentIds))
    .where('property.id', 'not in', buildValueList(propertyIds))
    .execute();
  return properties.filter((visited) => requiresLoan(visited, recipient)).length;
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
