import { useState, type ReactElement } from 'react';
import {
  Button,
  ChipChoice,
  FormSection,
  OptionRow,
  PickerField,
  Sheet,
  Stack,
} from '../../components';
import type { ListColumn } from '../../domain/import/customerList';
import {
  FIELD_GROUPS,
  listGroupFields,
  splitImportField,
  type FieldGroup,
  type ImportField,
} from '../../domain/import/importFields';
import { useTranslation } from '../../hooks/useTranslation';
import { useImportFieldLabels } from './useImportFieldLabels';

interface ColumnSectionProps {
  columns: ListColumn[];
  isDisabled: boolean;
  onChange(columnIndex: number, field: ImportField | null): unknown;
}

export function ColumnSection({ columns, isDisabled, onChange }: ColumnSectionProps): ReactElement {
  const { t } = useTranslation('import');
  return (
    <FormSection title={t('columns.title')}>
      {columns.map(
        (column, index) =>
          column.sampleValues.length > 0 && (
            <ColumnField
              key={index}
              column={column}
              columns={columns}
              isDisabled={isDisabled}
              onChange={(field) => onChange(index, field)}
            />
          ),
      )}
    </FormSection>
  );
}

interface ColumnFieldProps extends Omit<ColumnSectionProps, 'onChange'> {
  column: ListColumn;
  onChange(field: ImportField | null): unknown;
}

function ColumnField({ column, columns, isDisabled, onChange }: ColumnFieldProps): ReactElement {
  const { t } = useTranslation('import');
  const { getGroupLabel, getNameLabel, getFullLabel } = useImportFieldLabels();
  const [isOpen, setIsOpen] = useState(false);
  const [group, setGroup] = useState<FieldGroup>('property');

  function openSheet(): void {
    if (column.field) setGroup(splitImportField(column.field)[0]);
    setIsOpen(true);
  }

  function chooseField(field: ImportField | null): void {
    setIsOpen(false);
    if (field !== column.field) onChange(field);
  }

  function describeCurrentUse(field: ImportField): string | undefined {
    const otherColumn = columns.find((other) => other !== column && other.field === field);
    return otherColumn && t('columns.usedBy', { heading: otherColumn.heading });
  }

  return (
    <>
      <PickerField
        label={column.heading}
        valueLabel={column.field ? getFullLabel(column.field) : t('columns.skip')}
        hint={column.sampleValues.join(' · ')}
        isDisabled={isDisabled}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={column.heading}
        onClose={() => setIsOpen(false)}
        footer={
          <Button variant="secondary" label={t('columns.skip')} onPress={() => chooseField(null)} />
        }
      >
        <ChipChoice<FieldGroup>
          label={t('columns.group')}
          options={FIELD_GROUPS.map((value) => ({ value, label: getGroupLabel(value) }))}
          value={group}
          onChange={setGroup}
        />
        <Stack gap="sm" role="radiogroup">
          {listGroupFields(group).map((field) => (
            <OptionRow
              key={field}
              role="radio"
              label={getNameLabel(field)}
              detail={describeCurrentUse(field)}
              isSelected={field === column.field}
              onPress={() => chooseField(field)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
