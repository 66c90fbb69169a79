import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { toggleValue } from '../controls/toggleValue';
import { Stack } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import type { Option } from '../types';
import { OptionRow } from './OptionRow';
import { PickerField, type ClearableFieldProps } from './PickerField';

export interface OptionFieldProps<Value extends string> extends ClearableFieldProps {
  options: readonly Option<Value>[];
}

interface OptionPickerProps<Value extends string> extends OptionFieldProps<Value> {
  selectedValues: readonly (Value | null)[];
  isMultiple?: boolean;
  onSelect(value: Value): void;
}

function OptionPicker<Value extends string>({
  options,
  selectedValues,
  isMultiple,
  onSelect,
  ...field
}: OptionPickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const valueLabel = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label)
    .join(', ');

  return (
    <>
      <PickerField {...field} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      <Sheet
        isVisible={isOpen}
        title={field.label}
        onClose={closeSheet}
        footer={isMultiple && <Button label={t('done')} onPress={closeSheet} />}
      >
        {options.length === 0 && <Text color="secondaryText">{t('noOptions')}</Text>}
        <Stack gap="sm" role={isMultiple ? 'group' : 'radiogroup'}>
          {options.map(({ value, label, detail, icon }) => (
            <OptionRow
              key={value}
              role={isMultiple ? 'checkbox' : 'radio'}
              label={label}
              detail={detail}
              icon={icon}
              isSelected={selectedValues.includes(value)}
              onPress={() => {
                if (!isMultiple) closeSheet();
                onSelect(value);
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

interface ChoiceFieldProps<Value extends string> extends OptionFieldProps<Value> {
  value: Value | null;
  onChange(value: Value): void;
}

export function ChoiceField<Value extends string>({
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return <OptionPicker {...field} selectedValues={[value]} onSelect={onChange} />;
}

interface MultiChoiceFieldProps<Value extends string> extends OptionFieldProps<Value> {
  value: readonly Value[];
  onChange(values: Value[]): void;
}

export function MultiChoiceField<Value extends string>({
  value,
  onChange,
  ...field
}: MultiChoiceFieldProps<Value>): ReactElement {
  return (
    <OptionPicker
      {...field}
      isMultiple
      selectedValues={value}
      onSelect={(selected) => onChange(toggleValue(value, selected))}
    />
  );
}
