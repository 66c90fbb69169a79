import type { EntityName } from '../entities/registry';
import type { UntypedValues } from '../entities/validation';
import { AppError } from '../errors/appError';
import { LIMITS, MAX_FILE_MEGABYTES } from '../limits';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
// JSON.stringify escapes NUL and unpaired surrogates, which PostgreSQL cannot store.
const UNSTORABLE_ESCAPE_PATTERN = /\\u(0000|d[89a-f])/;

/** Throws unless a push request can carry `values` and PostgreSQL can store them. */
export function checkRecordLimits(entity: EntityName, values: UntypedValues): void {
  if (exceedsDepth(values, LIMITS.fieldNestingDepth + 1)) {
    throw new AppError(
      'invalidRecord',
      `${entity} has a field nested deeper than ${LIMITS.fieldNestingDepth} levels`,
    );
  }
  const json = JSON.stringify(values);
  if (exceedsByteCount(json, LIMITS.recordBytes)) {
    throw new AppError('recordTooLarge', `${entity} exceeds ${LIMITS.recordBytes} bytes`);
  }
  if (UNSTORABLE_ESCAPE_PATTERN.test(json.replaceAll('\\\\', ''))) {
    throw new AppError('invalidRecord', `${entity} contains NUL or an unpaired surrogate`);
  }
}

export function checkFileSize(byteCount: number): void {
  if (byteCount > LIMITS.fileBytes) {
    throw new AppError('fileTooLarge', `The file exceeds ${LIMITS.fileBytes} bytes`, {
      maxMegabytes: MAX_FILE_MEGABYTES,
    });
  }
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function exceedsByteCount(text: string, maxBytes: number): boolean {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxBytes) return false;
  return new TextEncoder().encode(text).length > maxBytes;
}
