import { toLocalDate } from '../../domain/dates/calendarDate';
import type { Platform } from '../../ports/platform';
import type { Session } from '../session/session';

export interface FindingsSession extends Pick<Session, 'store'> {
  user: Pick<Session['user'], 'id'>;
  platform: Pick<Platform, 'clock'>;
}

export function getCurrentDate({ platform }: FindingsSession): string {
  return toLocalDate(platform.clock.getNow());
}
