import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { EmptyState, ListScreen } from '../../components';
import type { HouseOverride } from '../../domain/planning/streetPlan';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useTranslation } from '../../hooks/useTranslation';
import type { FormDraft } from '../../services/drafts/formDraft';
import { PlanHints } from './PlanHints';
import { PlanRow } from './PlanRow';
import { buildPlanItems } from './planItems';
import type { PlanValues } from './planValues';
import { SavePlanButton } from './SavePlanButton';
import type { LivePlan } from './useStreetPlan';

interface PlanListProps extends PropsWithChildren {
  values: PlanValues;
  livePlan: LivePlan;
  draft: FormDraft<PlanValues>;
  onChange(changes: Partial<PlanValues>): void;
}

/** The planned stops, below `children`. */
export function PlanList({
  values,
  livePlan,
  draft,
  onChange,
  children,
}: PlanListProps): ReactElement {
  const { t } = useTranslation('planning');
  const { plan: currentPlan, refreshPlan } = livePlan;
  // An empty list between two plans would unmount the rows instead of recycling them.
  const plan = useLastDefined(currentPlan);
  const items = useMemo(() => plan && buildPlanItems(plan), [plan]);

  function overrideHouse(propertyId: string, override: HouseOverride): void {
    onChange({ overrides: { ...values.overrides, [propertyId]: override } });
  }

  return (
    <ListScreen
      title={t('title')}
      listHeader={
        <>
          {children}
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
