import { deriveMailedSteps } from '../../src/domain/enforcement/steps';
import type { EntityRecord } from '../../src/domain/entities/registry';
import type { DistrictWriter } from '../sync/districtWriter';

/** Records the notices, reminders and reports that a sent e-mail carried. It is safe to repeat. */
export async function recordMailedSteps(
  writer: DistrictWriter,
  email: EntityRecord<'email'>,
): Promise<void> {
  for (const { entity, recordId } of email.attachments) {
    const letter = entity === 'document' ? await writer.findRecord(entity, recordId) : null;
    if (!letter) continue;
    for (const step of deriveMailedSteps(email, [letter])) {
      if (await writer.findRecord('enforcementStep', step.id)) continue;
      await writer.createRecord('enforcementStep', step);
    }
  }
}
