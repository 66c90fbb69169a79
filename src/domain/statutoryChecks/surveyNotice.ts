import { isStatutoryWorkday, type FederalState } from '../calendar/holidays';
import { addDays } from '../dates/calendarDate';
import type { EntityRecord } from '../entities/registry';
import { canPerformCheck } from './inspector';

// KÜO § 3(1).
const MIN_NOTICE_WORKDAYS = 5;

/** Whether fewer than five Werktage lie between the two dates, neither of which counts. */
export function isSurveyNoticeShort(
  announcedOn: string,
  surveyDate: string,
  state: FederalState | null,
): boolean {
  let date = announcedOn;
  let workdayCount = 0;
  while (workdayCount < MIN_NOTICE_WORKDAYS) {
    date = addDays(date, 1);
    if (isStatutoryWorkday(date, state)) workdayCount += 1;
  }
  return surveyDate <= date;
}

/**
 * Whom the notice of `appointment` names: its user or, if they may not survey, all who may. Empty
 * unless it is a survey.
 */
export function listSurveyorNames(
  { tasks, userId }: EntityRecord<'appointment'>,
  users: readonly EntityRecord<'user'>[],
): string[] {
  if (!tasks.includes('survey')) return [];
  const surveyors = users.filter((user) => user.active && canPerformCheck(user, 'survey'));
  const assignee = surveyors.find(({ id }) => id === userId);
  return (assignee ? [assignee] : surveyors).map(({ name }) => name).sort();
}
