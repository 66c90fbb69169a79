import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { EmptyState, ListScreen, Screen, useDraftAutosave } from '../../components';
import {
  listUserSchedules,
  loadWorkSchedule,
  type UserSchedule,
} from '../../database/queries/workSchedules';
import type { HouseOverride } from '../../domain/planning/streetPlan';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { FormDraft } from '../../services/drafts/formDraft';
import { PlanFields } from './PlanFields';
import { PlanHints } from './PlanHints';
import { PlanRow } from './PlanRow';
import { buildPlanItems } from './planItems';
import { listOfferedDates, proposePlanValues, type PlanValues } from './planValues';
import { SavePlanButton } from './SavePlanButton';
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
  const { t } = useTranslation('planning');
  const [values, setValues] = useState(draft.initialValues);
  const { restoredBanner } = useDraftAutosave(draft, values, setValues);
  const { plan: currentPlan, refreshPlan } = useStreetPlan(values);
  // An empty list between two plans would unmount the rows instead of recycling them.
  const plan = useLastDefined(currentPlan);
  const items = useMemo(() => plan && buildPlanItems(plan), [plan]);

  const changeValues = useCallback(
    (changes: Partial<PlanValues>) => setValues((previous) => ({ ...previous, ...changes })),
    [],
  );

  function overrideHouse(propertyId: string, override: HouseOverride): void {
    changeValues({ overrides: { ...values.overrides, [propertyId]: override } });
  }

  return (
    <ListScreen
      title={t('title')}
      listHeader={
        <>
          {restoredBanner}
          <PlanFields
            values={values}
            offeredDates={offeredDates}
            userSchedules={userSchedules}
            onChange={changeValues}
          />
          {plan && values.streets.length > 0 && <PlanHints plan={plan} />}
        </>
      }
      items={items}
      getKey={({ key }) => key}
      getItemType={({ type }) => type}
      isJoinedToNext={(item) => item.type === 'house' && !item.isLast}
      renderItem={(item) => <PlanRow item={item} onOverride={overrideHouse} />}
      empty={
        <EmptyState icon={Signpost} title={t('chooseStreet')} message={t('chooseStreetMessage')} />
      }
      footer={<SavePlanButton plan={currentPlan} draft={draft} onFailed={refreshPlan} />}
    />
  );
}
