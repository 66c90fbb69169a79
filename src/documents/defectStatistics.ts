import { formatPeriod, type Period } from '../domain/dates/period';
import {
  buildTimeline,
  countDefects,
  DEFECT_STATES,
  type DefectGroup,
  type Timeline,
} from '../domain/district/defectStatistics';
import { DEFECT_AREAS, DEFECT_SEVERITIES, type DefectArea } from '../domain/entities/defect';
import { html, type Html } from '../domain/text/html';
import { i18n } from '../i18n/i18n';
import {
  renderFacts,
  renderParagraph,
  renderSection,
  renderStatus,
  renderTable,
} from './frame/blocks';
import type { Locale } from './frame/locale';
import type { Letter } from './frame/page';

/** Counts alone, because every member of the district receives the document. */
interface DefectStatistics {
  districtName: string;
  period: Period;
  today: string;
  groups: readonly DefectGroup[];
}

const FULL_BAR_WIDTH_MM = 90;

export function buildDefectStatistics(
  locale: Locale,
  { districtName, period, today, groups }: DefectStatistics,
): Letter {
  const { formatDate, formatNumber, formatMonth, getValueLabel } = locale;
  const t = i18n.getFixedT(locale.language, 'district', 'statistics');
  const timeline = buildTimeline(groups, period, formatMonth);
  const stateCounts = DEFECT_STATES.map((state) => countDefects(groups, { state }));
  const stateTable = renderTable(
    [t('found'), ...DEFECT_STATES.map((state) => t(`states.${state}`))].map((heading) => ({
      heading,
    })),
    [
      [countDefects(groups), ...stateCounts].map((count) =>
        renderStatus(formatNumber(count), 'neutral'),
      ),
    ],
  );

  return {
    title: `${getValueLabel('documentKind', 'defectStats')} ${formatPeriod(period, formatDate)}`,
    recipient: null,
    references: [
      [t('district'), districtName],
      [t('asOf'), formatDate(today)],
    ],
    body: html`<div class="dense">
      ${[
        stateTable,
        renderSection(t('byAreaAndSeverity'), renderAreaTable(locale, groups, t('total'))),
        renderSection(t(`timeline.${timeline.unit}`), renderBars(locale, timeline)),
        renderParagraph(t('method'), 'small muted'),
      ]}
    </div>`,
  };
}

function renderAreaTable(
  { getFieldLabel, getValueLabel, formatNumber }: Locale,
  groups: readonly DefectGroup[],
  totalLabel: string,
): Html {
  function listCounts(area?: DefectArea): string[] {
    const counts = DEFECT_SEVERITIES.map((severity) => countDefects(groups, { area, severity }));
    return [...counts, countDefects(groups, { area })].map((count) => formatNumber(count));
  }

  const severityLabels = DEFECT_SEVERITIES.map((value) => getValueLabel('defectSeverity', value));
  return renderTable(
    [
      { heading: getFieldLabel('defect', 'area'), width: 53 },
      ...[...severityLabels, totalLabel].map((heading) => ({ heading, align: 'right' as const })),
    ],
    [
      ...DEFECT_AREAS.map((area) => [getValueLabel('defectArea', area), ...listCounts(area)]),
      [totalLabel, ...listCounts()].map((text) => renderStatus(text, 'neutral')),
    ],
  );
}

/** The bars are SVG, because a printer may leave out background colours. */
function renderBars({ formatNumber }: Locale, { bars }: Timeline): Html {
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return renderFacts(
    bars.map(({ label, value }) => {
      const width = ((FULL_BAR_WIDTH_MM * value) / maxValue).toFixed(1);
      const bar = html`<svg style="display: inline; width: ${width}mm; height: 2.2mm">
        <rect width="100%" height="100%" rx="2" fill="#ea7600" />
      </svg>`;
      return [label, [value > 0 && bar, ` ${formatNumber(value)}`]];
    }),
  );
}
