import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Stack } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import type { Option } from '../types';
import { OptionRow } from './OptionRow';

export interface ChoiceListProps<Value extends string> {
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | null)[];
  /** Without it, selecting an option closes the sheet. */
  isMultiple?: boolean;
  onSelect(value: Value): void;
}

interface ChoiceSheetProps<Value extends string> extends ChoiceListProps<Value> {
  isVisible: boolean;
  title: string;
  onClose(): void;
}

export function ChoiceSheet<Value extends string>({
  options,
  selectedValues,
  isMultiple,
  onSelect,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} footer={isMultiple && <Button label={t('done')} onPress={sheet.onClose} />}>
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
              if (!isMultiple) sheet.onClose();
              onSelect(value);
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
