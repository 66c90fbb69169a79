import { useMemo, useState } from 'react';
import { loadPlanInputs } from '../../database/queries/planning';
import { planStreets, type StreetPlan } from '../../domain/planning/streetPlan';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { getPlanPeriod, type PlanValues } from './planValues';

export interface LivePlan {
  /** Undefined while its inputs load. */
  plan: StreetPlan | undefined;
  /** Plans again from the present time. */
  refreshPlan(): void;
}

export function useStreetPlan(values: PlanValues): LivePlan {
  const { user, platform } = useSession();
  const readClock = (): string => platform.clock.getNow().toISOString();
  const [now, setNow] = useState(readClock);
  const streetKeys = values.streets.map(({ key }) => key);
  const inputs = useLocalQuery(loadPlanInputs, streetKeys, getPlanPeriod(values), useToday());
  const plan = useMemo(
    () =>
      inputs &&
      planStreets(inputs, { ...values, period: getPlanPeriod(values), now, planner: user }),
    [inputs, values, now, user],
  );
  return { plan, refreshPlan: () => setNow(readClock()) };
}
