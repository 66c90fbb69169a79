import type { SqlValue } from '../ports/storage';

const MAX_PARAMETER_COUNT = 500;
const MAX_PARAMETER_LENGTH = 100_000;

/** False for a bulk statement, such as one with a page of a sync, whose values no cache should hold. */
export function hasSmallParameters(parameters: readonly SqlValue[]): boolean {
  return (
    parameters.length <= MAX_PARAMETER_COUNT &&
    parameters.every(
      (value) => typeof value === 'number' || (value?.length ?? 0) <= MAX_PARAMETER_LENGTH,
    )
  );
}
