// Function names do not survive minification, so the key numbers the functions.
const queryIds = new Map<unknown, number>();

/** Equal for calls of the same function with equal `args`, which must be JSON values. */
export function buildQueryKey({ query, args }: { query: unknown; args: unknown[] }): string {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return `${queryIds.get(query)}${JSON.stringify(args)}`;
}
