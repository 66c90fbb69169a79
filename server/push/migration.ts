import { sql, type ColumnType, type Migration } from 'kysely';
import type { AppointmentEvent } from '../../src/domain/push/appointmentEvent';

interface AppointmentEventRow {
  userId: string;
  /** Rises with each of the user's rows. pg reads a bigint as a string. */
  cursor: ColumnType<string, number, never>;
  /** Everything that one transaction did to the user's appointments. */
  events: ColumnType<AppointmentEvent[], string, never>;
  createdAt: Date;
}

declare module '../database/database' {
  interface ServerTables {
    appointmentEvent: AppointmentEventRow;
  }
}

export const pushMigration: Migration = {
  async up(db) {
    await sql`
      create table "appointmentEvent" (
        "userId" text not null,
        cursor bigint not null,
        events jsonb not null,
        "createdAt" timestamptz not null,
        primary key ("userId", cursor)
      );
    `.execute(db);
  },
};
