import type { ActionContext, WorkdayFeature } from './feature';

async function reassignProperty({ session, propertyId, random }: ActionContext) {
  if (session.user.role !== 'master') return null;
  const users = await session.store.db.selectFrom('user').select('id').orderBy('id').execute();
  const assignedUserId = random.pickItem(users).id;
  await session.updateRecord('property', propertyId, { assignedUserId });
  return `to ${assignedUserId}`;
}

export function createAssignmentFeature(): WorkdayFeature {
  return { actions: { reassignProperty: { weight: 8, perform: reassignProperty } } };
}
