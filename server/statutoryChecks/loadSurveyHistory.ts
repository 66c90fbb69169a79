import { listEffectiveRecords } from '../../src/domain/entities/voids';
import type { SurveyHistory } from '../../src/domain/statutoryChecks/surveyHistory';
import type { ServerDatabase } from '../database/database';
import { selectRecords } from '../sync/recordQueries';

export async function loadSurveyHistory(
  db: ServerDatabase,
  propertyId: string,
): Promise<SurveyHistory> {
  const checks = await selectRecords(db, 'statutoryCheck')
    .where('propertyId', '=', propertyId)
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  const entries = await selectRecords(db, 'workEntry')
    .where('propertyId', '=', propertyId)
    .where('task', '=', 'survey')
    .execute();
  return {
    checks: listEffectiveRecords(checks),
    entries: listEffectiveRecords(entries),
    installations: await selectRecords(db, 'installation')
      .where('propertyId', '=', propertyId)
      .execute(),
  };
}
