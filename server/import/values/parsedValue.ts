import type { ProblemCode, RemarkCode } from '../../../src/domain/import/customerList';

/** With a remark, the cell's text goes into the notes, and `value` is its clear part, if any. */
export type ParsedValue<Value> = { value?: Value; remark?: RemarkCode } | { problem: ProblemCode };

export function getParsedValue<Value>(parsed: ParsedValue<Value>): Value | undefined {
  return 'problem' in parsed ? undefined : parsed.value;
}
