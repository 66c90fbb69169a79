import { useCallback } from 'react';
import type { Workload } from '../../domain/district/transfer';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';

interface WorkloadText {
  formatPropertyCount(count: number): string;
  formatAppointmentCount(count: number): string;
  /** `3 properties and 1 planned appointment`. */
  formatWorkload(workload: Workload): string;
}

export function useWorkloadText(): WorkloadText {
  const { t } = useTranslation('district');
  const { formatNumber } = useFormat();
  const formatPropertyCount = useCallback(
    (count: number) => t('propertyCount', { count, number: formatNumber(count) }),
    [t, formatNumber],
  );
  const formatAppointmentCount = (count: number): string =>
    t('appointmentCount', { count, number: formatNumber(count) });

  function formatWorkload({ propertyCount, appointmentCount }: Workload): string {
    const properties = formatPropertyCount(propertyCount);
    const appointments = formatAppointmentCount(appointmentCount);
    if (appointmentCount === 0) return properties;
    return propertyCount === 0 ? appointments : t('workload', { properties, appointments });
  }

  return { formatPropertyCount, formatAppointmentCount, formatWorkload };
}
