import { createPool } from '../../server/database/database';
import { createTestDatabase } from '../../test/support/testDatabase';
import { createDatabaseIfMissing } from './localDatabase';

test('a missing database is created', async () => {
  const database = await createTestDatabase();
  await database.drop();
  const pool = createPool(database.url, console);
  try {
    await createDatabaseIfMissing(database.url);
    expect((await pool.query('select 1')).rowCount).toBe(1);
  } finally {
    await pool.end();
    await database.drop();
  }
});

test('an unreachable server is reported with what to do', async () => {
  const urlWithoutSocket = `postgres:///kehrtag?host=${__dirname}`;
  await expect(createDatabaseIfMissing(urlWithoutSocket)).rejects.toThrow(
    /^Cannot reach PostgreSQL.*set DATABASE_URL/s,
  );
});
