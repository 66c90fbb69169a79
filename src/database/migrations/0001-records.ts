export const RECORD_TABLES_SQL = `
CREATE TABLE "district" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "name" TEXT,
  "firmName" TEXT,
  "ownerName" TEXT,
  "street" TEXT,
  "houseNo" TEXT,
  "postcode" TEXT,
  "city" TEXT,
  "phone" TEXT,
  "email" TEXT,
  "website" TEXT,
  "logoUri" TEXT,
  "taxNumber" TEXT,
  "vatId" TEXT,
  "smallBusiness" INTEGER,
  "defaultTaxRate" TEXT,
  "paymentTermDays" INTEGER,
  "bankName" TEXT,
  "iban" TEXT,
  "bic" TEXT,
  "creditorId" TEXT,
  "documentLanguage" TEXT,
  "coLimit_ppm" INTEGER,
  "lossUncertainty_pct" REAL,
  "lossLimits" TEXT
);

CREATE TABLE "user" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "districtId" TEXT,
  "email" TEXT,
  "name" TEXT,
  "role" TEXT,
  "active" INTEGER
);

CREATE TABLE "priceItem" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "text" TEXT,
  "unitPrice" TEXT,
  "task" TEXT
);

CREATE TABLE "property" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "districtId" TEXT,
  "assignedUserId" TEXT,
  "customerNo" TEXT,
  "street" TEXT,
  "houseNo" TEXT,
  "postcode" TEXT,
  "city" TEXT,
  "cityDistrict" TEXT,
  "country" TEXT,
  "lat" REAL,
  "lon" REAL,
  "mainHeatSource" TEXT,
  "accessNotes" TEXT,
  "notes" TEXT,
  "preferredWindow" TEXT,
  "energyLawStatus" TEXT,
  "dwellingCount" INTEGER,
  "ownerOccupiedIn2002" INTEGER,
  "ownershipTransferredOn" TEXT,
  "searchText" TEXT,
  "sortKey" TEXT
);
CREATE INDEX "property_search" ON "property" ("sortKey", "searchText", "id");
CREATE INDEX "property_assignedUserId" ON "property" ("assignedUserId", "sortKey", "id");

CREATE TABLE "unit" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "label" TEXT,
  "floor" TEXT,
  "notes" TEXT
);
CREATE INDEX "unit_propertyId" ON "unit" ("propertyId");

CREATE TABLE "contact" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "unitId" TEXT,
  "role" TEXT,
  "name" TEXT,
  "salutation" TEXT,
  "title" TEXT,
  "givenName" TEXT,
  "familyName" TEXT,
  "organisation" TEXT,
  "careOf" TEXT,
  "street" TEXT,
  "houseNo" TEXT,
  "floor" TEXT,
  "postcode" TEXT,
  "city" TEXT,
  "cityDistrict" TEXT,
  "country" TEXT,
  "phone" TEXT,
  "mobile" TEXT,
  "email" TEXT,
  "isInvoiceRecipient" INTEGER,
  "searchText" TEXT,
  "sortKey" TEXT
);
CREATE INDEX "contact_propertyId" ON "contact" ("propertyId");
CREATE INDEX "contact_search" ON "contact" ("sortKey", "searchText", "propertyId");

CREATE TABLE "appointment" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "userId" TEXT,
  "start" TEXT,
  "end" TEXT,
  "tasks" TEXT,
  "unitIds" TEXT,
  "preferredWindow" TEXT,
  "status" TEXT,
  "notes" TEXT
);
CREATE INDEX "appointment_propertyId" ON "appointment" ("propertyId");
CREATE INDEX "appointment_start" ON "appointment" ("start");
CREATE INDEX "appointment_status"
  ON "appointment" ("status", "start", "userId", "propertyId", "id", "tasks");

CREATE TABLE "installation" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "unitId" TEXT,
  "kind" TEXT,
  "chimneyId" TEXT,
  "fireplaceId" TEXT,
  "location" TEXT,
  "maker" TEXT,
  "model" TEXT,
  "serialNo" TEXT,
  "commissionedOn" TEXT,
  "decommissionedOn" TEXT,
  "notes" TEXT,
  "fuel" TEXT,
  "nominalKw" REAL,
  "applianceType" TEXT,
  "burnerType" TEXT,
  "condensing" INTEGER,
  "roomSealed" INTEGER,
  "pressureFlue" INTEGER,
  "selfCalibrating" INTEGER,
  "lowSulphurOil" INTEGER,
  "readyButUnused" INTEGER,
  "usageIntensity" TEXT,
  "usageType" TEXT,
  "material" TEXT,
  "crossSection" TEXT,
  "length_m" REAL,
  "intervalOverrides" TEXT,
  "sweepDoneOn" TEXT,
  "inspectionDoneOn" TEXT,
  "measurementDoneOn" TEXT,
  "surveyDoneOn" TEXT,
  "sweepDueOn" TEXT,
  "inspectionDueOn" TEXT,
  "measurementDueOn" TEXT,
  "surveyDueOn" TEXT
);
CREATE INDEX "installation_propertyId" ON "installation" ("propertyId");
CREATE INDEX "installation_due" ON "installation" (
  "propertyId", "sweepDueOn", "inspectionDueOn", "measurementDueOn", "surveyDueOn",
  "decommissionedOn"
) WHERE "decommissionedOn" IS NULL
  AND coalesce("sweepDueOn", "inspectionDueOn", "measurementDueOn", "surveyDueOn") IS NOT NULL;

CREATE TABLE "measurement" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "installationId" TEXT,
  "appointmentId" TEXT,
  "userId" TEXT,
  "type" TEXT,
  "takenAt" TEXT,
  "source" TEXT,
  "analyzerId" TEXT,
  "values" TEXT,
  "coOverrange" INTEGER,
  "checkResults" TEXT,
  "meterNo" TEXT,
  "limits" TEXT,
  "verdict" TEXT,
  "passed" INTEGER,
  "repeatDueOn" TEXT,
  "defects" TEXT,
  "notes" TEXT,
  "revisions" TEXT
);
CREATE INDEX "measurement_propertyId" ON "measurement" ("propertyId");

CREATE TABLE "defect" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "installationId" TEXT,
  "measurementId" TEXT,
  "userId" TEXT,
  "area" TEXT,
  "severity" TEXT,
  "catalogueCode" TEXT,
  "text" TEXT,
  "foundOn" TEXT,
  "deadline" TEXT,
  "closedOn" TEXT,
  "closingNote" TEXT
);
CREATE INDEX "defect_propertyId" ON "defect" ("propertyId");
CREATE INDEX "defect_closedOn" ON "defect" ("closedOn", "deadline", "propertyId", "id");
CREATE INDEX "defect_foundOn" ON "defect" ("foundOn");

CREATE TABLE "photo" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "installationId" TEXT,
  "defectId" TEXT,
  "area" TEXT,
  "originalUri" TEXT,
  "editedUri" TEXT,
  "thumbnailUri" TEXT,
  "edits" TEXT,
  "takenAt" TEXT,
  "uploaded" INTEGER
);
CREATE INDEX "photo_propertyId" ON "photo" ("propertyId");

CREATE TABLE "roofSketch" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "paths" TEXT
);
CREATE INDEX "roofSketch_propertyId" ON "roofSketch" ("propertyId");

CREATE TABLE "detector" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "unitId" TEXT,
  "type" TEXT,
  "room" TEXT,
  "maker" TEXT,
  "serialNo" TEXT,
  "installedOn" TEXT,
  "expiresOn" TEXT,
  "lastOkOn" TEXT,
  "replacedOn" TEXT,
  "defectiveSince" TEXT,
  "nextDue" TEXT,
  "dueOn" TEXT
);
CREATE INDEX "detector_propertyId" ON "detector" ("propertyId");
CREATE INDEX "detector_dueOn" ON "detector" ("dueOn", "propertyId");

CREATE TABLE "detectorLog" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "detectorId" TEXT,
  "userId" TEXT,
  "date" TEXT,
  "createdAt" TEXT,
  "result" TEXT,
  "failedChecks" TEXT,
  "notes" TEXT
);
CREATE INDEX "detectorLog_propertyId" ON "detectorLog" ("propertyId");

CREATE TABLE "energyLawCheck" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "item" TEXT,
  "status" TEXT,
  "deadline" TEXT,
  "reason" TEXT,
  "checkedOn" TEXT
);
CREATE INDEX "energyLawCheck_propertyId" ON "energyLawCheck" ("propertyId");
CREATE INDEX "energyLawCheck_notMet"
  ON "energyLawCheck" ("deadline", "checkedOn", "propertyId", "id")
  WHERE "status" = 'notMet';

CREATE TABLE "signature" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "signerName" TEXT,
  "svgPath" TEXT,
  "signedAt" TEXT
);
CREATE INDEX "signature_propertyId" ON "signature" ("propertyId");

CREATE TABLE "visit" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "appointmentId" TEXT,
  "userId" TEXT,
  "finishedAt" TEXT,
  "outcome" TEXT,
  "tasks" TEXT,
  "unitIds" TEXT,
  "noAccessReason" TEXT,
  "notes" TEXT,
  "replacedDates" TEXT,
  "signatureId" TEXT
);
CREATE INDEX "visit_propertyId" ON "visit" ("propertyId");

CREATE TABLE "invoice" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "appointmentId" TEXT,
  "userId" TEXT,
  "number" TEXT,
  "language" TEXT,
  "issuer" TEXT,
  "recipient" TEXT,
  "propertyAddress" TEXT,
  "customerNo" TEXT,
  "issuedOn" TEXT,
  "serviceDate" TEXT,
  "items" TEXT,
  "taxRate" TEXT,
  "total" TEXT,
  "notes" TEXT,
  "paidCash" INTEGER,
  "dueOn" TEXT,
  "paidOn" TEXT,
  "createdAt" TEXT,
  "cancelsInvoiceId" TEXT,
  "signatureId" TEXT,
  "pdfUri" TEXT,
  "status" TEXT,
  "searchText" TEXT
);
CREATE INDEX "invoice_propertyId" ON "invoice" ("propertyId");
CREATE INDEX "invoice_listedAt" ON "invoice" (coalesce("createdAt", "updatedAt"));
CREATE INDEX "invoice_cancelsInvoiceId"
  ON "invoice" ("cancelsInvoiceId")
  WHERE "cancelsInvoiceId" IS NOT NULL;
CREATE INDEX "invoice_unpaid"
  ON "invoice" (coalesce("createdAt", "updatedAt"))
  WHERE "paidOn" IS NULL;
CREATE INDEX "invoice_cash"
  ON "invoice" (coalesce("issuedOn", date("updatedAt")), "userId")
  WHERE "paidCash" = 1;

CREATE TABLE "formDoc" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "userId" TEXT,
  "template" TEXT,
  "fields" TEXT,
  "language" TEXT,
  "issuer" TEXT,
  "recipient" TEXT,
  "propertyAddress" TEXT,
  "customerNo" TEXT,
  "issuedOn" TEXT,
  "createdAt" TEXT,
  "signatureId" TEXT,
  "pdfUri" TEXT,
  "status" TEXT,
  "searchText" TEXT
);
CREATE INDEX "formDoc_propertyId" ON "formDoc" ("propertyId");
CREATE INDEX "formDoc_listedAt" ON "formDoc" (coalesce("createdAt", "updatedAt"));

CREATE TABLE "document" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "userId" TEXT,
  "title" TEXT,
  "kind" TEXT,
  "reportType" TEXT,
  "sourceId" TEXT,
  "signatureId" TEXT,
  "pdfUri" TEXT,
  "contentHash" TEXT,
  "createdAt" TEXT,
  "searchText" TEXT
);
CREATE INDEX "document_propertyId" ON "document" ("propertyId");
CREATE INDEX "document_listedAt" ON "document" (coalesce("createdAt", "updatedAt"));

CREATE TABLE "email" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "userId" TEXT,
  "toAddress" TEXT,
  "subject" TEXT,
  "body" TEXT,
  "attachments" TEXT,
  "createdAt" TEXT,
  "channel" TEXT,
  "status" TEXT,
  "failureReason" TEXT,
  "sentAt" TEXT
);
CREATE INDEX "email_propertyId" ON "email" ("propertyId");

CREATE TABLE "reviewFlag" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "userId" TEXT,
  "entity" TEXT,
  "recordId" TEXT,
  "reason" TEXT,
  "createdAt" TEXT,
  "reviewedAt" TEXT
);
CREATE INDEX "reviewFlag_propertyId" ON "reviewFlag" ("propertyId");

CREATE TABLE "localValue" ("key" TEXT PRIMARY KEY NOT NULL, "json" TEXT NOT NULL);
`;
