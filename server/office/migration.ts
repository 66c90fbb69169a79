import { sql, type Migration } from 'kysely';

export interface OfficeKeyRow {
  id: string;
  districtId: string;
  name: string;
  secretHash: string;
  secretSuffix: string;
  createdAt: Date;
  lastUsedAt: Date | null;
}

declare module '../database/database' {
  interface ServerTables {
    officeKey: OfficeKeyRow;
  }
}

export const officeMigration: Migration = {
  async up(db) {
    await sql`
      create table "officeKey" (
        id uuid primary key,
        "districtId" uuid not null,
        name text not null,
        "secretHash" text not null unique,
        "secretSuffix" text not null,
        "createdAt" timestamptz not null,
        "lastUsedAt" timestamptz
      );
      create index on "officeKey" ("districtId");

      create index on property ("districtId", lower("customerNo"));
      create index on appointment ("districtId", start);
    `.execute(db);
  },
};
