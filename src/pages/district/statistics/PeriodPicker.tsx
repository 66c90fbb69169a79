import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, DateField, FormSection, Stack } from '../../../components';
import {
  getPresetPeriod,
  PERIOD_PRESETS,
  type Period,
  type PeriodPreset,
} from '../../../domain/dates/period';
import { useToday } from '../../../hooks/useToday';

export const INITIAL_PRESET: PeriodPreset = 'twelveMonths';

const CHOICES = [...PERIOD_PRESETS, 'custom'] as const;
type PeriodChoice = (typeof CHOICES)[number];

interface PeriodPickerProps {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('district', { keyPrefix: 'statistics' });
  const today = useToday();
  const [selectedChoice, setSelectedChoice] = useState<PeriodChoice>(INITIAL_PRESET);
  const { firstDate, lastDate } = period;

  function selectChoice(choice: PeriodChoice): void {
    setSelectedChoice(choice);
    if (choice !== 'custom') onChange(getPresetPeriod(choice, today));
  }

  return (
    <Stack role="group" aria-label={t('period')}>
      <ChipRow isScrollable>
        {CHOICES.map((choice) => (
          <Chip
            key={choice}
            label={t(`periods.${choice}`)}
            isSelected={choice === selectedChoice}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ChipRow>
      {selectedChoice === 'custom' && (
        <FormSection>
          <DateField
            label={t('firstDate')}
            value={firstDate}
            onChange={(date) =>
              onChange({ firstDate: date, lastDate: date > lastDate ? date : lastDate })
            }
          />
          <DateField
            label={t('lastDate')}
            value={lastDate}
            onChange={(date) =>
              onChange({ firstDate: date < firstDate ? date : firstDate, lastDate: date })
            }
          />
        </FormSection>
      )}
    </Stack>
  );
}
