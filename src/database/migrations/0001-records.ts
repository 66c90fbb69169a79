import type { FieldKind } from '../../domain/entities/fields';
import { ENTITY_NAMES, getEntity } from '../../domain/entities/registry';

const COLUMN_TYPES: Partial<Record<FieldKind, string>> = {
  integer: 'INTEGER',
  boolean: 'INTEGER',
  real: 'REAL',
};

const entityTables = ENTITY_NAMES.map((entity) => {
  const { fields } = getEntity(entity);
  const columns = Object.entries(fields).map(
    ([name, { kind }]) => `"${name}" ${COLUMN_TYPES[kind] ?? 'TEXT'}`,
  );
  const index = fields.propertyId
    ? `CREATE INDEX "${entity}_propertyId" ON "${entity}" ("propertyId");`
    : '';
  return `CREATE TABLE "${entity}" ("id" TEXT PRIMARY KEY NOT NULL, "version" INTEGER NOT NULL, "updatedAt" TEXT NOT NULL, ${columns.join(', ')}); ${index}`;
});

export const RECORD_TABLES_SQL = `
${entityTables.join('\n')}
CREATE INDEX "appointment_start" ON "appointment" ("start");
CREATE INDEX "property_search" ON "property" ("sortKey", "searchText", "id");
CREATE INDEX "contact_search" ON "contact" ("sortKey", "searchText", "propertyId");
CREATE INDEX "property_assignedUserId" ON "property" ("assignedUserId", "sortKey", "id");
CREATE INDEX "appointment_status" ON "appointment" ("status", "start", "userId", "propertyId", "id", "tasks");
CREATE INDEX "detector_dueOn" ON "detector" ("dueOn", "propertyId");
CREATE INDEX "energyLawCheck_notMet" ON "energyLawCheck" ("deadline", "checkedOn", "propertyId", "id") WHERE "status" = 'notMet';
CREATE INDEX "installation_due" ON "installation" (min(ifnull("sweepDueOn", '9'), ifnull("inspectionDueOn", '9'), ifnull("measurementDueOn", '9'), ifnull("surveyDueOn", '9')), "propertyId", "sweepDueOn", "inspectionDueOn", "measurementDueOn", "surveyDueOn", "decommissionedOn") WHERE "decommissionedOn" IS NULL;
CREATE INDEX "defect_closedOn" ON "defect" ("closedOn", "deadline", "propertyId", "id");
CREATE INDEX "defect_foundOn" ON "defect" ("foundOn");
CREATE INDEX "invoice_listedAt" ON "invoice" (coalesce("createdAt", "updatedAt"));
CREATE INDEX "formDoc_listedAt" ON "formDoc" (coalesce("createdAt", "updatedAt"));
CREATE INDEX "document_listedAt" ON "document" (coalesce("createdAt", "updatedAt"));
CREATE INDEX "invoice_cancelsInvoiceId" ON "invoice" ("cancelsInvoiceId") WHERE "cancelsInvoiceId" IS NOT NULL;
CREATE INDEX "invoice_unpaid" ON "invoice" (coalesce("createdAt", "updatedAt")) WHERE "paidOn" IS NULL;
CREATE INDEX "invoice_cash" ON "invoice" (coalesce("issuedOn", date("updatedAt")), "userId") WHERE "paidCash" = 1;
CREATE TABLE "localValue" ("key" TEXT PRIMARY KEY NOT NULL, "json" TEXT NOT NULL);
`;
