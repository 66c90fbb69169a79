import type { ProblemCode } from '../../../src/domain/import/customerList';

export type ParsedValue<Value> = { value: Value } | { problem: ProblemCode };
