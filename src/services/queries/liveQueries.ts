import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createResultBatcher } from '../../concurrency/resultBatcher';
import type { Database } from '../../database/schema';
import { runTrackedQuery, type LocalQuery } from '../../database/trackedQuery';
import type { Unsubscribe } from '../../ports/subscription';
import { buildQueryKey } from './queryKey';

export interface LiveQueryCall {
  query: LocalQuery<never, unknown>;
  args: unknown[];
  /** Each run starts once the screen has had time for its other queries. */
  isBackground: boolean;
}

export type QueryOutcome = { result: unknown } | { error: unknown };

/** The results of the SQLite queries that have a subscriber. */
export interface LiveQueries {
  /** Undefined until the first run ends. It stays the same object while the result is equal. */
  getOutcome(key: string): QueryOutcome | undefined;
  /** The first subscriber of a call starts its query. */
  subscribe(call: LiveQueryCall, listener: () => void): Unsubscribe;
  recordChanges(tables: readonly string[]): void;
  /** Runs those queries again that read a table which has changed since their last run started. */
  refreshStaleQueries(): void;
}

interface Entry {
  call: LiveQueryCall;
  listeners: Set<() => void>;
  abortController: AbortController;
  outcome?: QueryOutcome;
  /** Empty while the query runs, and after a failure. */
  readTables: string[];
  changedTables: Set<string>;
}

// A result that is rendered by itself holds up the statements of the other queries, and makes the
// screen build up in steps.
const MAX_BATCH_DELAY_MS = 100;
const runInBatch = createResultBatcher(MAX_BATCH_DELAY_MS);

export const BACKGROUND_DELAY_MS = 400;

async function runInBackground<Result>(work: () => Promise<Result>): Promise<Result> {
  await new Promise((resolve) => setTimeout(resolve, BACKGROUND_DELAY_MS));
  return work();
}

export function buildLiveQueryKey(call: LiveQueryCall): string {
  return `${call.isBackground}:${buildQueryKey(call)}`;
}

function isStale({ readTables, changedTables }: Entry): boolean {
  return readTables.some((table) => changedTables.has(table));
}

/** Keeps the unchanged parts of the previous result, so that memoized components skip them. */
function shareOutcome(previous: QueryOutcome | undefined, result: unknown): QueryOutcome {
  if (!previous || 'error' in previous) return { result };
  const sharedResult: unknown = copyWithStructuralSharing(previous.result, result);
  return sharedResult === previous.result ? previous : { result: sharedResult };
}

/** `onStale` is called whenever `refreshStaleQueries` has something to do. */
export function createLiveQueries(db: Database, onStale: () => void): LiveQueries {
  const entries = new Map<string, Entry>();

  async function runQuery(entry: Entry): Promise<void> {
    const { query, args, isBackground } = entry.call;
    const schedule = isBackground ? runInBackground : runInBatch;
    entry.readTables = [];
    try {
      const { result, tables } = await schedule(() => {
        entry.changedTables.clear();
        return runTrackedQuery(db, query, args as never, entry.abortController.signal);
      });
      entry.outcome = shareOutcome(entry.outcome, result);
      entry.readTables = tables;
    } catch (error) {
      entry.outcome = { error };
    }
    entry.listeners.forEach((listener) => listener());
    if (isStale(entry)) onStale();
  }

  function addEntry(key: string, call: LiveQueryCall): Entry {
    const entry: Entry = {
      call,
      listeners: new Set(),
      abortController: new AbortController(),
      readTables: [],
      changedTables: new Set(),
    };
    entries.set(key, entry);
    void runQuery(entry);
    return entry;
  }

  /** A form takes its values from the first result that it gets, so none may be left from earlier. */
  function removeEntryIfUnused(key: string): void {
    const entry = entries.get(key);
    if (entry?.listeners.size !== 0) return;
    entries.delete(key);
    entry.abortController.abort();
  }

  return {
    getOutcome: (key) => entries.get(key)?.outcome,
    subscribe(call, listener) {
      const key = buildLiveQueryKey(call);
      const { listeners } = entries.get(key) ?? addEntry(key, call);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        // A component that mounts in the same commit subscribes after this, and takes the result.
        void Promise.resolve(key).then(removeEntryIfUnused);
      };
    },
    recordChanges(tables) {
      for (const { changedTables } of entries.values()) {
        tables.forEach((table) => changedTables.add(table));
      }
      if ([...entries.values()].some(isStale)) onStale();
    },
    refreshStaleQueries() {
      for (const entry of entries.values()) {
        if (entry.listeners.size > 0 && isStale(entry)) void runQuery(entry);
      }
    },
  };
}
