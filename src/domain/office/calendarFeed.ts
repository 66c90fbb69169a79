import { createRecordLabels } from '../../i18n/recordLabels';
import { formatStreetLine, type Address } from '../addresses/addressFormat';
import type { DocumentLanguage } from '../entities/district';
import { joinDetails } from '../text/joinDetails';

export interface CalendarFeedStatus {
  /** Null while the feed is off. Each new address has a new id. */
  feedId: string | null;
}

export interface CreatedCalendarFeed {
  feedId: string;
  /** Holds the feed's secret, which the server does not keep. */
  path: string;
}

/** Names no customer, because calendar providers store it. */
export function buildEventTitle(
  appointment: Address & { tasks: string[] },
  language: DocumentLanguage,
): string {
  const taskLabels = appointment.tasks.map(createRecordLabels(language).getTaskLabel);
  return joinDetails([formatStreetLine(appointment), taskLabels.join(', ')]);
}
