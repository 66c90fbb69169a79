import { describeEntity } from './description';
import { field, optional } from './fields';

export const FEE_TEXT_LENGTH = 300;

/** The master's value for one row of the fee table, from a date on. */
export const feeRate = describeEntity(
  {
    /** The number in KÜO Anlage 3, or `FEE_UNIT_ROW_NO`. */
    rowNo: field.requiredText(20),
    validFrom: field.date(),
    /** In the row's unit: fee units, per cent or euros. */
    rate: field.decimal(),
    /** Null for the statutory text. */
    text: optional(field.text(FEE_TEXT_LENGTH)),
  },
  {
    scope: 'district',
    findViolation: ({ rate }) =>
      rate.startsWith('-') ? { field: 'rate', message: `rate ${rate} must not be negative` } : null,
  },
);
