import { listEffectiveDecrees, type Decree } from '../decrees/decreeHistory';
import { listFireplacesInScope } from '../decrees/proposeDecree';
import { listRequiredWork } from '../decrees/requiredWork';
import type { AddressBook } from '../documents/addressee';
import type { EntityRecord } from '../entities/registry';
import { listOwnerShares, type OwnerShare } from './ownerShares';
import { getFirstPartId, type StatutoryCheck } from './surveyHistory';

interface DecreedHouse extends AddressBook {
  installations: readonly EntityRecord<'installation'>[];
  /** With the voids and the voided ones. */
  decrees: readonly Decree[];
}

export function isDecreeOfCheck({ sourceId }: Decree, part: StatutoryCheck): boolean {
  return sourceId === getFirstPartId(part);
}

/** The effective decrees that name the check or are no older than its record `part`, oldest first. */
export function listFollowingDecrees(part: StatutoryCheck, { decrees }: DecreedHouse): Decree[] {
  return listEffectiveDecrees(decrees).filter(
    (decree) => isDecreeOfCheck(decree, part) || decree.issuedOn >= part.date,
  );
}

/**
 * Whether the share's owner needs a decree besides `followingDecrees`. One that set a flat's work
 * before the flat was sold binds its new owner: SchfHwG § 14a(5).
 */
export function isDecreeDue(
  share: OwnerShare,
  followingDecrees: readonly Decree[],
  house: DecreedHouse,
  today: string,
): boolean {
  const hasOwnDecree = followingDecrees.some(({ unitId }) => unitId === share.unitId);
  if (hasOwnDecree || !requiresDecree(share)) return false;
  const rows = followingDecrees.flatMap(({ decreeRows }) => decreeRows);
  return (
    listRequiredWork(listFireplacesInScope(house, share.unitId, today), rows, today).length > 0
  );
}

/** Whether a decree is due to an owner whose share of the check `parts` is complete. */
export function lacksDecree(
  parts: readonly StatutoryCheck[],
  house: DecreedHouse,
  today: string,
): boolean {
  return listOwnerShares(parts, { ...house, defects: [] }, today)
    .filter(({ openInstallations }) => openInstallations.length === 0)
    .some((share) => isDecreeDue(share, listFollowingDecrees(share.lastPart, house), house, today));
}

/** SchfHwG § 14a(1) and (4). */
function requiresDecree({ parts, lastPart: { kind, result, usedForm } }: OwnerShare): boolean {
  if (parts.every(({ installationResults }) => installationResults.length === 0)) return false;
  if (kind === 'acceptance') return result !== 'refused' && (usedForm?.isFinalStage ?? true);
  return kind === 'survey';
}
