import { canPerformCheck, type Inspector } from './inspector';
import { isStatutoryTask, type StatutoryTask } from './statutoryTasks';
import { assessSurveyStart, type SurveyHistory } from './surveyHistory';

export interface PlannedCheck {
  tasks: readonly string[];
  date: string;
  user: Inspector;
}

interface PlannedBreaches {
  /** The tasks that the appointment's user may not do. */
  forbiddenTasks: StatutoryTask[];
  tooRecentSurveyDate: string | null;
}

/** What an appointment would breach if it were carried out as planned. */
export function findPlannedBreaches(
  { tasks, date, user }: PlannedCheck,
  history: SurveyHistory,
): PlannedBreaches {
  return {
    forbiddenTasks: tasks.filter(isStatutoryTask).filter((task) => !canPerformCheck(user, task)),
    tooRecentSurveyDate: tasks.includes('survey')
      ? assessSurveyStart(history, date).tooRecentSurveyDate
      : null,
  };
}
