import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactElement } from 'react';
import {
  BarChart,
  BelowViewport,
  Card,
  FormGrid,
  Section,
  Stack,
  SummaryCard,
  SummaryGrid,
  type Bar,
} from '../../../components';
import type { Period } from '../../../domain/dates/period';
import { SEVERITY_TONES } from '../../../domain/defects/severityTones';
import {
  buildTimeline,
  countDefects,
  DEFECT_STATES,
  type DefectGroup,
} from '../../../domain/district/defectStatistics';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useTranslation } from '../../../hooks/useTranslation';

const STATE_TONES = { fixed: 'good', open: 'warning', overdue: 'bad' } as const;

interface DefectChartsProps {
  /** Not empty. */
  groups: readonly DefectGroup[];
  period: Period;
}

export function DefectCharts({ groups, period }: DefectChartsProps): ReactElement {
  const { t } = useTranslation('district', { keyPrefix: 'statistics' });
  const { formatNumber, formatMonth } = useFormat();
  const { getOptions } = useRecordLabels();
  const totalCount = countDefects(groups);
  const timeline = buildTimeline(groups, period, formatMonth);
  const severityBars = getOptions('defectSeverity').map(({ value: severity, label }) => ({
    label,
    value: countDefects(groups, { severity }),
    tone: SEVERITY_TONES[severity],
  }));
  const areaBars = getOptions('defectArea').map(({ value: area, label }) => ({
    label,
    value: countDefects(groups, { area }),
  }));

  return (
    <>
      <SummaryGrid>
        <SummaryCard icon={Warning2} value={formatNumber(totalCount)} caption={t('found')} />
        {DEFECT_STATES.map((state) => {
          const count = countDefects(groups, { state });
          return (
            <SummaryCard
              key={state}
              progress={count / totalCount}
              tone={STATE_TONES[state]}
              value={formatNumber(count)}
              caption={t(`states.${state}`)}
            />
          );
        })}
      </SummaryGrid>
      <FormGrid>
        <Stack gap="lg">
          <ChartSection title={t('bySeverity')} bars={severityBars} />
          <ChartSection title={t('byArea')} bars={areaBars} />
        </Stack>
        <BelowViewport>
          <ChartSection title={t(`timeline.${timeline.unit}`)} bars={timeline.bars} />
        </BelowViewport>
      </FormGrid>
    </>
  );
}

function ChartSection({ title, bars }: { title: string; bars: readonly Bar[] }): ReactElement {
  return (
    <Section title={title}>
      <Card>
        <BarChart bars={bars} />
      </Card>
    </Section>
  );
}
