import type { Status } from '../../components';
import { getMandateState, type Mandate } from '../../domain/banking/mandates';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

export function useMandateStatus(): (mandate: Mandate) => Status {
  const { t } = useTranslation('banking', { keyPrefix: 'mandateStates' });
  const today = useToday();
  return (mandate) => {
    const state = getMandateState(mandate, today);
    return { label: t(state), tone: state === 'valid' ? 'good' : 'neutral' };
  };
}
