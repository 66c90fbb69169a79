import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';

const ANALYZER_KINDS = ['flueGas', 'dust', 'moisture'] as const;
export type AnalyzerKind = (typeof ANALYZER_KINDS)[number];

/** A measuring device of the firm, with the parts of its identification number (KÜO § 5). */
export const analyzer = describeEntity(
  {
    label: field.requiredText(),
    kind: withDefault(field.choice(ANALYZER_KINDS), 'flueGas'),
    makerCode: field.requiredText(10),
    serialNo: field.requiredText(20),
    testBody: field.requiredText(10),
    checkedOn: field.date(),
    /** The user who usually carries it. */
    userId: optional(field.userId()),
  },
  { scope: 'district', mergeGroups: [['testBody', 'checkedOn']] },
);
