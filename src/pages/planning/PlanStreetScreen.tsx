import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  FormSection,
  FullRow,
  ListScreen,
  Screen,
  useDraftAutosave,
} from '../../components';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useToday } from '../../hooks/useToday';
import type { FormDraft } from '../../services/drafts/formDraft';
import { LoanHint } from '../district/LoanHint';
import { StreetField } from '../openWork/StreetField';
import { PlanRow } from './PlanRow';
import { SavePlanButton } from './SavePlanButton';
import { ScheduleFields } from './ScheduleFields';
import { listNextWorkdays, useStreetPlan, type PlanValues } from './useStreetPlan';

export function PlanStreetScreen(): ReactElement {
  const { t } = useTranslation('planning');
  const { street = null, userId = null } = useRouteParams<'PlanStreet'>();
  const today = useToday();
  // The key holds the date, so that a restored draft never plans a day that has passed.
  const draft = useFormDraft<PlanValues>(`planStreet:${today}:${street?.key}`, {
    street,
    userId,
    date: listNextWorkdays(today)[0] ?? today,
    startTime: '08:00',
    minutesPerStop: 20,
    order: 'bySide',
    inclusions: {},
  });
  return draft ? <StreetPlanner draft={draft} /> : <Screen title={t('title')} isLoading />;
}

function StreetPlanner({ draft }: { draft: FormDraft<PlanValues> }): ReactElement {
  const { t } = useTranslation('planning');
  const [values, setValues] = useState(draft.initialValues);
  useDraftAutosave(draft, values, setValues);
  const currentPlan = useStreetPlan(values);
  // An empty list between two plans would unmount the rows instead of recycling them.
  const plan = useLastDefined(currentPlan);
  const unscheduledCount = plan?.skippedHouses.filter(({ reason }) => reason === 'noTime').length;

  const changeValues = useCallback(
    (changes: Partial<PlanValues>) => setValues((previous) => ({ ...previous, ...changes })),
    [],
  );

  return (
    <ListScreen
      title={t('title')}
      listHeader={
        <>
          <FormSection>
            <FullRow>
              <StreetField
                label={t('street')}
                isInitiallyOpen={values.street === null}
                value={values.street}
                onChange={(street) => changeValues({ street, inclusions: {} })}
              />
              {values.street && (
                <ScheduleFields
                  values={values}
                  assigneeId={plan?.assignee.id ?? null}
                  onChange={changeValues}
                />
              )}
            </FullRow>
          </FormSection>
          {plan && (
            <LoanHint properties={plan.stops.map(({ house }) => house)} user={plan.assignee} />
          )}
          {unscheduledCount ? (
            <Banner tone="warning" message={t('unscheduled', { count: unscheduledCount })} />
          ) : null}
        </>
      }
      items={values.street ? plan && [...plan.stops, ...plan.skippedHouses] : []}
      getKey={({ house }) => house.id}
      renderItem={(item) => (
        <PlanRow
          item={item}
          onChange={(isIncluded) =>
            changeValues({ inclusions: { ...values.inclusions, [item.house.id]: isIncluded } })
          }
        />
      )}
      empty={
        <EmptyState icon={Signpost} title={t('chooseStreet')} message={t('chooseStreetMessage')} />
      }
      footer={<SavePlanButton plan={currentPlan} draft={draft} />}
    />
  );
}
