import { sql, type JSONColumnType, type Migration } from 'kysely';
import type { UntypedValues } from '../../src/domain/entities/validation';
import type { ImportRun } from '../../src/domain/import/importProtocol';

declare module '../database/database' {
  interface ServerTables {
    /** The latest value that any list gave for each field of a record. */
    importedRecord: { recordId: string; values: JSONColumnType<UntypedValues> };
    /** A district's latest import from the app. Every server process can report it. */
    importRun: { districtId: string; run: JSONColumnType<ImportRun>; updatedAt: Date };
  }
}

export const importMigration: Migration = {
  async up(db) {
    await sql`
      create table "importedRecord" (
        "recordId" uuid primary key,
        "values" jsonb not null
      );

      create table "importRun" (
        "districtId" uuid primary key,
        run jsonb not null,
        "updatedAt" timestamptz not null
      );
    `.execute(db);
  },
};
