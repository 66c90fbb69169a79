import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { loadSurveyHistory } from '../../database/queries/statutoryChecks';
import {
  findPlannedBreaches,
  type PlannedCheck,
} from '../../domain/statutoryChecks/plannedBreaches';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { EarlySurveyBanner } from './CheckHead';
import { ShortNoticeBanner } from './ShortNoticeBanner';

interface PlannedCheckHintsProps extends PlannedCheck {
  propertyId: string;
  /** The date is not the stored one, so it has yet to be announced. */
  isNewDate: boolean;
}

/** Warns if the appointment's user may not do its survey or acceptance, or if it is too early. */
export function PlannedCheckHints({
  propertyId,
  isNewDate,
  ...plan
}: PlannedCheckHintsProps): ReactElement | null {
  const { t } = useTranslation('statutoryChecks');
  const history = useLocalQuery(loadSurveyHistory, propertyId);
  if (!history) return null;
  const { forbiddenTasks, tooRecentSurveyDate } = findPlannedBreaches(plan, history);
  return (
    <>
      {forbiddenTasks.map((task) => (
        <Banner key={task} tone="warning" message={t(`tasks.${task}.forbidden`)} />
      ))}
      {tooRecentSurveyDate && <EarlySurveyBanner lastSurveyDate={tooRecentSurveyDate} />}
      {isNewDate && plan.tasks.includes('survey') && <ShortNoticeBanner surveyDate={plan.date} />}
    </>
  );
}
