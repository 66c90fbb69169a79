import type { ReactElement } from 'react';
import { CheckRow, MenuSection, useConfirm } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { joinDetails } from '../../domain/text/joinDetails';
import { coversUnit } from '../../domain/visits/visitHistory';
import {
  isFlatMarked,
  listFireplaceChoices,
  type VisitPlan,
  type WorkOption,
} from '../../domain/visits/visitWork';
import type { FlatProgress } from '../../domain/work/flatProgress';
import { getTargetKey } from '../../domain/work/workTargets';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { useInstallationText } from '../installations/useInstallationText';
import { FireplaceRow } from './FireplaceChecklist';
import { useSaveMarks } from './useVisitPlan';

interface FlatCheckCardProps {
  file: PropertyFile;
  plan: VisitPlan;
  flat: FlatProgress;
  /** Those in this flat. Without any, only a reading or a detector test can mark it. */
  options: readonly WorkOption[];
  /** Leads to where a missing reading or test is recorded. */
  onRecordEvidence?(): unknown;
}

export function FlatCheckCard({
  file,
  plan,
  flat,
  options,
  onRecordEvidence,
}: FlatCheckCardProps): ReactElement {
  const { t } = useTranslation('visits');
  const confirm = useConfirm();
  const { formatDate } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const { getName } = useInstallationText();
  const { appointment } = plan;
  const saveMarks = useSaveMarks(appointment.id);
  const { unit, items, state } = flat;
  const isMarked = options.length > 0 && isFlatMarked(plan, unit.id);
  const doneText =
    !isMarked && state.status === 'done'
      ? t('flats.doneEarlier', { date: formatDate(state.doneOn) })
      : null;

  function describeState(): string | null {
    if (state.status === 'notDue') return t('flats.nothingDue');
    if (!isMarked && !coversUnit(appointment, unit.id)) return t('flats.notPlanned');
    const openTasks = new Set(items.filter(({ isOpen }) => isOpen).map(({ task }) => task));
    const isBegun = isMarked || items.some(({ doneOn }) => doneOn !== null);
    if (!isBegun || openTasks.size === 0) return null;
    return t('flats.openTasks', { tasks: [...openTasks].map(getTaskLabel).join(', ') });
  }

  async function changeMark(isDone: boolean): Promise<void> {
    if (!doneText) return saveMarks([unit.id], isDone);
    const isRepeated = await confirm({
      title: t('flats.repeatTitle', { name: unit.label }),
      message: doneText,
      confirmLabel: t('flats.repeat'),
    });
    if (isRepeated) saveMarks([unit.id], true);
  }

  return (
    <MenuSection>
      <CheckRow
        label={unit.label}
        detail={
          doneText ??
          joinDetails([
            describeState(),
            unit.floor,
            ...file.contacts.filter(({ unitId }) => unitId === unit.id).map(({ name }) => name),
            ...file.installations.filter(({ unitId }) => unitId === unit.id).map(getName),
          ])
        }
        value={isMarked || state.status === 'done'}
        isDisabled={options.length === 0 && !onRecordEvidence}
        onChange={options.length > 0 ? changeMark : () => onRecordEvidence?.()}
      />
      {isMarked &&
        listFireplaceChoices(options).map((option) => (
          <FireplaceRow
            key={getTargetKey(option)}
            appointmentId={appointment.id}
            installations={file.installations}
            option={option}
          />
        ))}
    </MenuSection>
  );
}
