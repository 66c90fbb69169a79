import { deriveRecordId } from '../entities/recordId';
import type { EntityInput } from '../entities/registry';
import { isStatutoryTask } from './statutoryTasks';
import type { StatutoryCheck } from './surveyHistory';

type RecordedCheck = Pick<
  StatutoryCheck,
  'id' | 'propertyId' | 'kind' | 'date' | 'userId' | 'installationResults' | 'createdAt'
>;

/**
 * The work that a check is evidence of: a survey on each fireplace, and otherwise one entry for the
 * house. The ids derive from the check's, which is how its void finds them.
 */
export function buildCheckEntries(
  check: RecordedCheck,
): (EntityInput<'workEntry'> & { id: string })[] {
  const { propertyId, kind: task, date, userId, createdAt } = check;
  if (!isStatutoryTask(task)) return [];
  const fireplaces = check.installationResults.filter(({ kind }) => kind === 'fireplace');
  const targets =
    task === 'survey' && fireplaces.length > 0
      ? fireplaces
      : [{ installationId: null, unitId: null }];
  return targets.map(({ installationId, unitId }) => ({
    id: deriveRecordId(check.id, `workEntry/${installationId ?? propertyId}`),
    propertyId,
    installationId,
    unitId,
    task,
    date,
    userId,
    source: 'statutoryCheck',
    createdAt,
  }));
}
