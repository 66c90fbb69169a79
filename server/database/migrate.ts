import { Migrator, type Migration } from 'kysely';
import { FEATURES } from '../features';
import type { ServerDatabase } from './database';

/** Kysely holds an advisory lock, so processes that start together migrate one after the other. */
export async function migrateDatabase(db: ServerDatabase): Promise<void> {
  const migrations: Record<string, Migration> = Object.fromEntries(
    FEATURES.flatMap((feature) => Object.entries(feature.migrations ?? {})),
  );
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
