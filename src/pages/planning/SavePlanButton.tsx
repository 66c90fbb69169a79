import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import type { ReactElement } from 'react';
import { Button, useBusyAction, useToast } from '../../components';
import type { StreetPlan } from '../../domain/planning/streetPlan';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import type { FormDraft } from '../../services/drafts/formDraft';
import { savePlannedStops } from '../../services/planning/streetPlan';
import type { PlanValues } from './planValues';

interface SavePlanButtonProps {
  /** Undefined while it loads. */
  plan: StreetPlan | undefined;
  draft: FormDraft<PlanValues>;
  onFailed(): void;
}

/** Creates the plan's appointments, and leads on to their notices. */
export function SavePlanButton({ plan, draft, onFailed }: SavePlanButtonProps): ReactElement {
  const { t } = useTranslation('planning');
  const navigation = useNavigation();
  const session = useSession();
  const { showToast } = useToast();
  const stops = plan?.stops ?? [];

  const [savePlan, isSaving] = useBusyAction(async () => {
    try {
      const appointmentIds = await savePlannedStops(draft.bindSession(session), stops);
      showToast(t('created', { count: stops.length }));
      navigation.dispatch(StackActions.replace('Notices', { appointmentIds }));
    } catch (error) {
      onFailed();
      throw error;
    }
  });

  return (
    <Button
      label={t('create', { count: stops.length })}
      icon={CalendarAdd}
      isDisabled={stops.length === 0}
      isBusy={isSaving}
      onPress={savePlan}
    />
  );
}
