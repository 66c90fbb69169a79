import type PgBoss from 'pg-boss';
import { authFeature } from './auth/feature';
import { bankingFeature } from './banking/feature';
import { deleteFeedsOfInactiveUsers } from './calendarFeed/calendarFeeds';
import { calendarFeedFeature } from './calendarFeed/feature';
import { exportsFeature } from './exports/feature';
import { filesFeature } from './files/feature';
import { healthFeature } from './health/feature';
import { historyFeature } from './history/feature';
import { importFeature } from './import/feature';
import { mailFeature } from './mail/feature';
import { createMailListener } from './mail/mailQueue';
import { noticesFeature } from './notices/feature';
import { officeFeature } from './office/feature';
import { deleteKeysOfFormerMasters } from './office/officeKeys';
import { pruningFeature } from './pruning/feature';
import { pushFeature } from './push/feature';
import { recordAppointmentEvents, recordReplyEvents } from './push/recordAppointmentEvents';
import { recordArchiveFeature } from './recordArchive/feature';
import { syncFeature } from './sync/feature';
import type { WriteListener } from './sync/listeners';
import { teamFeature } from './team/feature';

export const FEATURES = [
  healthFeature,
  authFeature,
  teamFeature,
  syncFeature,
  pushFeature,
  filesFeature,
  mailFeature,
  noticesFeature,
  importFeature,
  officeFeature,
  calendarFeedFeature,
  exportsFeature,
  bankingFeature,
  historyFeature,
  recordArchiveFeature,
  pruningFeature,
];

/** What the features do inside each write's transaction. */
export function createWriteListeners(jobs: PgBoss): WriteListener[] {
  return [
    { onRecordsWritten: { appointment: recordAppointmentEvents, noticeReply: recordReplyEvents } },
    createMailListener(jobs),
    { onRecordsWritten: { user: deleteFeedsOfInactiveUsers } },
    { onRecordsWritten: { user: deleteKeysOfFormerMasters } },
  ];
}
