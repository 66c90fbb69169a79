import { sql } from 'kysely';
import { DEFAULT_STORAGE_BUDGET } from '../../domain/files/storagePolicy';
import type { Database } from '../schema';
import { findLocalValue, saveLocalValue } from './localValues';

export interface StorageUsage {
  usedBytes: number;
  budgetBytes: number;
}

const BUDGET_KEY = 'storageBudgetBytes';

export async function getStorageUsage(db: Database): Promise<StorageUsage> {
  const { usedBytes } = await db
    .selectFrom('localFile')
    .select(sql<number>`coalesce(sum(byteCount), 0)`.as('usedBytes'))
    .executeTakeFirstOrThrow();
  const budgetBytes = (await findLocalValue<number>(db, BUDGET_KEY)) ?? DEFAULT_STORAGE_BUDGET;
  return { usedBytes, budgetBytes };
}

export function saveStorageBudget(db: Database, budgetBytes: number): Promise<void> {
  return saveLocalValue(db, BUDGET_KEY, budgetBytes);
}
