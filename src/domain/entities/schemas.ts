import * as yup from 'yup';
import { LIMITS } from '../limits';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const ZONED_TIMESTAMP_PATTERN = /^.{10}T\d{2}:\d{2}(:\d{2}(\.\d+)?)?(Z|[+-]\d{2}:\d{2})$/;
// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

function isCalendarDate(text: string): boolean {
  return DATE_PATTERN.test(text) && new Date(text).toJSON()?.startsWith(text) === true;
}

function isZonedTimestamp(text: string): boolean {
  return (
    ZONED_TIMESTAMP_PATTERN.test(text) &&
    isCalendarDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text))
  );
}

export const textSchema = yup
  .string()
  .max(LIMITS.shortTextLength)
  .test(
    'storable',
    '${path} contains a NUL character or an unpaired surrogate',
    (value) => value == null || !UNSTORABLE_CHARACTER_PATTERN.test(value),
  )
  .defined();

export const requiredTextSchema = textSchema.required().meta({ jsonSchema: { minLength: 1 } });

export const uuidSchema = yup.string().matches(UUID_PATTERN).defined();

export const decimalSchema = yup
  .string()
  .matches(/^-?\d{1,12}(\.\d{1,6})?$/)
  .defined();

/** `YYYY-MM-DD`. */
export const dateSchema = yup
  .string()
  .test(
    'date',
    '${path} must be a date in the format YYYY-MM-DD',
    (value) => value == null || isCalendarDate(value),
  )
  .meta({ jsonSchema: { format: 'date' } })
  .defined();

/** Cast to UTC with milliseconds, so that timestamps sort and compare as text. */
export const timestampSchema = yup
  .string()
  .transform((value: unknown) =>
    typeof value === 'string' && isZonedTimestamp(value) ? new Date(value).toISOString() : value,
  )
  .test(
    'timestamp',
    '${path} must be an ISO 8601 timestamp with a time zone',
    (value) => value == null || isZonedTimestamp(value),
  )
  .meta({ jsonSchema: { format: 'date-time' } })
  .defined();
