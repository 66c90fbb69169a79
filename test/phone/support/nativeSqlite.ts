import Database from 'better-sqlite3';

// Kept after closing, as a file would be.
const databasesByPath = new Map<string, Database.Database>();

class NativeStatement {
  statement!: Database.Statement;
  private remainingRows: unknown[] = [];

  async runAsync(_database: unknown, parameters: object, blobParameters: object) {
    const values = Object.values({ ...parameters, ...blobParameters });
    if (!this.statement.reader) return { ...this.statement.run(values), firstRowValues: [] };
    const [firstRowValues = [], ...remainingRows] = this.statement.raw().all(values);
    this.remainingRows = remainingRows;
    return { firstRowValues };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {}
}

class NativeDatabase {
  private readonly database: Database.Database;

  constructor(path: string) {
    this.database = databasesByPath.get(path) ?? new Database(':memory:');
    databasesByPath.set(path, this.database);
  }

  async initAsync() {}

  async execAsync(sql: string) {
    this.database.exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.database.prepare(sql);
  }

  async closeAsync() {}
}

/** The native half of expo-sqlite, on real SQLite in memory. */
export const nativeSqlite = {
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
  NativeDatabase,
  NativeStatement,
};
