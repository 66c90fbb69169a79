import type { ReactElement } from 'react';
import { ListCard, type IconComponent } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

interface StepCardProps {
  icon: IconComponent;
  title: string;
  /** What the step does. */
  detail: string;
  /** What waits in the step: null if nothing does, and undefined if that is unknown. */
  pendingText?: string | null;
  onPress(): void;
}

export function StepCard({ pendingText, ...card }: StepCardProps): ReactElement {
  const { t } = useTranslation('monthEnd');
  if (pendingText === undefined) return <ListCard {...card} />;
  const status = pendingText
    ? ({ label: pendingText, tone: 'accent' } as const)
    : ({ label: t('nothingPending'), tone: 'good' } as const);
  return <ListCard {...card} status={status} />;
}
