/** In rising order of gravity. `refused` is an acceptance's, `shutDown` that of the other kinds. */
export const CHECK_RESULTS = ['noDefects', 'defects', 'refused', 'shutDown'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

export const CHECK_RESULT_TONES = {
  noDefects: 'good',
  defects: 'warning',
  refused: 'bad',
  shutDown: 'bad',
} as const;

interface Findings {
  installationResults: readonly { result: CheckResult }[];
  defectIds: readonly string[];
  energyLawResults: readonly { status: string }[];
}

/** The gravest of the findings. */
export function getCheckResult({
  installationResults,
  defectIds,
  energyLawResults,
}: Findings): CheckResult {
  const results = new Set(installationResults.map(({ result }) => result));
  if (defectIds.length > 0 || energyLawResults.some(({ status }) => status === 'notMet')) {
    results.add('defects');
  }
  return CHECK_RESULTS.findLast((result) => results.has(result)) ?? 'noDefects';
}
