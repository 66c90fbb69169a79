import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useBusyAction, useToast } from '../../components';
import { useSession } from '../../hooks/useSession';
import { addAppointments } from '../../services/calendar/appointmentActions';
import type { FormDraft } from '../../services/drafts/formDraft';
import type { AssignedPlan, PlanValues } from './useStreetPlan';

interface SavePlanButtonProps {
  /** Undefined while it loads. */
  plan: AssignedPlan | undefined;
  draft: FormDraft<PlanValues>;
}

/** Creates the plan's appointments, and leads on to their notices. */
export function SavePlanButton({ plan, draft }: SavePlanButtonProps): ReactElement {
  const { t } = useTranslation('planning');
  const navigation = useNavigation();
  const session = useSession();
  const { showToast } = useToast();
  const stopCount = plan?.stops.length ?? 0;

  const [savePlan, isSaving] = useBusyAction(async () => {
    if (!plan) return;
    const inputs = plan.stops.map(({ house, tasks, span }) => ({
      propertyId: house.id,
      userId: plan.assignee.id,
      preferredWindow: house.preferredWindow,
      tasks,
      ...span,
    }));
    const appointments = await addAppointments(session, inputs, draft);
    showToast(t('created', { count: stopCount }));
    navigation.dispatch(
      StackActions.replace('Notices', { appointmentIds: appointments.map(({ id }) => id) }),
    );
  });

  return (
    <Button
      label={t('create', { count: stopCount })}
      icon={CalendarAdd}
      isDisabled={stopCount === 0}
      isBusy={isSaving}
      onPress={savePlan}
    />
  );
}
