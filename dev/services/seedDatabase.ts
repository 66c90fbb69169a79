import type { ServiceConfig } from '../../server/config';
import { openContext } from '../../server/context';
import { seedDistrict } from '../demo/seedDistrict';

/** Migrates the database, and adds the demo district unless it already has an account. */
export async function seedEmptyDatabase(config: ServiceConfig): Promise<void> {
  const context = await openContext(config, console);
  try {
    const account = await context.db
      .selectFrom('credential')
      .select('userId')
      .limit(1)
      .executeTakeFirst();
    if (account) return;
    console.log('Creating the demo district…');
    await seedDistrict(context);
  } finally {
    await context.close();
  }
}
