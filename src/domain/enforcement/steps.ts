import * as yup from 'yup';
import { toLocalDate } from '../dates/calendarDate';
import { getCreatedAt } from '../documents/versions';
import type { ReportType } from '../entities/document';
import { MATTER_TYPES, type EnforcementStage } from '../entities/enforcementStep';
import { deriveRecordId } from '../entities/recordId';
import type { EntityRecord, EntityValues } from '../entities/registry';
import { dateSchema, uuidSchema } from '../entities/schemas';
import { deriveVoidId } from '../entities/voids';

type StoredDocument = EntityRecord<'document'>;
type StepValues = EntityValues<'enforcementStep'>;

export type Step = StepValues & { id: string };
export type MatterKey = Pick<Step, 'matterType' | 'sourceId' | 'periodEnd'>;
export type Delivery = Pick<Step, 'channel' | 'date'>;

/** What a letter does in one matter once it has gone out. */
type LetterEffect = MatterKey & Pick<Step, 'stage' | 'isDanger' | 'deadline' | 'documentId'>;

export const LETTER_STAGES: Partial<Record<ReportType, EnforcementStage>> = {
  defectNotice: 'notified',
  surveyCertificate: 'notified',
  acceptanceCertificate: 'notified',
  causeCheckCertificate: 'notified',
  breachNotice: 'notified',
  deadlineReminder: 'reminded',
  authorityReport: 'reported',
};

/** The fact by which a letter leaves out a matter of its request. */
export const SETTLED_FACT = 'settled';

// The server stores a request without looking into it.
const letterRequestSchema = yup.object({
  defectIds: yup.array(uuidSchema),
  matters: yup.array(
    yup
      .object({
        matterType: yup.string().oneOf(MATTER_TYPES).defined(),
        sourceId: uuidSchema,
        periodEnd: dateSchema.nullable(),
      })
      .defined(),
  ),
  deadline: dateSchema.optional(),
});

export function toMatterKey({ matterType, sourceId, periodEnd }: MatterKey): MatterKey {
  return { matterType, sourceId, periodEnd };
}

export function formatMatterKey({ matterType, sourceId, periodEnd }: MatterKey): string {
  return [matterType, sourceId, periodEnd].join('/');
}

/** Empty for a document that is no notice, reminder or report. */
export function listLetterEffects({
  id,
  reportRequest,
  shownFacts,
}: StoredDocument): LetterEffect[] {
  const stage = reportRequest && LETTER_STAGES[reportRequest.type];
  if (!stage || !letterRequestSchema.isValidSync(reportRequest, { strict: true })) return [];
  const { defectIds = [], matters = [], deadline = null } = reportRequest;
  const keys: MatterKey[] = [
    ...defectIds.map((sourceId) => ({ matterType: 'defect', sourceId, periodEnd: null }) as const),
    ...matters.map(toMatterKey),
  ];
  const distinctKeys = new Map(keys.map((key) => [formatMatterKey(key), key])).values();
  const isDanger = shownFacts?.isDanger === true;
  return [...distinctKeys]
    .filter((key) => shownFacts?.[formatMatterKey(key)] !== SETTLED_FACT)
    .map((key) => ({ ...key, stage, isDanger, deadline, documentId: id }));
}

/** The steps that `email` takes by carrying any of `documents` to their addressee. */
export function deriveMailedSteps(
  email: EntityRecord<'email'>,
  documents: readonly StoredDocument[],
): Step[] {
  const createdAt = email.sentAt ?? email.createdAt;
  return documents.flatMap((letter) => {
    const { propertyId } = letter;
    const attachment = email.attachments.find(({ recordId }) => recordId === letter.id);
    if (!propertyId || !attachment || attachment.isCopy) return [];
    return listLetterEffects(letter).map((effect): Step => ({
      ...effect,
      id: deriveRecordId(email.id, `${letter.id}/${formatMatterKey(effect)}`),
      propertyId,
      date: toLocalDate(createdAt),
      channel: 'email',
      userId: email.userId,
      voidsId: null,
      createdAt,
    }));
  });
}

/** A notice of version 1.0 does not name its defects. It counts for those open on its day. */
export function addLegacyRequest(
  notice: StoredDocument,
  defects: readonly EntityRecord<'defect'>[],
): StoredDocument {
  const date = toLocalDate(getCreatedAt(notice));
  const defectIds = defects
    .filter(({ propertyId }) => propertyId === notice.propertyId)
    .filter(({ foundOn, closedOn }) => foundOn <= date && (closedOn === null || closedOn >= date))
    .map(({ id }) => id);
  const reportRequest = { type: 'defectNotice', defectIds } as const;
  return { ...notice, reportRequest };
}

/** Its id derives from the step, so that two devices void that once. */
export function buildStepVoid(step: Step, userId: string, createdAt: string): Step {
  const { id, propertyId, stage, isDanger, date, channel, deadline, documentId } = step;
  const values = { propertyId, stage, isDanger, date, channel, deadline, documentId };
  return {
    ...toMatterKey(step),
    ...values,
    id: deriveVoidId(id),
    voidsId: id,
    userId,
    createdAt,
  };
}
