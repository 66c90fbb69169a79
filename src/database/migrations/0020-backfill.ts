// With these columns, a search of the documents reads only the rows that match.
const LIST_INDEXES_SQL = ['invoice', 'formDoc', 'document'].map(
  (table) => `
DROP INDEX IF EXISTS "${table}_listedAt";
DELETE FROM "deferredIndex" WHERE "name" = '${table}_listedAt';
CREATE INDEX "${table}_listedAt"
  ON "${table}" (coalesce("createdAt", "updatedAt"), "searchText", "propertyId");`,
);

export const BACKFILL_SQL = `
CREATE TABLE "backfill" (
  "cursor" TEXT NOT NULL,
  "receivedCount" INTEGER NOT NULL,
  "totalCount" INTEGER,
  "loadedDate" TEXT NOT NULL,
  "loadedPropertyIds" TEXT NOT NULL
);
ALTER TABLE "syncState" DROP COLUMN "receivedCount";
ALTER TABLE "syncState" DROP COLUMN "totalCount";
INSERT INTO "pendingConversion" VALUES ('deferredIndexes');
${LIST_INDEXES_SQL.join('')}
CREATE INDEX "formDoc_subject" ON "formDoc" (json_extract("fields", '$.subject'));
`;
