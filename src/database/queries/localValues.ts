import type { Database } from '../schema';

export async function findLocalValue<Value>(db: Database, key: string): Promise<Value | null> {
  const row = await db
    .selectFrom('localValue')
    .select('json')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.json) as Value) : null;
}

export async function saveLocalValue(db: Database, key: string, value: unknown): Promise<void> {
  await db
    .replaceInto('localValue')
    .values({ key, json: JSON.stringify(value) })
    .execute();
}

export async function deleteLocalValue(db: Database, key: string): Promise<void> {
  await db.deleteFrom('localValue').where('key', '=', key).execute();
}
