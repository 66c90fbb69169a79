import { createAssignmentFeature } from './assignmentFeature';
import { createBankingFeature } from './bankingFeature';
import { createCertificateFeature } from './certificateFeature';
import { createCheckFeature } from './checkFeature';
import { createDecreeFeature } from './decreeFeature';
import { createEnforcementFeature } from './enforcementFeature';
import type { WorkdayFeature } from './feature';
import { createLetterFeature } from './letterFeature';
import { createMoneyFeature } from './moneyFeature';
import { createMonthEndFeature } from './monthEndFeature';
import { createNoticeFeature } from './noticeFeature';
import { createPlanningFeature } from './planningFeature';
import { createRegisterFeature } from './registerFeature';
import { createWorkFeature } from './workFeature';

export const FEATURE_FACTORIES: (() => WorkdayFeature)[] = [
  createAssignmentFeature,
  createCertificateFeature,
  createWorkFeature,
  // Before the letters, whose server job delivers the reminders that this one queues.
  createNoticeFeature,
  createLetterFeature,
  createMoneyFeature,
  createMonthEndFeature,
  createEnforcementFeature,
  createCheckFeature,
  createPlanningFeature,
  createDecreeFeature,
  createRegisterFeature,
  // Last, because its final check writes to the server.
  createBankingFeature,
];
