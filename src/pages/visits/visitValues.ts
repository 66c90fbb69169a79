import * as yup from 'yup';
import { nearDateTest } from '../../components/forms/dateTests';
import { pickSchema } from '../../components/forms/formSchema';
import { isSkippedTime } from '../../domain/calendar/timeSlot';
import { toLocalDate, toLocalTime, toTimestamp } from '../../domain/dates/calendarDate';
import type { EntityRecord } from '../../domain/entities/registry';
import { visit, type VisitOutcome } from '../../domain/entities/visit';
import { proposeFollowUpDate } from '../../domain/visits/followUp';
import { resolveVisitWork, type VisitPlan } from '../../domain/visits/visitWork';
import { i18n } from '../../i18n/i18n';
import type { Clock } from '../../ports/device';
import { type VisitResult } from '../../services/visits/finishVisit';

type Appointment = EntityRecord<'appointment'>;

const visitSchema = pickSchema(visit.fields, ['outcome', 'tasks', 'noAccessReason', 'notes']).shape(
  {
    hasFollowUp: yup.boolean().defined(),
    followUpDate: yup
      .string()
      .required()
      .when(['hasFollowUp', 'outcome'], {
        is: (hasFollowUp: boolean, outcome: VisitOutcome) => hasFollowUp && outcome !== 'done',
        then: (schema) => schema.test(nearDateTest),
      }),
    followUpTime: yup.string().required(),
    announcesFollowUp: yup.boolean().defined(),
    hasInvoice: yup.boolean().defined(),
    sendsEmail: yup.boolean().defined(),
  },
);

export type VisitValues = yup.InferType<typeof visitSchema>;

/** A partial visit must leave a task or a flat open, and a follow-up must lie ahead. */
export function buildVisitSchema(plan: VisitPlan): yup.Schema<VisitValues> {
  return visitSchema
    .test(
      'leavesWork',
      (values, { createError }) =>
        values.outcome !== 'partial' ||
        resolveVisitWork(plan, values).outcome === 'partial' ||
        createError({ path: 'tasks', message: i18n.t('visits:visit.nothingLeft') }),
    )
    .test('followUpTime', (values, { createError, options }) => {
      const error = findFollowUpError(values, (options.context as Clock).getNow());
      return error ? createError(error) : true;
    });
}

function findFollowUpError(
  values: VisitValues,
  now: Date,
): { path: string; message: string } | null {
  const { followUp } = toVisitResult(values);
  if (!followUp) return null;
  const { date, time } = followUp;
  if (date < toLocalDate(now))
    return { path: 'followUpDate', message: i18n.t('calendar:pastHint') };
  if (isSkippedTime(date, time)) {
    return { path: 'followUpTime', message: i18n.t('calendar:skippedTime', { time }) };
  }
  if (toTimestamp(date, time) > now.toISOString()) return null;
  return { path: 'followUpTime', message: i18n.t('calendar:pastTime') };
}

export function buildBaseValues(
  appointment: Appointment,
  options: { outcome: VisitOutcome; today: string; isBlock: boolean; sendsEmail: boolean },
): VisitValues {
  return {
    outcome: options.outcome,
    // A block is usually left partly done because of its flats, a house because of its tasks.
    tasks: options.isBlock ? appointment.tasks : [],
    noAccessReason: 'nobodyHome',
    notes: null,
    hasFollowUp: true,
    followUpDate: proposeFollowUpDate(options.today),
    followUpTime: toLocalTime(appointment.start),
    announcesFollowUp: false,
    hasInvoice: false,
    sendsEmail: options.sendsEmail,
  };
}

export function toVisitResult(values: VisitValues): VisitResult {
  const { outcome, tasks, noAccessReason, notes } = values;
  const followUp = values.hasFollowUp
    ? { date: values.followUpDate, time: values.followUpTime }
    : undefined;
  switch (outcome) {
    case 'done':
      return { outcome, notes };
    case 'partial':
      return { outcome, tasks, notes, followUp };
    case 'noAccess':
      return { outcome, noAccessReason, notes, followUp };
  }
}
