export const SYNC_TABLES_SQL = `
CREATE TABLE "syncOp" (
  "sequence" INTEGER PRIMARY KEY AUTOINCREMENT,
  "id" TEXT NOT NULL UNIQUE,
  "entity" TEXT NOT NULL,
  "recordId" TEXT NOT NULL,
  "op" TEXT NOT NULL,
  "isCreate" INTEGER NOT NULL,
  "baseVersion" INTEGER NOT NULL,
  "propertyId" TEXT,
  "address" TEXT,
  "createdAt" TEXT NOT NULL,
  "state" TEXT NOT NULL DEFAULT 'waiting',
  "attempts" INTEGER NOT NULL DEFAULT 0,
  "errorCode" TEXT,
  "errorMessage" TEXT,
  "payload" TEXT NOT NULL,
  "earlierValues" TEXT NOT NULL
);
CREATE INDEX "syncOp_record" ON "syncOp" ("entity", "recordId");

CREATE TABLE "syncConflict" (
  "id" INTEGER PRIMARY KEY AUTOINCREMENT,
  "entity" TEXT NOT NULL,
  "recordId" TEXT NOT NULL,
  "propertyId" TEXT,
  "address" TEXT,
  "createdAt" TEXT NOT NULL,
  "myValues" TEXT NOT NULL,
  "theirValues" TEXT NOT NULL
);
CREATE INDEX "syncConflict_record" ON "syncConflict" ("entity", "recordId");

CREATE TABLE "syncDeletion" (
  "entity" TEXT NOT NULL,
  "recordId" TEXT NOT NULL,
  "version" INTEGER NOT NULL,
  PRIMARY KEY ("entity", "recordId")
);

CREATE TABLE "fileUpload" (
  "id" INTEGER PRIMARY KEY AUTOINCREMENT,
  "entity" TEXT NOT NULL,
  "recordId" TEXT NOT NULL,
  "fileKey" TEXT NOT NULL,
  "operationSequence" INTEGER NOT NULL,
  "propertyId" TEXT,
  "address" TEXT,
  "createdAt" TEXT NOT NULL,
  "state" TEXT NOT NULL DEFAULT 'waiting',
  "attempts" INTEGER NOT NULL DEFAULT 0,
  "errorCode" TEXT,
  "errorMessage" TEXT
);
CREATE INDEX "fileUpload_record" ON "fileUpload" ("entity", "recordId");

CREATE TABLE "localFile" ("fileKey" TEXT PRIMARY KEY NOT NULL);

CREATE TABLE "deferredIndex" ("name" TEXT PRIMARY KEY NOT NULL, "definition" TEXT NOT NULL);

CREATE TABLE "syncState" (
  "cursor" TEXT,
  "epoch" TEXT,
  "schemaSignature" TEXT,
  "lastSyncedAt" TEXT,
  "receivedCount" INTEGER NOT NULL DEFAULT 0,
  "totalCount" INTEGER
);
INSERT INTO "syncState" DEFAULT VALUES;
`;
