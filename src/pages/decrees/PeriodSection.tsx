import { useState, type ReactElement } from 'react';
import { Card, ListCard, Section, Stepper, useExpandableList } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { getYear } from '../../domain/dates/calendarDate';
import {
  getProofDeadline,
  listDecreedWork,
  type DecreedWork,
  type DecreeRecords,
  type PeriodStatus,
} from '../../domain/decrees/decreedWork';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { Tone } from '../../theme';
import { useDecreeText } from './useDecreeText';

const MAX_YEARS_AHEAD = 5;

type ShownStatus = PeriodStatus | 'proofAwaited' | 'proofMissing';

const STATUS_TONES: Record<ShownStatus, Tone> = {
  upcoming: 'neutral',
  due: 'warning',
  done: 'good',
  late: 'warning',
  missed: 'bad',
  unrecorded: 'neutral',
  proofAwaited: 'warning',
  proofMissing: 'bad',
};

interface PeriodSectionProps {
  file: PropertyFile;
  records: DecreeRecords;
}

/** One year's periods, each with what was done for it. */
export function PeriodSection({ file, records }: PeriodSectionProps): ReactElement {
  const { t } = useTranslation('decrees');
  const { formatDate } = useFormat();
  const { getTaskLabel } = useRecordLabels();
  const { formatDatedPeriod } = useDecreeText();
  const today = useToday();
  const thisYear = getYear(today);
  const [year, setYear] = useState(thisYear);
  const { visibleItems, showAllButton } = useExpandableList(
    listDecreedWork(records, year, today),
    6,
  );

  function getStatus({ status, period }: DecreedWork): ShownStatus {
    const isOpen = status === 'due' || status === 'missed';
    if (!isOpen || !file.property.outsideFirm) return status;
    return today > getProofDeadline(period) ? 'proofMissing' : 'proofAwaited';
  }

  function describeProgress(work: DecreedWork): string | null {
    const { doneOn, entries, installationIds, openInstallationIds } = work;
    if (doneOn) return joinDetails([formatDate(doneOn), entries[0]?.firmName]);
    const total = installationIds.length;
    const done = total - openInstallationIds.length;
    return done > 0 ? t('periods.partlyDone', { done, total }) : null;
  }

  return (
    <Section
      title={t('periods.title')}
      hint={visibleItems.length === 0 ? t('periods.empty') : undefined}
    >
      <Card>
        <Stepper
          label={t('periods.year')}
          value={year}
          min={Math.min(thisYear, ...records.decrees.map(({ issuedOn }) => getYear(issuedOn)))}
          max={thisYear + MAX_YEARS_AHEAD}
          formatValue={String}
          onChange={setYear}
        />
      </Card>
      {visibleItems.map((work) => {
        const { decree, row, period } = work;
        const status = getStatus(work);
        return (
          <ListCard
            key={`${decree.id}/${row.number}/${period.firstDate}`}
            caption={formatDatedPeriod(period)}
            title={t('rows.heading', { number: row.number, task: getTaskLabel(row.task) })}
            detail={describeProgress(work)}
            status={{ label: t(`periods.statuses.${status}`), tone: STATUS_TONES[status] }}
          />
        );
      })}
      {showAllButton}
    </Section>
  );
}
