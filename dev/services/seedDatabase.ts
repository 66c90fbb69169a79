import type { ServiceConfig } from '../../server/config';
import { openContext } from '../../server/context';

/** Migrates the database. */
export async function seedEmptyDatabase(config: ServiceConfig): Promise<void> {
  const context = await openContext(config, console);
  await context.close();
}
