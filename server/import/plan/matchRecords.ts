export interface MatchRule<Listed, Stored> {
  /** Defaults to all stored records. */
  findCandidates?(listed: Listed): readonly Stored[] | undefined;
  isMatch(listed: Listed, stored: Stored): boolean;
}

/** Pairs records one to one. Each rule pairs only what the rules before it left over. */
export function matchRecords<Listed, Stored>(
  listedRecords: readonly Listed[],
  storedRecords: readonly Stored[],
  rules: readonly MatchRule<Listed, Stored>[],
): Map<Listed, Stored> {
  const matches = new Map<Listed, Stored>();
  const unmatchedRecords = new Set(storedRecords);
  for (const { findCandidates = () => storedRecords, isMatch } of rules) {
    for (const listed of listedRecords) {
      if (unmatchedRecords.size === 0) return matches;
      if (matches.has(listed)) continue;
      const match = findCandidates(listed)?.find(
        (stored) => unmatchedRecords.has(stored) && isMatch(listed, stored),
      );
      if (!match) continue;
      matches.set(listed, match);
      unmatchedRecords.delete(match);
    }
  }
  return matches;
}
