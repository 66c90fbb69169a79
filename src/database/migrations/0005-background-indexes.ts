// For the queries that run after each sync. A scan there would delay the user's next tap.
export const BACKGROUND_INDEXES_SQL = `
CREATE INDEX "email_status" ON "email" ("status", "userId");
CREATE INDEX "measurement_notPassed"
  ON "measurement" ("propertyId", "id", "verdict")
  WHERE "verdict" != 'pass';
`;
