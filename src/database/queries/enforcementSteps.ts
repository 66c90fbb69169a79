import {
  addLegacyRequest,
  deriveMailedSteps,
  LETTER_STAGES,
  type Step,
} from '../../domain/enforcement/steps';
import type { ReportType } from '../../domain/entities/document';
import { ENFORCEMENT_STAGES } from '../../domain/entities/enforcementStep';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { getDeliveryStatus, isDelivered } from '../../domain/mail/delivery';
import type { Database } from '../schema';
import { listPropertyRecords } from './records';

interface PropertySteps {
  /** Neither voids nor voided, oldest first, with the defect notices that version 1.0 mailed. */
  steps: Step[];
  /** The steps that queued e-mails will take. */
  queuedSteps: Step[];
  voidedIds: string[];
}

export async function loadEnforcementSteps(
  db: Database,
  ...propertyIds: string[]
): Promise<PropertySteps> {
  const [storedSteps, letters] = await Promise.all([
    listPropertyRecords(db, 'enforcementStep', ...propertyIds),
    db
      .selectFrom('document')
      .selectAll()
      .where('propertyId', 'in', propertyIds)
      .where('reportType', 'in', Object.keys(LETTER_STAGES) as ReportType[])
      .execute(),
  ]);
  const emails = letters.length > 0 ? await listPropertyRecords(db, 'email', ...propertyIds) : [];
  const legacyNotices = letters.filter(({ reportRequest }) => !reportRequest);
  const defects =
    legacyNotices.length > 0 ? await listPropertyRecords(db, 'defect', ...propertyIds) : [];
  const completedNotices = legacyNotices.map((notice) => addLegacyRequest(notice, defects));
  const legacySteps = emails
    .filter(isDelivered)
    .flatMap((email) => deriveMailedSteps(email, completedNotices))
    .filter(({ id }) => !storedSteps.some((step) => step.id === id));

  const getSortKey = ({ date, stage, createdAt, id }: Step): string =>
    [date, ENFORCEMENT_STAGES.indexOf(stage), createdAt, id].join(' ');
  return {
    steps: listEffectiveRecords([...storedSteps, ...legacySteps]).sort((first, second) =>
      getSortKey(first) < getSortKey(second) ? -1 : 1,
    ),
    queuedSteps: emails
      .filter((email) => getDeliveryStatus(email) === 'queued')
      .flatMap((email) => deriveMailedSteps(email, letters)),
    voidedIds: storedSteps.flatMap(({ voidsId }) => voidsId ?? []),
  };
}
