import { DAY_MS } from '../../../../src/domain/dates/durations';
import type { EntityValues } from '../../../../src/domain/entities/registry';
import { AppError } from '../../../../src/domain/errors/appError';
import type { RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';

/** A closing is final, so a device with a wrong clock must not close the running year. */
export function checkYearEnded({ unit }: PushContext, { values }: RecordState): void {
  const { year } = values as EntityValues<'registerClosing'>;
  // A day's tolerance covers every time zone.
  if (unit.now.getTime() + DAY_MS >= Date.UTC(year + 1, 0, 1)) return;
  throw new AppError('yearNotEnded', `registerClosing.year ${year} has not ended`);
}
