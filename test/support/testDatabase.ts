import { randomBytes } from 'node:crypto';
import { getLocalDatabaseUrl } from '../../dev/services/localDatabase';
import { createPool } from '../../server/database/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

const SERVER_URL = process.env.DATABASE_URL || getLocalDatabaseUrl('postgres');

/** Creates an empty database on the server of `DATABASE_URL`, whose own database stays untouched. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `kehrtag_test_${randomBytes(8).toString('hex')}`;
  await executeStatements([
    `create database ${name}`,
    `alter database ${name} set synchronous_commit = off`,
  ]);
  return {
    url: buildDatabaseUrl(name),
    drop: () => executeStatements([`drop database if exists ${name} with (force)`]),
  };
}

export function buildDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export async function executeStatements(statements: string[]): Promise<void> {
  const pool = createPool(buildDatabaseUrl('postgres'), console);
  try {
    for (const statement of statements) await pool.query(statement);
  } finally {
    await pool.end();
  }
}
