import { ValidationError, type InferType, type Schema } from 'yup';
import { AppError } from '../../src/domain/errors/appError';
import { LIMITS } from '../../src/domain/limits';

const MAXIMUM_MESSAGE_LENGTH = 300;

/** Validates and casts a request's body, query or params, or throws `invalidRequest`. */
export function parseInput<S extends Schema>(schema: S, input: unknown): InferType<S> {
  try {
    return schema.validateSync(input, { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    // yup throws a TypeError when it casts an object whose `toString` is not a function.
    const message = ValidationError.isError(error) ? error.message : 'The input has a wrong type';
    throw new AppError('invalidRequest', message.slice(0, MAXIMUM_MESSAGE_LENGTH));
  }
}

export function checkNestingDepth(value: unknown, depth = 1): void {
  if (typeof value !== 'object' || value === null) return;
  if (depth > LIMITS.nestingDepth) {
    throw new AppError(
      'invalidRequest',
      `JSON is nested deeper than ${LIMITS.nestingDepth} levels`,
    );
  }
  for (const child of Object.values(value)) checkNestingDepth(child, depth + 1);
}
