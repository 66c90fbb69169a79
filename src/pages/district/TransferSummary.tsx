import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import {
  isEmptyWorkload,
  type TransferEffects,
  type TransferScope,
} from '../../domain/district/transfer';
import { useWorkloadText } from './useWorkloadText';

interface TransferSummaryProps {
  scope: TransferScope;
  effects: TransferEffects;
  /** The recipient's name. */
  name: string;
}

export function TransferSummary({ scope, effects, name }: TransferSummaryProps): ReactElement {
  const { t } = useTranslation('district', { keyPrefix: 'transfer' });
  const { formatWorkload } = useWorkloadText();
  if (isEmptyWorkload(effects)) return <Banner message={t('nothingChanges', { name })} />;

  const { propertyCount, followingAppointmentCount, remainingAppointmentCount } = effects;
  const sentences: string[] = [];
  if (scope.kind === 'appointments') {
    sentences.push(t('receives', { name, workload: formatWorkload(effects) }));
    if (propertyCount > 0) sentences.push(t('propertiesFollow', { name }));
    if (followingAppointmentCount > 0) {
      sentences.push(t('following', { name, count: followingAppointmentCount }));
    }
  } else {
    const appointmentCount = effects.appointmentCount + followingAppointmentCount;
    const workload = formatWorkload({ propertyCount, appointmentCount });
    sentences.push(t('receives', { name, workload }));
  }
  if (remainingAppointmentCount > 0) {
    sentences.push(t('remaining', { count: remainingAppointmentCount }));
  }
  return <Banner tone="accent" message={sentences.join(' ')} />;
}
