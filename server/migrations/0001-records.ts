// Unlike jsonb, json keeps the order of keys and is sent without being serialised again.
export const RECORD_TABLES_SQL = `
create table "district" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "name" text not null,
  "firmName" text,
  "ownerName" text,
  "street" text,
  "houseNo" text,
  "postcode" text,
  "city" text,
  "phone" text,
  "email" text,
  "website" text,
  "logoUri" text,
  "taxNumber" text,
  "vatId" text,
  "smallBusiness" boolean not null,
  "defaultTaxRate" text not null,
  "paymentTermDays" integer not null,
  "bankName" text,
  "iban" text,
  "bic" text,
  "creditorId" text,
  "documentLanguage" text not null,
  "coLimit_ppm" integer not null,
  "lossUncertainty_pct" double precision not null,
  "lossLimits" json not null
);
create index on "district" ("districtId", stamp) include (audience, "jsonLength");

create table "user" (
  id text primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "email" text not null,
  "name" text not null,
  "role" text not null,
  "active" boolean not null
);
create index on "user" ("districtId", stamp) include (audience, "jsonLength");

create table "priceItem" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "text" text not null,
  "unitPrice" text not null,
  "task" text
);
create index on "priceItem" ("districtId", stamp) include (audience, "jsonLength");

create table "property" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "assignedUserId" text not null,
  "customerNo" text not null,
  "street" text not null,
  "houseNo" text not null,
  "postcode" text not null,
  "city" text not null,
  "cityDistrict" text,
  "country" text,
  "lat" double precision,
  "lon" double precision,
  "mainHeatSource" text,
  "accessNotes" text,
  "notes" text,
  "preferredWindow" text,
  "energyLawStatus" text,
  "dwellingCount" integer,
  "ownerOccupiedIn2002" boolean not null,
  "ownershipTransferredOn" date,
  "searchText" text not null,
  "sortKey" text not null
);
create index on "property" ("districtId", stamp) include (audience, "jsonLength");

create table "unit" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "label" text not null,
  "floor" text,
  "notes" text
);
create index on "unit" ("districtId", stamp) include (audience, "jsonLength");
create index on "unit" ("propertyId");

create table "contact" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "unitId" uuid,
  "role" text not null,
  "name" text not null,
  "salutation" text,
  "title" text,
  "givenName" text,
  "familyName" text,
  "organisation" text,
  "careOf" text,
  "street" text,
  "houseNo" text,
  "floor" text,
  "postcode" text,
  "city" text,
  "cityDistrict" text,
  "country" text,
  "phone" text,
  "mobile" text,
  "email" text,
  "isInvoiceRecipient" boolean not null,
  "searchText" text not null,
  "sortKey" text not null
);
create index on "contact" ("districtId", stamp) include (audience, "jsonLength");
create index on "contact" ("propertyId");

create table "appointment" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "userId" text not null,
  "start" timestamptz not null,
  "end" timestamptz not null,
  "tasks" json not null,
  "unitIds" json not null,
  "preferredWindow" text,
  "status" text not null,
  "notes" text
);
create index on "appointment" ("districtId", stamp) include (audience, "jsonLength");
create index on "appointment" ("propertyId");

create table "installation" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "unitId" uuid,
  "kind" text not null,
  "chimneyId" uuid,
  "fireplaceId" uuid,
  "location" text,
  "maker" text,
  "model" text,
  "serialNo" text,
  "commissionedOn" date,
  "decommissionedOn" date,
  "notes" text,
  "fuel" text,
  "nominalKw" double precision,
  "applianceType" text,
  "burnerType" text,
  "condensing" boolean not null,
  "roomSealed" boolean not null,
  "pressureFlue" boolean not null,
  "selfCalibrating" boolean not null,
  "lowSulphurOil" boolean not null,
  "readyButUnused" boolean not null,
  "usageIntensity" text,
  "usageType" text,
  "material" text,
  "crossSection" text,
  "length_m" double precision,
  "intervalOverrides" json not null,
  "sweepDoneOn" date,
  "inspectionDoneOn" date,
  "measurementDoneOn" date,
  "surveyDoneOn" date,
  "sweepDueOn" date,
  "inspectionDueOn" date,
  "measurementDueOn" date,
  "surveyDueOn" date
);
create index on "installation" ("districtId", stamp) include (audience, "jsonLength");
create index on "installation" ("propertyId");

create table "measurement" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "installationId" uuid not null,
  "appointmentId" uuid,
  "userId" text,
  "type" text not null,
  "takenAt" timestamptz not null,
  "source" text not null,
  "analyzerId" text,
  "values" json not null,
  "coOverrange" boolean not null,
  "checkResults" json not null,
  "meterNo" text,
  "limits" json,
  "verdict" text not null,
  "passed" boolean not null,
  "repeatDueOn" date,
  "defects" json not null,
  "notes" text,
  "revisions" json not null
);
create index on "measurement" ("districtId", stamp) include (audience, "jsonLength");
create index on "measurement" ("propertyId");

create table "defect" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "installationId" uuid,
  "measurementId" uuid,
  "userId" text,
  "area" text not null,
  "severity" text not null,
  "catalogueCode" text,
  "text" text not null,
  "foundOn" date not null,
  "deadline" date not null,
  "closedOn" date,
  "closingNote" text
);
create index on "defect" ("districtId", stamp) include (audience, "jsonLength");
create index on "defect" ("propertyId");

create table "photo" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "installationId" uuid not null,
  "defectId" uuid,
  "area" text not null,
  "originalUri" text not null,
  "editedUri" text,
  "thumbnailUri" text,
  "edits" json,
  "takenAt" timestamptz not null,
  "uploaded" boolean not null
);
create index on "photo" ("districtId", stamp) include (audience, "jsonLength");
create index on "photo" ("propertyId");

create table "roofSketch" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "paths" json not null
);
create index on "roofSketch" ("districtId", stamp) include (audience, "jsonLength");
create index on "roofSketch" ("propertyId");

create table "detector" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "unitId" uuid,
  "type" text not null,
  "room" text not null,
  "maker" text,
  "serialNo" text,
  "installedOn" date not null,
  "expiresOn" date,
  "lastOkOn" date,
  "replacedOn" date,
  "defectiveSince" date,
  "nextDue" date not null,
  "dueOn" date not null
);
create index on "detector" ("districtId", stamp) include (audience, "jsonLength");
create index on "detector" ("propertyId");

create table "detectorLog" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "detectorId" uuid not null,
  "userId" text,
  "date" date not null,
  "createdAt" timestamptz,
  "result" text not null,
  "failedChecks" json not null,
  "notes" text not null
);
create index on "detectorLog" ("districtId", stamp) include (audience, "jsonLength");
create index on "detectorLog" ("propertyId");

create table "energyLawCheck" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "item" text not null,
  "status" text not null,
  "deadline" date,
  "reason" text,
  "checkedOn" date not null
);
create index on "energyLawCheck" ("districtId", stamp) include (audience, "jsonLength");
create index on "energyLawCheck" ("propertyId");

create table "signature" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "signerName" text not null,
  "svgPath" text not null,
  "signedAt" timestamptz not null
);
create index on "signature" ("districtId", stamp) include (audience, "jsonLength");
create index on "signature" ("propertyId");

create table "visit" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "appointmentId" uuid,
  "userId" text not null,
  "finishedAt" timestamptz not null,
  "outcome" text not null,
  "tasks" json not null,
  "unitIds" json not null,
  "noAccessReason" text,
  "notes" text,
  "replacedDates" json not null,
  "signatureId" uuid
);
create index on "visit" ("districtId", stamp) include (audience, "jsonLength");
create index on "visit" ("propertyId");

create table "invoice" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "appointmentId" uuid,
  "userId" text,
  "number" text,
  "language" text not null,
  "issuer" json,
  "recipient" json,
  "propertyAddress" text,
  "customerNo" text,
  "issuedOn" date,
  "serviceDate" date,
  "items" json not null,
  "taxRate" text not null,
  "total" text not null,
  "notes" text,
  "paidCash" boolean not null,
  "dueOn" date,
  "paidOn" date,
  "createdAt" timestamptz,
  "cancelsInvoiceId" uuid,
  "signatureId" uuid,
  "pdfUri" text,
  "status" text not null,
  "searchText" text not null
);
create index on "invoice" ("districtId", stamp) include (audience, "jsonLength");
create index on "invoice" ("propertyId");

create table "formDoc" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "userId" text,
  "template" text not null,
  "fields" json not null,
  "language" text not null,
  "issuer" json,
  "recipient" json,
  "propertyAddress" text,
  "customerNo" text,
  "issuedOn" date,
  "createdAt" timestamptz,
  "signatureId" uuid,
  "pdfUri" text,
  "status" text not null,
  "searchText" text not null
);
create index on "formDoc" ("districtId", stamp) include (audience, "jsonLength");
create index on "formDoc" ("propertyId");

create table "document" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid,
  "userId" text,
  "title" text not null,
  "kind" text not null,
  "reportType" text,
  "sourceId" uuid,
  "signatureId" uuid,
  "pdfUri" text,
  "contentHash" text,
  "createdAt" timestamptz,
  "searchText" text not null
);
create index on "document" ("districtId", stamp) include (audience, "jsonLength");
create index on "document" ("propertyId");

create table "email" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "userId" text not null,
  "toAddress" text not null,
  "subject" text not null,
  "body" text not null,
  "attachments" json not null,
  "createdAt" timestamptz not null,
  "channel" text not null,
  "status" text not null,
  "failureReason" text,
  "sentAt" timestamptz
);
create index on "email" ("districtId", stamp) include (audience, "jsonLength");
create index on "email" ("propertyId");

create table "reviewFlag" (
  id uuid primary key,
  "districtId" uuid not null,
  stamp bigint not null,
  "updatedAt" timestamptz not null,
  version integer not null,
  "jsonLength" integer not null,
  audience text not null,
  "propertyId" uuid not null,
  "userId" text not null,
  "entity" text not null,
  "recordId" uuid not null,
  "reason" text not null,
  "createdAt" timestamptz not null,
  "reviewedAt" timestamptz
);
create index on "reviewFlag" ("districtId", stamp) include (audience, "jsonLength");
create index on "reviewFlag" ("propertyId");
`;
