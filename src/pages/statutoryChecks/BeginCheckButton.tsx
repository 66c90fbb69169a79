import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import type { StatutoryTask } from '../../domain/statutoryChecks/statutoryTasks';
import { useTranslation } from '../../hooks/useTranslation';
import { CHECK_ICONS } from './checkIcons';
import { useCanPerformCheck } from './useCanPerformCheck';

interface BeginCheckButtonProps {
  appointment: EntityRecord<'appointment'>;
  kind: StatutoryTask;
}

/** Shows nothing to a user who may not do the check. */
export function BeginCheckButton({
  appointment: { id: appointmentId, propertyId },
  kind,
}: BeginCheckButtonProps): ReactElement | null {
  const { t } = useTranslation('statutoryChecks');
  const { navigate } = useNavigation();
  const canPerformCheck = useCanPerformCheck();
  if (!canPerformCheck(kind)) return null;
  return (
    <Button
      icon={CHECK_ICONS[kind]}
      label={t(`tasks.${kind}.begin`)}
      onPress={() => navigate('StatutoryCheckEditor', { propertyId, appointmentId, kind })}
    />
  );
}
