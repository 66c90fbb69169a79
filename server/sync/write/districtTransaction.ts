import type { ServerDatabase } from '../../database/database';
import { createDistrictDeletedError } from '../../districtDeletion/deletedDistricts';
import type { WriteContext } from '../listeners';
import { ChangeNotifier } from '../listeners';
import type { Author } from '../tables';
import { saveTransitions } from './saveTransitions';
import { UnitOfWork, type DistrictLock } from './unitOfWork';

/** Runs `work` under the district's lock, so that the order of stamps is the order of commits. */
export function runDistrictTransaction<Result>(
  context: WriteContext,
  districtId: string,
  author: Author,
  work: (unit: UnitOfWork, notifier: ChangeNotifier) => Promise<Result>,
): Promise<Result> {
  async function runLocked(db: ServerDatabase): Promise<Result> {
    const lock = await lockDistrict(db, districtId);
    const now = context.getNow();
    const unit = new UnitOfWork(db, lock, author, now);
    const notifier = new ChangeNotifier(context.writeListeners, { db, districtId, author, now });
    const result = await work(unit, notifier);
    notifier.addTransitions(await saveTransitions(unit));
    await db
      .updateTable('districtClock')
      .set({ stamp: lock.stamp })
      .where('districtId', '=', districtId)
      .execute();
    await notifier.notifyFeatures();
    return result;
  }

  // A write that waits in the queue holds no connection, unlike one that waits for the lock.
  return context.queueDistrictWrite(districtId, () => context.db.transaction().execute(runLocked));
}

async function lockDistrict(db: ServerDatabase, districtId: string): Promise<DistrictLock> {
  // The upsert locks the row whether or not the district is new.
  const { stamp } = await db
    .insertInto('districtClock')
    .values({ districtId, stamp: 0 })
    .onConflict((conflict) => conflict.column('districtId').doUpdateSet({ districtId }))
    .returning('stamp')
    .executeTakeFirstOrThrow();
  const deletion = db.selectFrom('deletedDistrict').select('id').where('id', '=', districtId);
  const { isDeleted, ...epochRow } = await db
    .selectFrom('syncEpoch')
    .selectAll()
    .select(({ exists }) => exists(deletion).as('isDeleted'))
    .executeTakeFirstOrThrow();
  // The write may have waited for the lock while the district was deleted.
  if (isDeleted) throw createDistrictDeletedError();
  return { districtId, stamp: Number(stamp), ...epochRow };
}
