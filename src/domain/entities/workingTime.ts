import * as yup from 'yup';
import { WEEKDAYS } from '../calendar/weekdays';
import { describeEntity } from './description';
import { field, withDefault, type Field } from './fields';
import { dateSchema } from './schemas';

/** A local time as `HH:mm`. */
const timeField: Field<string> = {
  kind: 'text',
  schema: yup
    .string()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
    .defined(),
};

const weekdaysField = field.list(field.choice(WEEKDAYS).schema, WEEKDAYS.length);
const leavePeriodSchema = yup.object({ firstDate: dateSchema, lastDate: dateSchema });

/** When a user can be planned. There is at most one per user; without it the defaults apply. */
export const workingTime = describeEntity(
  {
    userId: field.userId(),
    weekdays: withDefault(weekdaysField, ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']),
    startTime: withDefault(timeField, '08:00'),
    endTime: withDefault(timeField, '16:30'),
    /** The break begins at noon. */
    breakMinutes: withDefault(field.integer(0, 180), 30),
    leavePeriods: field.list(leavePeriodSchema, 500),
  },
  {
    scope: 'district',
    writeOnceFields: ['userId'],
    mergeGroups: [['startTime', 'endTime']],
    findViolation: ({ startTime, endTime }) =>
      endTime > startTime
        ? null
        : { field: 'endTime', message: `endTime ${endTime} must be after startTime ${startTime}` },
  },
);
