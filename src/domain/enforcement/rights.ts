import type { Step } from './steps';

/** Any sweep notifies a defect and reports a danger (SchfHwG § 5). All else is the master's. */
export function isOpenToEmployees({
  matterType,
  stage,
  isDanger,
}: Pick<Step, 'matterType' | 'stage' | 'isDanger'>): boolean {
  if (matterType !== 'defect' && matterType !== 'shutdown') return false;
  return stage === 'notified' || (stage === 'reported' && isDanger);
}
