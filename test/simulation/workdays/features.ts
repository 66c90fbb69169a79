import { createAssignmentFeature } from './assignmentFeature';
import { createCertificateFeature } from './certificateFeature';
import type { WorkdayFeature } from './feature';
import { createLetterFeature } from './letterFeature';
import { createMoneyFeature } from './moneyFeature';
import { createWorkFeature } from './workFeature';

export const FEATURE_FACTORIES: (() => WorkdayFeature)[] = [
  createAssignmentFeature,
  createCertificateFeature,
  createWorkFeature,
  createLetterFeature,
  createMoneyFeature,
];
