import type { ReactElement } from 'react';
import { CheckRow, MenuSection } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { listFireplaceChoices, type WorkOption } from '../../domain/visits/visitWork';
import { getTargetKey } from '../../domain/work/workTargets';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { useInstallationText } from '../installations/useInstallationText';
import { useSaveMarks } from './useVisitPlan';

interface ChoiceProps {
  appointmentId: string;
  installations: readonly EntityRecord<'installation'>[];
}

/** The fireplaces outside the flats, for each task that could mean more than one. */
export function FireplaceChecklist({
  options,
  ...props
}: ChoiceProps & { options: readonly WorkOption[] }): ReactElement | null {
  const { t } = useTranslation('visits');
  const choices = listFireplaceChoices(options).filter(({ flatId }) => flatId === null);
  if (choices.length === 0) return null;
  return (
    <MenuSection title={t('fireplaces.title')}>
      {choices.map((option) => (
        <FireplaceRow key={getTargetKey(option)} option={option} {...props} />
      ))}
    </MenuSection>
  );
}

export function FireplaceRow({
  appointmentId,
  installations,
  option,
}: ChoiceProps & { option: WorkOption }): ReactElement | null {
  const { t } = useTranslation('visits');
  const { formatDate } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const { getName } = useInstallationText();
  const saveMarks = useSaveMarks(appointmentId);
  const { task, doneOn, isOpen, isSelected } = option;
  const fireplace = installations.find(({ id }) => id === option.installationId);
  if (!fireplace) return null;
  return (
    <CheckRow
      label={getName(fireplace)}
      detail={joinDetails([
        getTaskLabel(task),
        fireplace.location,
        doneOn && t('flats.doneEarlier', { date: formatDate(doneOn) }),
        !doneOn && !isOpen && t('fireplaces.notDue'),
      ])}
      value={isSelected}
      onChange={(isDone) => saveMarks([getTargetKey(option)], isDone)}
    />
  );
}
