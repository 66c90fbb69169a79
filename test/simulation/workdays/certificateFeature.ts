import assert from 'node:assert/strict';
import { listPropertyRecords } from '../../../src/database/queries/records';
import { saveSweepSignature } from '../../../src/database/queries/sweepSignature';
import { markRemainingOk } from '../../../src/domain/measurement/checkItems';
import { createEmptyEntry } from '../../../src/domain/measurement/measurementEntry';
import { resolveLimits } from '../../../src/domain/measurement/resolveLimits';
import { writeDocuments } from '../../../src/services/documents/documentTransaction';
import { storeReport } from '../../../src/services/documents/storeReport';
import { updateInstallation } from '../../../src/services/installations/installations';
import { queueForAddressees } from '../../../src/services/mail/queueEmail';
import { saveMeasurement } from '../../../src/services/measurement/measurements';
import { SIGNATURE } from '../../support/documentFixture';
import { toReference } from '../../support/letterFixture';
import type { ActionContext, FinalState, WorkdayFeature } from './feature';

// A loss of 9.6 %, which passes up to 50 kW and fails above.
const TEXTS = { o2_pct: '4', co_ppm: '12', flueTemp_C: '220', ambientTemp_C: '20' };
const OUTPUTS_KW = [20, 40, 60];

async function pickBoiler({ session, propertyId, random }: ActionContext) {
  const installations = await listPropertyRecords(session.store.db, 'installation', propertyId);
  const boilers = installations.filter(({ fuel }) => fuel === 'naturalGas');
  return boilers.length > 0 ? random.pickItem(boilers) : null;
}

async function changeOutput(context: ActionContext) {
  const boiler = await pickBoiler(context);
  if (!boiler) return null;
  await updateInstallation(context.session, boiler, {
    nominalKw: context.random.pickItem(OUTPUTS_KW),
  });
  return boiler.id;
}

async function certifyAndMail(context: ActionContext) {
  const { session, propertyId, random } = context;
  const boiler = await pickBoiler(context);
  if (!boiler) return null;
  if (random.getBoolean(0.5)) await saveSweepSignature(session, SIGNATURE.svgPath);

  const type = random.pickItem(['routine', 'flueInspection'] as const);
  const checkResults = markRemainingOk(type, {}, boiler);
  const entry = {
    ...createEmptyEntry(null),
    installationId: boiler.id,
    texts: TEXTS,
    checkResults,
  };
  const { id: measurementId } = await saveMeasurement(session, { type, entry });
  await writeDocuments(session, async (transaction) => {
    const certificate = await storeReport(transaction, {
      type: 'measurementCertificate',
      measurementId,
    });
    await queueForAddressees(transaction, propertyId, [toReference(certificate)]);
  });
  return measurementId;
}

async function checkFinalState({ recordsById }: FinalState) {
  for (const { entity, row } of recordsById.values()) {
    if (entity === 'email') {
      for (const { recordId } of row.attachments) {
        assert.ok(
          !recordsById.get(recordId)?.row.awaitedSignerId,
          `email ${row.id} attaches the unsigned document ${recordId}`,
        );
      }
    }
    if (entity === 'measurement' && row.appliance) {
      assert.deepEqual(
        row.limits.quantities.loss_pct,
        resolveLimits(row.appliance).quantities.loss_pct,
        `the loss limit of measurement ${row.id} does not follow from its appliance data`,
      );
    }
  }
}

export function createCertificateFeature(): WorkdayFeature {
  return {
    actions: {
      certifyAndMail: { weight: 8, perform: certifyAndMail },
      changeOutput: { weight: 4, perform: changeOutput },
    },
    checkFinalState,
  };
}
