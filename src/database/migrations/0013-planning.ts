export const PLANNING_SQL = `
CREATE TABLE "workingTime" (
  "id" TEXT PRIMARY KEY NOT NULL,
  "version" INTEGER NOT NULL,
  "updatedAt" TEXT NOT NULL,
  "userId" TEXT,
  "weekdays" TEXT,
  "startTime" TEXT,
  "endTime" TEXT,
  "breakMinutes" INTEGER,
  "leavePeriods" TEXT
);

ALTER TABLE "district" ADD COLUMN "federalState" TEXT;
`;
