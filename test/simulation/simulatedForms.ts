import assert from 'node:assert';
import type { Random } from '../../dev/demo/random';
import type { UntypedRecord } from '../../src/database/sync/recordRows';
import { listConflicts } from '../../src/database/sync/statusQueries';
import type { EntityName } from '../../src/domain/entities/registry';
import type { UntypedValues } from '../../src/domain/entities/validation';
import { pickFields } from '../../src/domain/sync/recordValues';
import { openFormDraft, type FormDraft } from '../../src/services/drafts/formDraft';
import type { ChangeLedger } from './changeLedger';
import type { SimulatedDevice } from './simulatedDevice';

const FORM_FIELDS = {
  property: ['notes', 'accessNotes'],
  contact: ['phone', 'mobile'],
  appointment: ['notes'],
} as const;
export type FormEntity = keyof typeof FORM_FIELDS;
export const FORM_ENTITIES = Object.keys(FORM_FIELDS) as FormEntity[];

/** What a user has typed and not saved, kept apart from the app. */
interface UnsavedInput {
  entity: FormEntity;
  recordId: string;
  markers: Record<string, string>;
  /** What each field showed before the user first typed into it. */
  seenValues: UntypedValues;
  /** Null once the form was left, or the app ended. */
  openForm: FormDraft<UntypedValues> | null;
}

/** The editors of one device, whose input stays unsaved while other steps run. */
export class SimulatedForms {
  private readonly inputsByRecordId = new Map<string, UnsavedInput>();

  constructor(
    private readonly device: SimulatedDevice,
    private readonly random: Random,
  ) {}

  async typeMarker(entity: FormEntity, record: UntypedRecord, marker: string): Promise<void> {
    const emptyInput = { entity, recordId: record.id, markers: {}, seenValues: {}, openForm: null };
    const input: UnsavedInput = this.inputsByRecordId.get(record.id) ?? emptyInput;
    const form = input.openForm ?? (await this.openForm(input, record));
    const field = this.random.pickItem(FORM_FIELDS[entity]);
    input.seenValues = { [field]: form.baseValues[field], ...input.seenValues };
    input.markers = { ...input.markers, [field]: marker };
    input.openForm = this.random.getBoolean(0.5) ? form : null;
    this.inputsByRecordId.set(record.id, input);
    await form.save({ ...form.baseValues, ...input.markers });
  }

  /** Returns the id of the saved record. */
  async saveRandomInput(ledger: ChangeLedger): Promise<string | undefined> {
    const inputs = [...this.inputsByRecordId.values()];
    return inputs.length > 0 ? this.saveInput(this.random.pickItem(inputs), ledger) : undefined;
  }

  async saveAllInputs(ledger: ChangeLedger): Promise<void> {
    for (const input of this.inputsByRecordId.values()) await this.saveInput(input, ledger);
  }

  closeAllForms(): void {
    for (const input of this.inputsByRecordId.values()) input.openForm = null;
  }

  private async saveInput(input: UnsavedInput, ledger: ChangeLedger): Promise<string | undefined> {
    const { device } = this;
    const { entity, recordId, markers, seenValues } = input;
    const record = await device.app.findRecord<EntityName>(entity, recordId);
    if (!record) return;
    const { store } = (input.openForm ?? (await this.openForm(input, record))).bindSession(
      device.app,
    );
    await ledger.trackUserAction(device, () =>
      store.write((writer) => writer.updateRecord(entity, recordId, markers)),
    );
    this.inputsByRecordId.delete(recordId);
    for (const [field, marker] of Object.entries(markers)) {
      ledger.addWrite({ device, entity, recordId, field, marker, seenValue: seenValues[field] });
    }
    return recordId;
  }

  private async openForm({ entity, markers }: UnsavedInput, record: UntypedRecord) {
    const { name, app } = this.device;
    const baseValues = pickFields(record, FORM_FIELDS[entity]);
    const form = await openFormDraft(app.store.db, `${entity}:${record.id}`, baseValues, record);
    assert.deepEqual(
      form.initialValues,
      { ...baseValues, ...markers },
      `Wrong draft: ${name}'s form of ${record.id} does not show exactly the unsaved input`,
    );
    return form;
  }
}

/** Resolving a conflict replaces the stored text, so its card must show that text. */
export async function checkConflictCards({ name, app }: SimulatedDevice): Promise<void> {
  for (const { entity, recordId, myValues, theirValues } of await listConflicts(
    app.store.db,
    1000,
  )) {
    const record = await app.findRecord(entity, recordId);
    for (const [field, value] of Object.entries(pickFields(record ?? {}, Object.keys(myValues)))) {
      assert(
        typeof value !== 'string' || [myValues[field], theirValues[field]].includes(value),
        `Outdated conflict: ${name} is not shown the ${field} of ${recordId}`,
      );
    }
  }
}
