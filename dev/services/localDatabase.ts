import { existsSync } from 'node:fs';
import pg from 'pg';
import { createPool } from '../../server/database/database';
import { AppError } from '../../src/domain/errors/appError';

// Where Debian and Homebrew put the socket.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE_CODE = '3D000';

/** Prefers the socket, over which a default installation asks the OS user for no password. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const socketName = `.s.PGSQL.${process.env.PGPORT || 5432}`;
  const host =
    process.env.PGHOST ||
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/${socketName}`)) ||
    'localhost';
  return `postgres:///${databaseName}?host=${host}`;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1').catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return createDatabase(databaseUrl);
    });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new AppError(
      'databaseUnavailable',
      `Cannot reach PostgreSQL: ${message || code}\n` +
        'Start it and give your user a role that may create databases, or set DATABASE_URL.',
    );
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  await executeStatement(url.href, `create database ${pg.escapeIdentifier(databaseName)}`);
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const pool = createPool(databaseUrl, console);
  await pool.query(statement).finally(() => pool.end());
}
