import { isDeleted, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';
import { flagConcurrentDecree } from './decrees';
import { flagSecondSuccessor } from './documentVersions';
import { flagDuplicateProperty } from './duplicateProperties';
import { checkStepPermitted } from './enforcementSteps';
import { flagImpossibleDate } from './impossibleDates';
import { unmarkOtherRecipients } from './invoiceRecipient';
import { applyInvoiceRules } from './invoices';
import { alignWithMeasurement, applyCorrection } from './measurementCorrections';
import { enforceLimits } from './measurementLimits';
import { applyPaymentRules } from './payments';
import { checkYearEnded } from './registerClosings';
import { flagCheckBreaches } from './statutoryChecks';
import { applyVisit } from './visits';

/** Enforces what a device cannot, because it may not have seen the other records involved. */
export async function applyRecordRules(
  push: PushContext,
  before: RecordState | null,
  after: RecordState,
): Promise<void> {
  const earlierValues = before && !isDeleted(before) ? before.values : null;
  if (after.entity === 'property' && !push.unit.recovery) {
    await flagDuplicateProperty(push, earlierValues, after);
  }
  if (after.entity === 'measurement') await enforceLimits(push, earlierValues, after);
  await flagImpossibleDate(push, earlierValues, after);
  if (after.entity === 'invoice') await applyInvoiceRules(push, earlierValues, after);
  // A copy that is recovered after a restore has been through these two rules before.
  if (after.entity === 'measurement' && earlierValues && !push.unit.recovery) {
    await applyCorrection(push, earlierValues, after.recordId);
  }
  if (after.entity === 'contact' && !push.unit.recovery) {
    await unmarkOtherRecipients(push, earlierValues, after);
  }
  if (earlierValues) return;
  if (after.entity === 'decree') await flagConcurrentDecree(push, after);
  if (after.entity === 'document') await flagSecondSuccessor(push, after);
  if (after.entity === 'defect' && !push.unit.recovery) await alignWithMeasurement(push, after);
  // After a restore, what followed from a visit comes back with the copies of those records.
  if (after.entity === 'visit' && !push.unit.recovery) await applyVisit(push, after);
  if (after.entity === 'statutoryCheck' && !push.unit.recovery) {
    await flagCheckBreaches(push, after);
  }
  if (after.entity === 'payment') await applyPaymentRules(push, after);
  if (after.entity === 'enforcementStep') await checkStepPermitted(push, after);
  if (after.entity === 'registerClosing') checkYearEnded(push, after);
}
