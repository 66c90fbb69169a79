import type { Random } from '../../dev/demo/random';
import type { UntypedRecord } from '../../src/database/sync/recordRows';
import { requeueOperation } from '../../src/database/sync/refusedOperations';
import { listConflicts, listOperations } from '../../src/database/sync/statusQueries';
import { proposeAppointmentUserId } from '../../src/domain/district/loan';
import { deriveRecordId } from '../../src/domain/entities/recordId';
import type { EntityName, EntityRecord } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import {
  applyOperationAgain,
  discardOperation,
  keepMyValues,
  takeTheirValues,
} from '../../src/services/sync/syncActions';
import { beginWork, leaveProperty } from '../../src/services/visits/visitPresence';
import { buildTestHouse, buildTestPath } from '../support/testRecords';
import type { ChangeLedger } from './changeLedger';
import type { SimulatedDevice } from './simulatedDevice';
import { FORM_ENTITIES } from './simulatedForms';

// The fields that take a write's marker. A new record gets it in the first.
const MARKER_FIELDS = {
  property: ['notes', 'accessNotes'],
  unit: ['notes'],
  contact: ['phone', 'mobile'],
  appointment: ['notes'],
  installation: ['notes', 'maker'],
  measurement: ['notes'],
  document: ['title'],
  invoice: ['notes'],
} as const;
type MarkedEntity = keyof typeof MARKER_FIELDS;
const MARKED_ENTITIES = Object.keys(MARKER_FIELDS) as MarkedEntity[];
// Half of all edits go to these, so that devices collide often.
const CONTENDED_ENTITIES: MarkedEntity[] = ['contact', 'appointment', 'document'];

const ACTION_WEIGHTS = {
  createRecord: 22,
  editRecord: 50,
  typeIntoForm: 20,
  saveForm: 10,
  deleteRecord: 8,
  reassignProperty: 12,
  handOverAppointment: 14,
  beginVisit: 8,
  leaveProperty: 4,
  issueInvoice: 6,
  drawStroke: 6,
  resolveRefusedOperation: 12,
  resolveConflict: 10,
};

// The store rejects a write with these codes, so nothing was saved.
const LOCAL_REFUSAL_CODES = [
  'recordFinal',
  'propertyHasSignedDocuments',
  'recordNotFound',
  'propertyNotLoaded',
];

/** What a user does on one device, through the app's own store and services. */
export class UserActions {
  constructor(
    private readonly device: SimulatedDevice,
    private readonly ledger: ChangeLedger,
    private readonly random: Random,
  ) {}

  /** Returns the action's name and the record it concerned, or null if it was not possible. */
  async performRandomAction(): Promise<{ name: string; recordId: string } | null> {
    const name = this.random.pickWeighted(ACTION_WEIGHTS);
    try {
      const recordId = await this[name]();
      return recordId ? { name, recordId } : null;
    } catch (error) {
      if (error instanceof AppError && LOCAL_REFUSAL_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  private async createRecord(): Promise<string | undefined> {
    const { app } = this.device;
    const entity = this.random.pickItem(MARKED_ENTITIES);
    const references = await this.pickReferences(entity);
    if (!references) return;
    const template = buildTestHouse(app.user.id, app.platform.cryptography.createUuid)[entity];
    const [field] = MARKER_FIELDS[entity];
    return this.saveMarker(entity, { id: template.id }, field, async (marker) => {
      const input = { ...template, ...references, ...(await this.saveFile(entity, marker)) };
      await app.createRecord(entity, { ...input, [field]: marker });
    });
  }

  private async editRecord(): Promise<string | undefined> {
    const entity = this.random.pickItem(
      this.random.getBoolean(0.5) ? CONTENDED_ENTITIES : MARKED_ENTITIES,
    );
    const record = await this.pickRecord(entity);
    if (!record) return;
    const field = this.random.pickItem(MARKER_FIELDS[entity]);
    const changes =
      entity === 'appointment' && this.random.getBoolean(0.3) ? { status: 'done' } : {};
    return this.saveMarker(entity, record, field, async (marker) => {
      await this.device.app.updateRecord(entity, record.id, {
        ...changes,
        [field]: marker,
      });
    });
  }

  private async typeIntoForm(): Promise<string | undefined> {
    const entity = this.random.pickItem(FORM_ENTITIES);
    const record = await this.pickRecord(entity);
    if (record) await this.device.forms.typeMarker(entity, record, this.ledger.createMarker());
    return record?.id;
  }

  private saveForm(): Promise<string | undefined> {
    return this.device.forms.saveRandomInput(this.ledger);
  }

  private async deleteRecord(): Promise<string | undefined> {
    const entity = this.random.pickItem(MARKED_ENTITIES);
    const record = await this.pickRecord(entity);
    if (!record) return;
    await this.ledger.trackUserAction(this.device, () =>
      this.device.app.deleteRecord(entity, record.id),
    );
    this.ledger.addDeletion({ device: this.device, recordId: record.id });
    return record.id;
  }

  private async reassignProperty(): Promise<string | undefined> {
    const { app } = this.device;
    const property = await this.pickRecord('property');
    const user = await this.pickRecord('user');
    if (app.user.role !== 'master' || !property || !user) return;
    return this.saveMarker('property', property, 'accessNotes', (accessNotes) =>
      app.updateRecord('property', property.id, { assignedUserId: user.id, accessNotes }),
    );
  }

  private async handOverAppointment(): Promise<string | undefined> {
    const { app } = this.device;
    const appointment = await this.pickRecord('appointment');
    const user = await this.pickRecord('user');
    if (app.user.role !== 'master' || !appointment || !user) return;
    return this.saveMarker('appointment', appointment, 'notes', (notes) =>
      app.updateRecord('appointment', appointment.id, { userId: user.id, notes }),
    );
  }

  private async beginVisit(): Promise<string | undefined> {
    const property = await this.pickRecord('property');
    if (property) await beginWork(this.device.app, property.id);
    return property?.id;
  }

  private async leaveProperty(): Promise<string | undefined> {
    const { device, ledger } = this;
    const property = await this.pickRecord('property');
    if (!property) return;
    await ledger.trackUserAction(device, () => leaveProperty(device.app, property.id));
    return property.id;
  }

  private async issueInvoice(): Promise<string | undefined> {
    const { app } = this.device;
    const draft = await this.pickRecord('invoice');
    if (draft?.status !== 'draft') return;
    const { invoice } = buildTestHouse(app.user.id, app.platform.cryptography.createUuid);
    const values = { ...invoice, propertyId: draft.propertyId as string, number: invoice.id };
    return this.saveMarker('invoice', { id: invoice.id }, 'notes', (notes) =>
      app.store.write(async (writer) => {
        await writer.createRecord('invoice', { ...values, status: 'issued', notes });
        await writer.deleteRecord('invoice', draft.id);
      }),
    );
  }

  private async drawStroke(): Promise<string | undefined> {
    const { app } = this.device;
    const property = await this.pickRecord('property');
    if (!property) return;
    const id = deriveRecordId(property.id, 'roofSketch');
    const sketch = await app.findRecord('roofSketch', id);
    return this.saveMarker('roofSketch', { id }, 'paths', (marker) => {
      const paths = [...(sketch?.paths ?? []), buildTestPath(marker)];
      return sketch
        ? app.updateRecord('roofSketch', id, { paths })
        : app.createRecord('roofSketch', { id, propertyId: property.id, paths });
    });
  }

  private async resolveRefusedOperation(): Promise<string | undefined> {
    const { app } = this.device;
    const operations = await listOperations(app.store.db, ['refused', 'superseded'], 100);
    if (operations.length === 0) return;
    const { id, status, recordId } = this.random.pickItem(operations);
    if (this.random.getBoolean(0.3)) {
      await this.ledger.trackUserAction(this.device, () => discardOperation(app, id));
    } else if (status === 'superseded') {
      this.ledger.addReportedConflict(await app.findRecord('appointment', recordId));
      await applyOperationAgain(app, id);
    } else {
      await app.store.write(({ db }) => requeueOperation(db, app.platform.cryptography, id));
    }
    return recordId;
  }

  private async resolveConflict(): Promise<string | undefined> {
    const { app } = this.device;
    const [conflict] = await listConflicts(app.store.db, 1);
    if (!conflict) return;
    if (this.random.getBoolean(0.5)) {
      await keepMyValues(app, conflict.id);
      if (conflict.supersededValues) this.ledger.addRepeatedValues(conflict.myValues);
    } else {
      await takeTheirValues(app, conflict.id);
      this.ledger.addRepeatedValues(conflict.theirValues);
    }
    return conflict.recordId;
  }

  private async saveMarker(
    entity: EntityName,
    record: { id: string } & Record<string, unknown>,
    field: string,
    write: (marker: string) => Promise<unknown>,
  ): Promise<string> {
    const { device, ledger } = this;
    const marker = ledger.createMarker();
    await ledger.trackUserAction(device, () => write(marker));
    ledger.addWrite({
      device,
      entity,
      recordId: record.id,
      field,
      marker,
      seenValue: record[field],
    });
    return record.id;
  }

  private async saveFile(entity: MarkedEntity, marker: string): Promise<{ pdfUri?: string }> {
    if (entity !== 'document') return {};
    return { pdfUri: await this.device.app.files.saveFile(Buffer.from(marker), 'pdf') };
  }

  private async pickReferences(entity: MarkedEntity): Promise<object | undefined> {
    if (entity === 'property') return {};
    if (entity === 'measurement') {
      const installation = await this.pickRecord('installation');
      return (
        installation && { propertyId: installation.propertyId, installationId: installation.id }
      );
    }
    const unit = entity === 'contact' && (await this.pickRecord('unit'));
    if (unit) return { propertyId: unit.propertyId, unitId: unit.id };
    const property = await this.pickRecord('property');
    if (!property) return;
    return {
      propertyId: property.id,
      ...(entity === 'appointment' && {
        userId: proposeAppointmentUserId(
          this.device.app.user,
          property as EntityRecord<'property'>,
        ),
      }),
    };
  }

  private async pickRecord(entity: EntityName): Promise<UntypedRecord | undefined> {
    const records = await this.device.app.store.db
      .selectFrom(entity)
      .selectAll()
      .orderBy('id')
      .execute();
    return records.length > 0 ? this.random.pickItem(records) : undefined;
  }
}
