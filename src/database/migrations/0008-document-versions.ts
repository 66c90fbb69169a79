// A report of version 1.0 gets the facts that can still be told from its measurements' revisions.
// The verdict that a visit report showed is unknown, and so null, if it was corrected afterwards.
export const DOCUMENT_VERSIONS_SQL = `
ALTER TABLE "document" ADD COLUMN "unitId" TEXT;
ALTER TABLE "document" ADD COLUMN "recipient" TEXT;
ALTER TABLE "document" ADD COLUMN "reportRequest" TEXT;
ALTER TABLE "document" ADD COLUMN "shownFacts" TEXT;
ALTER TABLE "document" ADD COLUMN "replacesDocumentId" TEXT;
ALTER TABLE "document" ADD COLUMN "duplicateOfId" TEXT;
ALTER TABLE "email" ADD COLUMN "withdrawalReason" TEXT;

UPDATE "document" SET
  "reportRequest" = json_object('type', 'measurementCertificate', 'measurementId', "sourceId"),
  "shownFacts" = json_patch('{}', json_object(
    'verdict', "verdict",
    'correctionCount', (
      SELECT count(*) FROM "measurement", json_each("measurement"."revisions") AS "revision"
      WHERE "measurement"."id" = "document"."sourceId"
        AND "revision"."value" ->> 'replacedAt' <= "document"."createdAt")))
WHERE "reportType" IN ('measurementCertificate', 'gasInspectionReport') AND "sourceId" IS NOT NULL;

UPDATE "document" SET
  "reportRequest" = json_object('type', 'visitReport', 'visitId', "sourceId"),
  "shownFacts" = (
    SELECT json_group_object(
      'verdict:' || "measurement"."id",
      iif("revisions" ->> '$[#-1].replacedAt' > "document"."createdAt", NULL, "measurement"."verdict"))
    FROM "measurement"
    WHERE "measurement"."propertyId" = "document"."propertyId"
      AND julianday("document"."createdAt") - julianday("takenAt") BETWEEN 0 AND 1)
WHERE "reportType" = 'visitReport' AND "sourceId" IS NOT NULL;

UPDATE "syncOp" SET "payload" = json_set("payload",
  '$.reportRequest', json("document"."reportRequest"),
  '$.shownFacts', json("document"."shownFacts"))
FROM "document"
WHERE "syncOp"."entity" = 'document' AND "syncOp"."isCreate"
  AND "syncOp"."recordId" = "document"."id" AND "document"."reportRequest" IS NOT NULL;

-- A document now keeps its first PDF, so one that was replaced before it was sent stays behind.
DELETE FROM "syncOp"
WHERE "entity" = 'document' AND NOT "isCreate" AND "op" = 'upsert' AND "state" = 'waiting'
  AND "payload" ->> 'pdfUri' IS NOT NULL
  AND EXISTS (
    SELECT 1 FROM "syncOp" AS "later"
    WHERE "later"."recordId" = "syncOp"."recordId" AND "later"."sequence" > "syncOp"."sequence"
      AND json_type("later"."payload", '$.pdfUri') = 'null');
DELETE FROM "fileUpload"
WHERE "entity" = 'document' AND EXISTS (
  SELECT 1 FROM "document"
  WHERE "document"."id" = "fileUpload"."recordId" AND "pdfUri" IS NOT "fileUpload"."fileKey");
`;
