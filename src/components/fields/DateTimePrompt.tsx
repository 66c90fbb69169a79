import { useState, type ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';

interface DateTimePromptProps {
  mode: 'date' | 'time';
  label: string;
  initialValue: Date;
  onPick(value: Date): void;
  onClose(): void;
}

/** Shows the platform's picker for as long as it is mounted. */
export function DateTimePrompt({
  mode,
  label,
  initialValue,
  onPick,
  onClose,
}: DateTimePromptProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { presentation, Picker } = usePlatform().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, value, locale, accessibilityLabel: label, onDismiss: onClose };

  function acceptValue(pickedValue: Date): void {
    onClose();
    onPick(pickedValue);
  }

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={acceptValue} />;
  return (
    <Sheet
      isVisible
      title={label}
      onClose={onClose}
      footer={<Button label={t('done')} onPress={() => acceptValue(value)} />}
    >
      <Picker {...pickerProps} onChange={setValue} />
    </Sheet>
  );
}
