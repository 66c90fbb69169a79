import isEqual from 'fast-deep-equal';
import Heart from 'iconsax-react-nativejs/dist/cjs/Heart';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  ChipRow,
  FieldFrame,
  FieldPair,
  PickerField,
  Sheet,
  Stack,
  TimeField,
} from '../../components';
import {
  parsePreferredWindow,
  serializePreferredWindow,
  type PreferredWindow,
} from '../../domain/calendar/preferredWindow';
import { addMinutesToTime } from '../../domain/calendar/timeSpan';
import { WEEKDAYS } from '../../domain/calendar/weekdays';
import { useTranslation } from '../../hooks/useTranslation';
import { usePreferredWindowText, useWeekdayLabel } from './usePreferredWindowText';

const WORKING_DAY = { from: '07:00', to: '19:00' };
const MIN_RANGE_MINUTES = 60;
const PRESETS = [
  { name: 'morning', timeRange: { from: '08:00', to: '12:00' } },
  { name: 'afternoon', timeRange: { from: '12:00', to: '17:00' } },
  { name: 'evening', timeRange: { from: '16:00', to: '19:00' } },
] as const;

interface PreferredWindowFieldProps {
  value: string | null;
  onChange(value: string | null): void;
}

export function PreferredWindowField({ value, onChange }: PreferredWindowFieldProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const getWindowText = usePreferredWindowText();
  const getWeekdayLabel = useWeekdayLabel();
  const [isOpen, setIsOpen] = useState(false);
  const preferred = parsePreferredWindow(value) ?? { weekdays: [], timeRange: null };
  const range = preferred.timeRange ?? WORKING_DAY;

  function changeWindow(changes: Partial<PreferredWindow>): void {
    onChange(serializePreferredWindow({ ...preferred, ...changes }));
  }

  function changeFrom(from: string): void {
    const to = range.to > from ? range.to : addMinutesToTime(from, MIN_RANGE_MINUTES);
    changeWindow({ timeRange: { from, to } });
  }

  function changeTo(to: string): void {
    const from = range.from < to ? range.from : addMinutesToTime(to, -MIN_RANGE_MINUTES);
    changeWindow({ timeRange: { from, to } });
  }

  return (
    <View>
      <PickerField
        label={t('preferredWindow.label')}
        icon={Heart}
        valueLabel={getWindowText(value)}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('preferredWindow.label')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common:done')} onPress={() => setIsOpen(false)} />}
      >
        <Stack gap="lg">
          <FieldFrame label={t('preferredWindow.weekdays')}>
            <ChipGroup
              label={t('preferredWindow.weekdays')}
              options={WEEKDAYS.map((weekday) => ({
                value: weekday,
                label: getWeekdayLabel(weekday),
              }))}
              values={preferred.weekdays}
              onChange={(weekdays) => changeWindow({ weekdays })}
            />
          </FieldFrame>
          <FieldFrame label={t('preferredWindow.timeOfDay')}>
            <ChipRow>
              {PRESETS.map(({ name, timeRange }) => {
                const isSelected = isEqual(preferred.timeRange, timeRange);
                return (
                  <Chip
                    key={name}
                    label={t(`preferredWindow.${name}`)}
                    isSelected={isSelected}
                    onPress={() => changeWindow({ timeRange: isSelected ? null : timeRange })}
                  />
                );
              })}
            </ChipRow>
          </FieldFrame>
          <FieldPair>
            <TimeField
              label={t('preferredWindow.from')}
              value={preferred.timeRange?.from ?? null}
              onChange={changeFrom}
            />
            <TimeField
              label={t('preferredWindow.to')}
              value={preferred.timeRange?.to ?? null}
              onChange={changeTo}
            />
          </FieldPair>
        </Stack>
      </Sheet>
    </View>
  );
}
