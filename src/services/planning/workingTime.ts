import { findWorkingTime } from '../../database/queries/workSchedules';
import { deriveRecordId } from '../../domain/entities/recordId';
import type { EntityValues } from '../../domain/entities/registry';
import type { Session } from '../session/session';

export function saveWorkingTime(
  { store, user }: Pick<Session, 'store' | 'user'>,
  userId: string,
  changes: Partial<Omit<EntityValues<'workingTime'>, 'userId'>>,
): Promise<void> {
  return store.write(async (writer) => {
    const stored = await findWorkingTime(writer.db, userId);
    const id = stored?.id ?? deriveRecordId(user.districtId, `workingTime/${userId}`);
    if (stored) await writer.updateRecord('workingTime', id, changes);
    else await writer.createRecord('workingTime', { ...changes, id, userId });
  });
}
