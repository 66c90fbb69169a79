import { isOpenToEmployees } from '../../../../src/domain/enforcement/rights';
import {
  formatMatterKey,
  listLetterEffects,
  type Step,
} from '../../../../src/domain/enforcement/steps';
import type { EntityRecord } from '../../../../src/domain/entities/registry';
import { AppError } from '../../../../src/domain/errors/appError';
import { toRecord, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';

/** An employee voids only their own steps, and takes a master's step only by sending its letter. */
export async function checkStepPermitted(push: PushContext, state: RecordState): Promise<void> {
  const { unit, principal } = push;
  // A device's copies include the steps of colleagues.
  if (principal.role === 'master' || unit.recovery) return;
  const step = toRecord(state) as Step;
  const isPermitted = step.voidsId
    ? (await unit.cache.getState('enforcementStep', step.voidsId)).values.userId ===
      principal.userId
    : isOpenToEmployees(step) || (await isStatedByLetter(push, step));
  if (!isPermitted) {
    throw new AppError(
      'forbidden',
      `Employee ${principal.userId} may not record the stage ${step.stage} of a ${step.matterType}`,
    );
  }
}

async function isStatedByLetter({ unit }: PushContext, step: Step): Promise<boolean> {
  if (!step.documentId) return false;
  const letter = toRecord(await unit.cache.getState('document', step.documentId));
  return listLetterEffects(letter as EntityRecord<'document'>).some(
    (effect) => effect.stage === step.stage && formatMatterKey(effect) === formatMatterKey(step),
  );
}
