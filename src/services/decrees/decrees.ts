import { listDecrees } from '../../database/queries/decrees';
import { getRecord } from '../../database/queries/records';
import { findCurrentDecree, type Decree } from '../../domain/decrees/decreeHistory';
import { getLegalRemedyText } from '../../domain/decrees/decreeText';
import { backdateRow } from '../../domain/decrees/editRow';
import type { DecreeDraft } from '../../domain/decrees/proposeDecree';
import type { DecreeOrigin } from '../../domain/entities/decree';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { deriveVoidId, hasVoid } from '../../domain/entities/voids';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { storeReport } from '../documents/storeReport';
import { assertMaster } from '../session/assertMaster';
import type { RecordSession, Session } from '../session/session';
import { writeWork, type WorkTransaction } from '../work/workEntries';

export type MasterSession = RecordSession & Pick<Session, 'user'>;

interface Occasion {
  origin: Exclude<DecreeOrigin, 'entered' | 'import'>;
  sourceId?: string;
}

export interface IssuedDecree {
  decree: Decree;
  letter: EntityRecord<'document'>;
}

/** Issues the decree today, in place of the current one, and stores its letter. */
export async function issueDecree(
  transaction: DocumentTransaction,
  draft: DecreeDraft,
  occasion: Occasion,
): Promise<IssuedDecree> {
  const { writer, user, today } = transaction;
  const district = await getRecord(writer.db, 'district', user.districtId);
  const decrees = await listDecrees(writer.db, draft.propertyId);
  const decree = await createDecree(transaction, draft, {
    ...occasion,
    issuedOn: today,
    replacesDecreeId: findCurrentDecree(decrees, draft.unitId)?.id,
    legalRemedyText: getLegalRemedyText(district),
  });
  return {
    decree,
    letter: await storeReport(transaction, { type: 'decree', decreeId: decree.id }),
  };
}

/** Records a decree that was issued outside Kehrtag. One that is older than the current is history. */
export function enterDecree(
  session: MasterSession,
  draft: DecreeDraft,
  issuedOn: string,
): Promise<Decree> {
  return writeWork(session, async (transaction) => {
    const decrees = await listDecrees(transaction.writer.db, draft.propertyId);
    const earlierDecrees = decrees.filter((decree) => decree.issuedOn <= issuedOn);
    const replacesDecreeId = findCurrentDecree(earlierDecrees, draft.unitId)?.id;
    const decreeRows = draft.decreeRows.map((row) => backdateRow(row, issuedOn));
    return createDecree(
      transaction,
      { ...draft, decreeRows },
      { origin: 'entered', issuedOn, replacesDecreeId },
    );
  });
}

/** Takes back a mistaken decree, unless that has been done. The one before it is current again. */
export function voidDecree(session: MasterSession, decree: Decree): Promise<void> {
  const { id, propertyId, unitId, objectNo, issuedOn, origin } = decree;
  return writeWork(session, async ({ writer, user, timestamp }) => {
    assertMaster(user);
    if (hasVoid(await listDecrees(writer.db, propertyId), id)) return;
    await writer.createRecord('decree', {
      id: deriveVoidId(id),
      voidsId: id,
      propertyId,
      unitId,
      objectNo,
      issuedOn,
      origin,
      userId: user.id,
      createdAt: timestamp,
    });
  });
}

function createDecree(
  { writer, user, timestamp }: WorkTransaction & Pick<Session, 'user'>,
  draft: DecreeDraft,
  issue: Omit<EntityInput<'decree'>, keyof DecreeDraft | 'createdAt'>,
): Promise<Decree> {
  assertMaster(user);
  return writer.createRecord('decree', {
    ...draft,
    ...issue,
    userId: user.id,
    createdAt: timestamp,
  });
}
