import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Screen, useDraftAutosave } from '../../components';
import {
  listUserSchedules,
  loadWorkSchedule,
  type UserSchedule,
} from '../../database/queries/workSchedules';
import { useFormat } from '../../hooks/useFormat';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { FormDraft } from '../../services/drafts/formDraft';
import { PlanFields } from './PlanFields';
import { PlanList } from './PlanList';
import { listOfferedDates, proposePlanValues, type PlanValues } from './planValues';
import { StreetPicker } from './StreetPicker';
import { useStreetPlan } from './useStreetPlan';

export function PlanStreetScreen(): ReactElement {
  const { t } = useTranslation('planning');
  const params = useRouteParams<'PlanStreet'>();
  const { fromDate, streets = [] } = params;
  const { user } = useSession();
  const today = useToday();
  const schedule = useLocalQuery(loadWorkSchedule, params.userId ?? user.id);
  const userSchedules = useLocalQuery(listUserSchedules);
  const offeredDates = useMemo(
    () => schedule && listOfferedDates(schedule, today, fromDate),
    [schedule, today, fromDate],
  );
  // The key holds today's date, so that a restored draft never plans a day that has passed.
  const draft = useFormDraft(
    ['streetPlan', today, fromDate, streets.length, streets[0]?.key].join(':'),
    offeredDates && proposePlanValues(params, offeredDates[0] ?? today),
  );
  if (!draft || !offeredDates || !userSchedules) return <Screen title={t('title')} isLoading />;
  return <StreetPlanner draft={draft} offeredDates={offeredDates} userSchedules={userSchedules} />;
}

interface StreetPlannerProps {
  draft: FormDraft<PlanValues>;
  offeredDates: string[];
  userSchedules: UserSchedule[];
}

function StreetPlanner({ draft, offeredDates, userSchedules }: StreetPlannerProps): ReactElement {
  const { formatWeekday } = useFormat();
  const [values, setValues] = useState(draft.initialValues);
  const { restoredBanner } = useDraftAutosave(draft, values, setValues);
  const [isPickerOpen, setIsPickerOpen] = useState(values.streets.length === 0);
  const livePlan = useStreetPlan(values);
  const dayOptions = useMemo(
    () =>
      offeredDates.map((date) => ({
        value: date,
        label: `${formatWeekday(date)} ${Number(date.slice(-2))}`,
      })),
    [offeredDates, formatWeekday],
  );
  const openPicker = useCallback(() => setIsPickerOpen(true), []);
  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const changeValues = useCallback(
    (changes: Partial<PlanValues>) => setValues((previous) => ({ ...previous, ...changes })),
    [],
  );

  if (isPickerOpen) {
    return (
      <StreetPicker
        values={values}
        dayOptions={dayOptions}
        onChange={changeValues}
        onClose={closePicker}
      />
    );
  }
  return (
    <PlanList values={values} livePlan={livePlan} draft={draft} onChange={changeValues}>
      {restoredBanner}
      <PlanFields
        values={values}
        dayOptions={dayOptions}
        userSchedules={userSchedules}
        onChange={changeValues}
        onPickStreets={openPicker}
      />
    </PlanList>
  );
}
