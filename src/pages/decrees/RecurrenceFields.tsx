import { useState, type ReactElement } from 'react';
import { ChoiceField, DateField, DateTimePrompt, FieldPair, PickerField } from '../../components';
import { getYear, toLocalDate, toTimestamp } from '../../domain/dates/calendarDate';
import type { DecreeRow } from '../../domain/decrees/decreeRow';
import { findFirstRegularPeriod, listPeriods } from '../../domain/decrees/decreeSchedule';
import {
  changeFirstPeriod,
  changeRowFrequency,
  sortRowPeriods,
} from '../../domain/decrees/editRow';
import {
  getFrequency,
  getMonthDay,
  toDateInYear,
  type AnnualPeriod,
  type Frequency,
} from '../../domain/decrees/recurrence';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { useDecreeText } from './useDecreeText';

const OFFERED_FREQUENCIES: Frequency[] = [
  ...[6, 4, 3, 2, 1].map((countPerYear) => ({ countPerYear, yearInterval: 1 })),
  ...[2, 3, 5].map((yearInterval) => ({ countPerYear: 1, yearInterval })),
];

interface RecurrenceFieldsProps {
  row: DecreeRow;
  /** Undefined for a decree that was issued earlier. */
  issuedOn?: string;
  onChange(row: DecreeRow): void;
}

export function RecurrenceFields({ row, issuedOn, onChange }: RecurrenceFieldsProps): ReactElement {
  const { t } = useTranslation('decrees');
  const { describeFrequency } = useDecreeText();
  const frequencies = [...OFFERED_FREQUENCIES, getFrequency(row)];
  const frequenciesByLabel = new Map(frequencies.map((item) => [describeFrequency(item), item]));

  function changeFrequency(label: string): void {
    onChange(changeRowFrequency(row, frequenciesByLabel.get(label) ?? getFrequency(row)));
  }

  function renderDayField(period: AnnualPeriod, day: keyof AnnualPeriod): ReactElement {
    const replacePeriod = (value: string): AnnualPeriod[] =>
      row.periods.map((other) => (other === period ? { ...period, [day]: value } : other));
    return (
      <MonthDayField
        label={t(`rows.${day}`, { number: row.periods.indexOf(period) + 1 })}
        value={period[day]}
        onChange={(value) => onChange({ ...row, periods: replacePeriod(value) })}
      />
    );
  }

  return (
    <>
      <ChoiceField
        label={t('rows.frequency')}
        options={[...frequenciesByLabel.keys()].map((label) => ({ value: label, label }))}
        value={describeFrequency(getFrequency(row))}
        onChange={changeFrequency}
      />
      {row.periods.map((period, index) => (
        <FieldPair key={index}>
          {renderDayField(period, 'firstDay')}
          {renderDayField(period, 'lastDay')}
        </FieldPair>
      ))}
      {(issuedOn !== undefined || row.yearInterval > 1) && (
        <FirstPeriodField row={row} issuedOn={issuedOn} onChange={onChange} />
      )}
      {issuedOn !== undefined && (
        <DateField
          label={t('rows.catchUp')}
          hint={t('rows.catchUpHint')}
          value={row.catchUpPeriod?.lastDate ?? null}
          onChange={(lastDate) =>
            onChange({ ...row, catchUpPeriod: { firstDate: issuedOn, lastDate } })
          }
          onClear={() => onChange({ ...row, catchUpPeriod: null })}
        />
      )}
    </>
  );
}

function FirstPeriodField({ row, issuedOn, onChange }: RecurrenceFieldsProps): ReactElement {
  const { t } = useTranslation('decrees');
  const { formatDatedPeriod } = useDecreeText();
  const today = useToday();
  const fromDate = issuedOn ?? today;
  const sortedRow = sortRowPeriods(row);
  const firstYear = getYear(fromDate) - 1;
  const everyPeriod = { yearInterval: 1, firstYear, firstPeriodIndex: 0, catchUpPeriod: null };
  const lastYear = Math.max(getYear(fromDate) + row.yearInterval, row.firstYear);
  const periods = listPeriods({ ...sortedRow, ...everyPeriod }, fromDate, lastYear);
  return (
    <ChoiceField
      label={t('rows.firstPeriod')}
      options={periods.map((period) => ({
        value: period.firstDate,
        label: formatDatedPeriod(period),
      }))}
      value={findFirstRegularPeriod(sortedRow, fromDate)?.firstDate ?? null}
      onChange={(firstDate) => onChange(changeFirstPeriod(row, firstDate))}
    />
  );
}

interface MonthDayFieldProps {
  label: string;
  /** `MM-DD`. */
  value: string;
  onChange(value: string): void;
}

/** A day of every year. The year that the platform's picker shows is ignored. */
function MonthDayField({ label, value, onChange }: MonthDayFieldProps): ReactElement {
  const { formatMonthDay } = useDecreeText();
  const thisYear = getYear(useToday());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueLabel={formatMonthDay(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePrompt
          mode="date"
          label={label}
          initialValue={new Date(toTimestamp(toDateInYear(value, thisYear), '12:00'))}
          onPick={(date) => onChange(getMonthDay(toLocalDate(date)))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
