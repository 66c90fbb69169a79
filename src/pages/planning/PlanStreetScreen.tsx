import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  EmptyState,
  ListScreen,
  Screen,
  useBusyAction,
  useToast,
} from '../../components';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { addAppointments } from '../../services/appointments/appointmentActions';
import { requiresAssignment } from '../../services/appointments/appointments';
import type { FormDraft } from '../../services/drafts/formDraft';
import { PlanFields } from './PlanFields';
import { PlanRow } from './PlanRow';
import { listNextWorkdays, useStreetPlan, type PlanValues } from './useStreetPlan';

export function PlanStreetScreen(): ReactElement {
  const { t } = useTranslation('round');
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
  return draft ? <StreetPlanner draft={draft} /> : <Screen title={t('plan.title')} isLoading />;
}

function StreetPlanner({ draft }: { draft: FormDraft<PlanValues> }): ReactElement {
  const { t } = useTranslation('round');
  const navigation = useNavigation();
  const session = useSession();
  const { showToast, showError } = useToast();
  const [values, setValues] = useState(draft.initialValues);
  const plan = useStreetPlan(values);
  const stopCount = plan?.stops.length ?? 0;
  const assignedCount = plan?.stops.filter(({ house }) =>
    requiresAssignment(house, plan.assignee),
  ).length;
  const unscheduledCount = plan?.skippedHouses.filter(({ reason }) => reason === 'noTime').length;

  function changeValues(changes: Partial<PlanValues>): void {
    setValues({ ...values, ...changes });
    draft.save({ ...values, ...changes }).catch(showError);
  }

  const [savePlan, isSaving] = useBusyAction(async () => {
    if (!plan) return;
    const inputs = plan.stops.map(({ house, tasks, span }) => ({
      propertyId: house.id,
      userId: plan.assignee.id,
      preferredWindow: house.preferredWindow,
      tasks,
      ...span,
    }));
    const appointments = await addAppointments(session, inputs);
    await draft.discard();
    showToast(t('plan.created', { count: stopCount }));
    navigation.dispatch(
      StackActions.replace('Notices', { appointmentIds: appointments.map(({ id }) => id) }),
    );
  });

  return (
    <ListScreen
      title={t('plan.title')}
      listHeader={
        <>
          <PlanFields
            values={values}
            assigneeId={plan?.assignee.id ?? null}
            onChange={changeValues}
          />
          {assignedCount ? (
            <Banner
              tone="accent"
              message={t('plan.assignmentHint', { count: assignedCount, name: plan.assignee.name })}
            />
          ) : null}
          {unscheduledCount ? (
            <Banner tone="warning" message={t('plan.unscheduled', { count: unscheduledCount })} />
          ) : null}
        </>
      }
      items={plan && [...plan.stops, ...plan.skippedHouses]}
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
        <EmptyState
          icon={Signpost}
          title={t('plan.chooseStreet')}
          message={t('plan.chooseStreetMessage')}
        />
      }
      footer={
        <Button
          label={t('plan.create', { count: stopCount })}
          icon={CalendarAdd}
          isDisabled={stopCount === 0}
          isBusy={isSaving}
          onPress={savePlan}
        />
      }
    />
  );
}
