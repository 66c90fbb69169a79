import { sql, type Migration } from 'kysely';

declare module '../database/database' {
  interface ServerTables {
    /** The e-mails that the SMTP server has accepted. */
    acceptedMail: { emailId: string; districtId: string; acceptedAt: Date };
  }
}

export const mailMigration: Migration = {
  async up(db) {
    await sql`
      create table "acceptedMail" (
        "emailId" uuid primary key,
        "districtId" uuid not null,
        "acceptedAt" timestamptz not null
      );
      create index "acceptedMail_rate" on "acceptedMail" ("districtId", "acceptedAt");
      create index "email_queued" on "email" ("districtId")
        where "status" = 'queued' and "channel" = 'server';
    `.execute(db);
  },
};
