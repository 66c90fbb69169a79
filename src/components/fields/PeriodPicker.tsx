import { useState, type ReactElement } from 'react';
import { getEarlierDate, getLaterDate } from '../../domain/dates/calendarDate';
import { getPresetPeriod, type Period, type PeriodPreset } from '../../domain/dates/period';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip, ChipRow } from '../controls/Chip';
import { Card } from '../layout/Card';
import { FormGrid } from '../layout/Grid';
import { Stack } from '../layout/Stack';
import { DateField } from './DateTimeField';

type PeriodChoice = PeriodPreset | 'custom';

interface PeriodPickerProps {
  /** The initial `period` must be that of the first preset. */
  presets: readonly PeriodPreset[];
  period: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ presets, period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'period' });
  const today = useToday();
  const choices: PeriodChoice[] = [...presets, 'custom'];
  const [selectedChoice, setSelectedChoice] = useState(choices[0]);

  function selectChoice(choice: PeriodChoice): void {
    setSelectedChoice(choice);
    if (choice !== 'custom') onChange(getPresetPeriod(choice, today));
  }

  return (
    <Stack role="group" aria-label={t('label')}>
      <ChipRow isScrollable>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={t(`choices.${choice}`)}
            isSelected={choice === selectedChoice}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ChipRow>
      {selectedChoice === 'custom' && (
        <Card>
          <PeriodFields period={period} onChange={onChange} />
        </Card>
      )}
    </Stack>
  );
}

/** Moving one date past the other takes that one along. */
export function PeriodFields({
  period,
  onChange,
}: Pick<PeriodPickerProps, 'period' | 'onChange'>): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'period' });
  const { firstDate, lastDate } = period;
  return (
    <FormGrid>
      <DateField
        label={t('firstDate')}
        value={firstDate}
        onChange={(date) => onChange({ firstDate: date, lastDate: getLaterDate(date, lastDate) })}
      />
      <DateField
        label={t('lastDate')}
        value={lastDate}
        onChange={(date) =>
          onChange({ firstDate: getEarlierDate(date, firstDate), lastDate: date })
        }
      />
    </FormGrid>
  );
}
