import { listMatters } from '../../src/database/queries/matters';
import { getRecord } from '../../src/database/queries/records';
import { toTimestamp } from '../../src/domain/dates/calendarDate';
import type { EnforcementStage, MatterType } from '../../src/domain/entities/enforcementStep';
import type { EntityInput, EntityName, EntityValues } from '../../src/domain/entities/registry';
import type { Platform } from '../../src/ports/platform';
import { recordLetterDelivery } from '../../src/services/enforcement/enforcementSteps';
import { prepareMatterLetter } from '../../src/services/enforcement/matterLetters';
import { createDocumentFixture } from './documentFixture';
import { buildTestDecree, buildTestRow } from './testDecrees';

export const AUTHORITY = {
  authorityName: 'Landratsamt Nord',
  authorityStreet: 'Amtsplatz 1',
  authorityPostcode: '22041',
  authorityCity: 'Hamburg',
  authorityEmail: 'aufsicht@example.com',
};

export const STOVE = { kind: 'fireplace', fuel: 'wood', applianceType: 'singleRoom' } as const;

export type EnforcementFixture = Awaited<ReturnType<typeof createEnforcementFixture>>;

/** A master's device on 1 June 2026, with the authority and one house, whose owner is on file. */
export async function createEnforcementFixture(overrides: Partial<Platform> = {}) {
  const calendar = { today: '2026-06-01' };
  const clock = { getNow: () => new Date(toTimestamp(calendar.today, '10:00')) };
  const fixture = await createDocumentFixture({ ...overrides, clock });
  const { session, propertyId, addRecord } = fixture;
  const { db } = session.store;

  const updateRecord = <Name extends EntityName>(
    entity: Name,
    id: string,
    changes: Partial<EntityValues<Name>>,
  ) => session.store.write((writer) => writer.updateRecord(entity, id, changes));
  await updateRecord('district', session.user.districtId, AUTHORITY);
  await updateRecord('contact', fixture.contactId, { role: 'owner', email: 'erika@example.com' });

  async function findMatter({ id }: { id: string }, type?: MatterType) {
    const matters = await listMatters(db, calendar.today, propertyId);
    return matters.find(
      ({ sourceId, matterType }) => sourceId === id && matterType === (type ?? matterType),
    );
  }

  async function prepareLetter(source: { id: string }, stage: EnforcementStage) {
    return getRecord(
      db,
      'document',
      await prepareMatterLetter(session, (await findMatter(source))!, stage),
    );
  }

  return {
    ...fixture,
    db,
    calendar,
    updateRecord,
    findMatter,
    prepareLetter,

    async postLetter(source: { id: string }, stage: EnforcementStage) {
      const letter = await prepareLetter(source, stage);
      await recordLetterDelivery(session, letter, { channel: 'post', date: calendar.today });
      return letter;
    },

    /** It is overdue. */
    addDefect: (values: Partial<EntityInput<'defect'>> = {}) =>
      addRecord('defect', {
        area: 'chimney',
        severity: 'major',
        text: 'Riss im Schornstein',
        foundOn: '2026-04-01',
        deadline: '2026-05-13',
        ...values,
      }),

    addBreach: (values: Partial<EntityInput<'energyLawCheck'>> = {}) =>
      addRecord('energyLawCheck', {
        item: 'pipeInsulation',
        status: 'notMet',
        checkedOn: '2026-06-01',
        deadline: '2026-09-01',
        ...values,
      }),

    addOldStove: () => addRecord('installation', { ...STOVE, ratingPlateOn: '1988-05-01' }),

    /** Fireplaces, one for each of `unitIds`, whose sweep until 30 April another firm has not proved. */
    async addUnprovenStoves(
      unitIds: (string | null)[] = [null],
      decreeValues: Partial<EntityInput<'decree'>> = {},
    ) {
      const stoves = [];
      for (const unitId of unitIds) {
        stoves.push(
          await addRecord('installation', { ...STOVE, unitId, commissionedOn: '2025-01-01' }),
        );
      }
      await addRecord(
        'decree',
        buildTestDecree(propertyId, [buildTestRow(stoves.map(({ id }) => id))], decreeValues),
      );
      await updateRecord('property', propertyId, { outsideFirm: 'Kaminkehrer Huber' });
      return stoves;
    },

    async addCheck(
      values: Partial<EntityInput<'statutoryCheck'>>,
      result: 'noDefects' | 'shutDown' = 'noDefects',
    ) {
      const { id: installationId } = await addRecord('installation', {
        ...STOVE,
        commissionedOn: '2025-01-01',
      });
      const reason = result === 'shutDown' ? 'Abgasrückstau' : null;
      return addRecord('statutoryCheck', {
        kind: 'survey',
        date: calendar.today,
        userId: session.user.id,
        inspectorName: session.user.name,
        inspectorPosition: 'master',
        installationResults: [{ installationId, kind: 'fireplace', result, reason }],
        createdAt: clock.getNow().toISOString(),
        ...values,
      });
    },
  };
}
