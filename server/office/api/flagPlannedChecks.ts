import { toLocalDate } from '../../../src/domain/dates/calendarDate';
import type { EntityRecord } from '../../../src/domain/entities/registry';
import { findPlannedBreaches } from '../../../src/domain/statutoryChecks/plannedBreaches';
import { isStatutoryTask } from '../../../src/domain/statutoryChecks/statutoryTasks';
import { loadSurveyHistory } from '../../statutoryChecks/loadSurveyHistory';
import type { DistrictWriter } from '../../sync/districtWriter';
import { getFlagId } from '../../sync/push/reviewFlags';

/** An office program shows none of the app's warnings, so the master gets each once as a flag. */
export async function flagPlannedChecks(
  writer: DistrictWriter,
  { id: recordId, propertyId, userId, tasks, start, status }: EntityRecord<'appointment'>,
  now: Date,
): Promise<void> {
  if (status !== 'planned' || !tasks.some(isStatutoryTask)) return;
  const user = await writer.findRecord('user', userId);
  if (!user) return;
  const { forbiddenTasks, tooRecentSurveyDate } = findPlannedBreaches(
    { tasks, user, date: toLocalDate(start) },
    await loadSurveyHistory(writer.db, propertyId),
  );

  async function createFlag(reason: EntityRecord<'reviewFlag'>['reason']): Promise<void> {
    const reference = { entity: 'appointment', recordId } as const;
    const id = getFlagId(reference, reason);
    if (await writer.findRecord('reviewFlag', id)) return;
    const flag = { ...reference, id, propertyId, userId, reason, createdAt: now.toISOString() };
    await writer.createRecord('reviewFlag', flag);
  }

  if (forbiddenTasks.length > 0) await createFlag('checkPlannedForEmployee');
  if (tooRecentSurveyDate) await createFlag('surveyPlannedTooEarly');
}
