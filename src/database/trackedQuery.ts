import { OperationNodeTransformer, type TableNode } from 'kysely';
import type { Database } from './schema';

export type LocalQuery<Args extends unknown[], Result> = (
  db: Database,
  ...args: Args
) => Promise<Result>;

class TableCollector extends OperationNodeTransformer {
  readonly tables = new Set<string>();

  protected override transformTable(node: TableNode): TableNode {
    this.tables.add(node.table.identifier.name);
    return node;
  }
}

function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The signal of the query is aborted');
}

/**
 * Runs `query` and reports the tables that it read. Raw SQL must name them with `sql.table`.
 * Once `signal` is aborted, it does not start, or its running statement rejects.
 */
export async function runTrackedQuery<Args extends unknown[], Result>(
  db: Database,
  query: LocalQuery<Args, Result>,
  args: Args,
  signal?: AbortSignal,
): Promise<{ result: Result; tables: string[] }> {
  assertNotAborted(signal);
  const collector = new TableCollector();
  const trackedDb = db.withPlugin({
    transformQuery: ({ node }) => collector.transformNode(node),
    // `transformQuery` also runs while a subquery is built, where a throw would leave the
    // statements that have already started without a handler.
    async transformResult({ result }) {
      assertNotAborted(signal);
      return result;
    },
  });
  const result = await query(trackedDb, ...args);
  return { result, tables: [...collector.tables] };
}
