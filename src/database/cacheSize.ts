/** Holds the search indexes. */
export const CACHE_KILOBYTES = 32_000;
/** A first sync reads back little more than the primary keys. */
export const FIRST_SYNC_CACHE_KILOBYTES = 8000;

export function buildCacheSizeSql(kilobytes: number): string {
  return `PRAGMA cache_size = -${kilobytes}`;
}
