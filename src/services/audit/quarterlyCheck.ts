import { countFindings } from '../../database/queries/audit';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import type { RecordSession } from '../session/session';
import { writeWork } from '../work/workEntries';

/** Records that the master has checked the register today, with the audit's counts. */
export function recordQuarterlyCheck(
  session: RecordSession,
): Promise<EntityRecord<'quarterlyCheck'>> {
  return writeWork(session, async ({ writer, user, timestamp }) => {
    const date = toLocalDate(timestamp);
    const findingCounts = await countFindings(writer.db, date);
    return writer.createRecord('quarterlyCheck', {
      userId: user.id,
      date,
      findingCounts,
      createdAt: timestamp,
    });
  });
}
