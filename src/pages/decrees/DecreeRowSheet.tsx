import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  ButtonRow,
  ChoiceField,
  MultiChoiceField,
  Sheet,
  Stack,
  Stepper,
  TextField,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import {
  findRowProblem,
  listRowInstallationIds,
  MAX_DECREE_ROW_COUNT,
  type DecreeRow,
} from '../../domain/decrees/decreeRow';
import { DECREED_TASKS } from '../../domain/decrees/decreeSchedule';
import { changeRowWork, sortRowPeriods } from '../../domain/decrees/editRow';
import {
  describeFireplace,
  type Installation,
  type RequiredWork,
} from '../../domain/decrees/requiredWork';
import { LIMITS } from '../../domain/limits';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { RecurrenceFields } from './RecurrenceFields';
import { useDecreeText } from './useDecreeText';

interface DecreeRowSheetProps {
  file: PropertyFile;
  /** Those that the decree can name. */
  fireplaces: readonly Installation[];
  issuedOn?: string;
  initialRow: DecreeRow;
  otherRows: readonly DecreeRow[];
  onApply(row: DecreeRow): void;
  onRemove(): void;
  onClose(): void;
}

export function DecreeRowSheet({
  file,
  fireplaces,
  issuedOn,
  initialRow,
  otherRows,
  onApply,
  onRemove,
  onClose,
}: DecreeRowSheetProps): ReactElement {
  const { t } = useTranslation(['decrees', 'common']);
  const { getFieldLabel, getOptions } = useRecordLabels();
  const text = useDecreeText();
  const [row, setRow] = useState(initialRow);
  const installationIds = listRowInstallationIds(row);
  const sortedRow = sortRowPeriods(row);
  const problem = findRowProblem(sortedRow, otherRows);
  const pickFireplaces = (ids: string[]): Installation[] =>
    fireplaces.filter(({ id }) => ids.includes(id));

  function changeWork(changes: Partial<RequiredWork>): void {
    const work = { task: row.task, fireplaces: pickFireplaces(installationIds) };
    setRow(changeRowWork(row, work, { ...work, ...changes }, file));
  }

  return (
    <Sheet
      isVisible
      title={t('rows.sheetTitle', { number: row.number })}
      onClose={onClose}
      footer={
        <Stack>
          {problem && <Banner tone="bad" message={t(`rows.problems.${problem}`)} />}
          <ButtonRow>
            <Button isCompact variant="secondary" label={t('common:remove')} onPress={onRemove} />
            <Button
              isCompact
              label={t('rows.apply')}
              isDisabled={problem !== null}
              onPress={() => onApply(sortedRow)}
            />
          </ButtonRow>
        </Stack>
      }
    >
      <ChoiceField
        label={getFieldLabel('decree', 'task')}
        options={getOptions('task', DECREED_TASKS)}
        value={row.task}
        onChange={(task) => changeWork({ task })}
      />
      <RecurrenceFields row={row} issuedOn={issuedOn} onChange={setRow} />
      <MultiChoiceField
        label={t('rows.fireplaces')}
        options={fireplaces.map((fireplace) => ({
          value: fireplace.id,
          label: text.describeFireplace(describeFireplace(fireplace, file)),
        }))}
        value={installationIds}
        onChange={(ids) => changeWork({ fireplaces: pickFireplaces(ids) })}
      />
      <TextField
        label={getFieldLabel('decree', 'legalBasis')}
        maxLength={LIMITS.shortTextLength}
        value={row.legalBasis}
        onChange={(legalBasis) => setRow({ ...row, legalBasis })}
      />
      {issuedOn === undefined && (
        <Stepper
          label={getFieldLabel('decree', 'number')}
          value={row.number}
          min={1}
          max={MAX_DECREE_ROW_COUNT}
          onChange={(number) => setRow({ ...row, number })}
        />
      )}
    </Sheet>
  );
}
