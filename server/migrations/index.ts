import { sql, type Migration } from 'kysely';
import { accountsMigration } from '../auth/migration';
import { revocationMigration } from '../auth/revocationLog';
import { calendarFeedMigration } from '../calendarFeed/migration';
import { exportsMigration } from '../exports/migration';
import { importMigration } from '../import/migration';
import { mailMigration } from '../mail/migration';
import { officeMigration } from '../office/migration';
import { pushMigration } from '../push/migration';
import { RECORD_TABLES_SQL } from './0001-records';
import { SYNC_TABLES_SQL } from './0003-sync';
import { LOST_DELETIONS_SQL } from './0020-lost-deletions';
import { CERTIFICATE_VERDICT_SQL } from './0021-certificate-verdict';
import { INVOICE_DATES_SQL } from './0023-invoice-dates';
import { AUDIENCES_SQL } from './0024-audiences';
import { DOCUMENT_VERSIONS_SQL } from './0025-document-versions';
import { WORK_ENTRIES_SQL } from './0026-work-entries';
import { CERTIFICATES_SQL } from './0027-certificates';
import { paymentsMigration } from './0028-payments';
import { LATE_WORK_SQL } from './0029-late-work';
import { QUEUE_POSITIONS_SQL } from './0030-queue-positions';
import { OFFICE_KEY_OWNER_SQL } from './0031-office-key-owner';
import { legacyWorkMigration } from './0032-legacy-work';
import { PLANNING_SQL } from './0033-planning';
import { ENFORCEMENT_SQL } from './0034-enforcement';
import { STATUTORY_CHECKS_SQL } from './0035-statutory-checks';
import { BILLING_SQL } from './0036-billing';
import { BANKING_SQL } from './0037-banking';
import { DECREES_SQL } from './0038-decrees';
import { packedSignaturesMigration } from './0039-packed-signatures';
import { NOTICES_SQL } from './0040-notices';
import { REGISTER_SQL } from './0041-register';

/** Append only. They run in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-records': createMigration(RECORD_TABLES_SQL),
  '0002-accounts': accountsMigration,
  '0003-push': pushMigration,
  '0003-sync': createMigration(SYNC_TABLES_SQL),
  '0004-mail': mailMigration,
  '0010-import': importMigration,
  '0011-office': officeMigration,
  '0012-calendar-feed': calendarFeedMigration,
  '0013-exports': exportsMigration,
  '0020-lost-deletions': createMigration(LOST_DELETIONS_SQL),
  '0021-certificate-verdict': createMigration(CERTIFICATE_VERDICT_SQL),
  '0022-revocations': revocationMigration,
  '0023-invoice-dates': createMigration(INVOICE_DATES_SQL),
  '0024-audiences': createMigration(AUDIENCES_SQL),
  '0025-document-versions': createMigration(DOCUMENT_VERSIONS_SQL),
  '0026-work-entries': createMigration(WORK_ENTRIES_SQL),
  '0027-certificates': createMigration(CERTIFICATES_SQL),
  '0028-payments': paymentsMigration,
  '0029-late-work': createMigration(LATE_WORK_SQL),
  '0030-queue-positions': createMigration(QUEUE_POSITIONS_SQL),
  '0031-office-key-owner': createMigration(OFFICE_KEY_OWNER_SQL),
  '0032-legacy-work': legacyWorkMigration,
  '0033-planning': createMigration(PLANNING_SQL),
  '0034-enforcement': createMigration(ENFORCEMENT_SQL),
  '0035-statutory-checks': createMigration(STATUTORY_CHECKS_SQL),
  '0036-billing': createMigration(BILLING_SQL),
  '0037-banking': createMigration(BANKING_SQL),
  '0038-decrees': createMigration(DECREES_SQL),
  '0039-packed-signatures': packedSignaturesMigration,
  '0040-notices': createMigration(NOTICES_SQL),
  '0041-register': createMigration(REGISTER_SQL),
};

function createMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}
