import { createHash } from 'node:crypto';
import { v4 as createUuid } from 'uuid';
import { addDays } from '../../src/domain/dates/calendarDate';
import type { EntityInput, EntityName, RecordBatch } from '../../src/domain/entities/registry';
import type { UserRole } from '../../src/domain/entities/user';
import { buildFileKey, type FileExtension } from '../../src/domain/files/fileKey';
import { createRandom, type Random } from './random';

export interface DemoUser {
  id: string;
  name: string;
  role: UserRole;
}

export interface DistrictOptions {
  /** The number of properties. */
  size: number;
  seed: number;
  /** `YYYY-MM-DD`. */
  today: string;
  districtId: string;
  users: readonly DemoUser[];
  /** Receives each file that the records refer to. */
  onFile?(fileKey: string, bytes: Uint8Array): void;
}

export type DemoRecord<Name extends EntityName> = EntityInput<Name> & { id: string };

/** A property with the records that the features build on. */
export interface DemoHouse {
  property: DemoRecord<'property'>;
  units: DemoRecord<'unit'>[];
  /** The first one receives the invoices. */
  contacts: DemoRecord<'contact'>[];
  /** The first one is the main fireplace. */
  installations: DemoRecord<'installation'>[];
  appointments: DemoRecord<'appointment'>[];
  isBlockOfFlats: boolean;
}

export interface DemoContext extends DistrictOptions {
  random: Random;
  batch: RecordBatch;
  /** Street by street, in walking order. */
  houses: DemoHouse[];
  /** Appends a record to `batch`, with a new id unless `input` has one. It may still be mutated. */
  addRecord<Name extends EntityName>(
    entity: Name,
    input: EntityInput<Name> & { id?: string },
  ): DemoRecord<Name>;
  /** Returns the file's key. */
  addFile(bytes: Uint8Array, extension: FileExtension): string;
  /** The date that lies `dayOffset` days after `today`. */
  getDate(dayOffset: number): string;
}

export function createDemoContext(options: DistrictOptions): DemoContext {
  const idRandom = createRandom(`${options.districtId}/${options.seed}`);
  const batch: RecordBatch = {};
  const datesByOffset: Record<number, string> = {};
  return {
    ...options,
    random: createRandom(String(options.seed)),
    batch,
    houses: [],
    addRecord(entity, input) {
      const record = { ...input, id: input.id ?? createUuid({ random: idRandom.getBytes(16) }) };
      const records: unknown[] = (batch[entity] ??= []);
      records.push(record);
      return record;
    },
    addFile(bytes, extension) {
      const fileKey = buildFileKey(createHash('sha256').update(bytes).digest('hex'), extension);
      options.onFile?.(fileKey, bytes);
      return fileKey;
    },
    getDate: (dayOffset) => (datesByOffset[dayOffset] ??= addDays(options.today, dayOffset)),
  };
}
