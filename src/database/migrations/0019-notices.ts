const SHARED_COLUMNS = `
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "propertyId" TEXT,
  "appointmentId" TEXT,
  "addresseeRole" TEXT,
  "unitId" TEXT,
  "start" TEXT,
  "end" TEXT,
  "createdAt" TEXT,
  "kind" TEXT`;

export const NOTICES_SQL = `
CREATE TABLE "notice" (${SHARED_COLUMNS},
  "contactId" TEXT,
  "channel" TEXT,
  "token" TEXT,
  "serverUrl" TEXT
);
CREATE INDEX "notice_propertyId" ON "notice" ("propertyId");
CREATE INDEX "notice_appointmentId" ON "notice" ("appointmentId");

CREATE TABLE "noticeReply" (${SHARED_COLUMNS},
  "noticeId" TEXT,
  "text" TEXT
);
CREATE INDEX "noticeReply_propertyId" ON "noticeReply" ("propertyId");

ALTER TABLE "email" ADD COLUMN "noticeId" TEXT;
`;
