import { authFeature } from './auth/feature';
import { calendarFeedFeature } from './calendarFeed/feature';
import { exportsFeature } from './exports/feature';
import type { ServerFeature } from './feature';
import { filesFeature } from './files/feature';
import { historyFeature } from './history/feature';
import { importFeature } from './import/feature';
import { mailFeature } from './mail/feature';
import { officeFeature } from './office/feature';
import { pushFeature } from './push/feature';
import { syncFeature } from './sync/feature';
import { teamFeature } from './team/feature';

export const FEATURES: readonly ServerFeature[] = [
  authFeature,
  teamFeature,
  syncFeature,
  pushFeature,
  filesFeature,
  mailFeature,
  importFeature,
  officeFeature,
  calendarFeedFeature,
  exportsFeature,
  historyFeature,
];
