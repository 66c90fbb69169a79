import { decreeRowSchema, findRowProblem, MAX_DECREE_ROW_COUNT } from '../decrees/decreeRow';
import { describeEntity } from './description';
import { field, optional } from './fields';

/** `entered` and `import` are decrees that were issued outside Kehrtag. */
const DECREE_ORIGINS = [
  'survey',
  'acceptance',
  'register',
  'amendment',
  'entered',
  'import',
] as const;
export type DecreeOrigin = (typeof DECREE_ORIGINS)[number];

/** The Feuerstättenbescheid of SchfHwG § 14a. */
export const decree = describeEntity(
  {
    propertyId: field.propertyId(),
    /** A flat whose fireplaces are its owner's private property; null for the house. */
    unitId: optional(field.reference('unit', 'keep')),
    objectNo: field.requiredText(),
    issuedOn: field.date(),
    origin: field.choice(DECREE_ORIGINS),
    /** The survey or acceptance that the decree follows. */
    sourceId: optional(field.uuid()),
    replacesDecreeId: optional(field.reference('decree', 'keep')),
    decreeRows: field.list(decreeRowSchema, MAX_DECREE_ROW_COUNT),
    /** The hearing of VwVfG § 28. */
    heardName: optional(field.text()),
    heardOn: optional(field.date()),
    /** What the master adds to the standard reasons. */
    reasons: optional(field.longText()),
    /** As it was issued. Null for a decree that was issued outside Kehrtag. */
    legalRemedyText: optional(field.longText()),
    userId: optional(field.userId()),
    /** Makes this a void, which has no rows and takes back a mistaken decree. */
    voidsId: optional(field.reference('decree', 'keep')),
    createdAt: field.timestamp(),
  },
  {
    scope: 'property',
    masterOnly: true,
    appendOnly: true,
    findViolation({ decreeRows, voidsId }) {
      if (voidsId === null && decreeRows.length === 0) {
        return { field: 'decreeRows', message: 'must not be empty unless voidsId is set' };
      }
      for (const [index, row] of decreeRows.entries()) {
        const problem = findRowProblem(row, decreeRows.slice(0, index));
        if (problem) return { field: 'decreeRows', message: `row ${row.number}: ${problem}` };
      }
      return null;
    },
  },
);
