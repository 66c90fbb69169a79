import { Migrator, type Migration } from 'kysely';
import type { ServerDatabase } from './database';

/** Kysely holds an advisory lock, so processes that start together migrate one after the other. */
export async function migrateDatabase(
  db: ServerDatabase,
  migrations: Record<string, Migration>,
): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    // A 1.0 database may have run its migrations in another order.
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
