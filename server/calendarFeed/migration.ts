import { sql, type Migration } from 'kysely';
import type { DocumentLanguage } from '../../src/domain/entities/district';

export interface CalendarFeedRow {
  userId: string;
  feedId: string;
  secretHash: string;
  language: DocumentLanguage;
  /** The device that created the feed. */
  deviceId: string;
  createdAt: Date;
}

declare module '../database/database' {
  interface ServerTables {
    calendarFeed: CalendarFeedRow;
  }
}

export const calendarFeedMigration: Migration = {
  async up(db) {
    await sql`
      create table "calendarFeed" (
        "userId" text primary key references credential,
        "feedId" uuid not null,
        "secretHash" text not null unique,
        language text not null,
        "deviceId" uuid not null references device,
        "createdAt" timestamptz not null
      );

      create index on appointment ("userId", start);
    `.execute(db);
  },
};
