import { RECORD_TABLES_SQL } from './0001-records';
import { SYNC_TABLES_SQL } from './0002-sync';
import { DELETED_IDS_SQL } from './0003-deleted-ids';
import { CERTIFICATE_VERDICT_SQL } from './0004-certificate-verdict';
import { BACKGROUND_INDEXES_SQL } from './0005-background-indexes';
import { CONVERSION_TABLES_SQL } from './0006-conversions';
import { FILE_USAGE_SQL } from './0007-file-usage';
import { DOCUMENT_VERSIONS_SQL } from './0008-document-versions';
import { WORK_ENTRIES_SQL } from './0009-work-entries';
import { CERTIFICATES_SQL } from './0010-certificates';
import { PAYMENTS_SQL } from './0011-payments';
import { LATE_WORK_SQL } from './0012-late-work';
import { PLANNING_SQL } from './0013-planning';
import { ENFORCEMENT_SQL } from './0014-enforcement';
import { STATUTORY_CHECKS_SQL } from './0015-statutory-checks';
import { BILLING_SQL } from './0016-billing';
import { BANKING_SQL } from './0017-banking';
import { DECREES_SQL } from './0018-decrees';
import { NOTICES_SQL } from './0019-notices';
import { BACKFILL_SQL } from './0020-backfill';
import { REGISTER_SQL } from './0021-register';

// Append only: `user_version` counts the migrations that a database has run. If version 1.0 did not
// finish its first sync, its indexes are rows of `deferredIndex`: dropping one must handle both.
export const MIGRATIONS = [
  RECORD_TABLES_SQL,
  SYNC_TABLES_SQL,
  DELETED_IDS_SQL,
  CERTIFICATE_VERDICT_SQL,
  BACKGROUND_INDEXES_SQL,
  CONVERSION_TABLES_SQL,
  FILE_USAGE_SQL,
  DOCUMENT_VERSIONS_SQL,
  WORK_ENTRIES_SQL,
  CERTIFICATES_SQL,
  PAYMENTS_SQL,
  LATE_WORK_SQL,
  PLANNING_SQL,
  ENFORCEMENT_SQL,
  STATUTORY_CHECKS_SQL,
  BILLING_SQL,
  BANKING_SQL,
  DECREES_SQL,
  NOTICES_SQL,
  BACKFILL_SQL,
  REGISTER_SQL,
];
