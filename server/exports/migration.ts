import { sql, type Migration } from 'kysely';

interface ArchiveLinkRow {
  secretHash: string;
  /** The master's device that asked for the link. */
  deviceId: string;
  expiresAt: Date;
}

declare module '../database/database' {
  interface ServerTables {
    archiveLink: ArchiveLinkRow;
  }
}

export const exportsMigration: Migration = {
  async up(db) {
    await sql`
      create table "archiveLink" (
        "deviceId" uuid primary key references device,
        "secretHash" text not null unique,
        "expiresAt" timestamptz not null
      );
    `.execute(db);
  },
};
