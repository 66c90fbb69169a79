export const CONVERSION_TABLES_SQL = `
CREATE TABLE "pendingConversion" ("name" TEXT PRIMARY KEY NOT NULL);
CREATE TABLE "provisionalEntity" ("entity" TEXT PRIMARY KEY NOT NULL);
`;
