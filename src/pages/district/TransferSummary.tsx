import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { isEmptyWorkload, type TransferEffects } from '../../domain/district/transfer';
import { useTranslation } from '../../hooks/useTranslation';
import { useWorkloadText } from './useWorkloadText';

interface TransferSummaryProps {
  effects: TransferEffects;
  /** The recipient's name. */
  name: string;
}

export function TransferSummary({ effects, name }: TransferSummaryProps): ReactElement {
  const { t } = useTranslation('district', { keyPrefix: 'transfer' });
  const { formatWorkload } = useWorkloadText();
  if (isEmptyWorkload(effects)) return <Banner message={t('nothingChanges', { name })} />;

  const { propertyCount, lentPropertyCount, remainingAppointmentCount } = effects;
  const appointmentCount = effects.appointmentCount + effects.followingAppointmentCount;
  const workload = formatWorkload({ propertyCount, appointmentCount });
  const sentences: string[] = [t('receives', { name, workload })];
  if (lentPropertyCount > 0) sentences.push(t('lent', { name, count: lentPropertyCount }));
  if (remainingAppointmentCount > 0) {
    sentences.push(t('remaining', { count: remainingAppointmentCount }));
  }
  return <Banner tone="accent" message={sentences.join(' ')} />;
}
