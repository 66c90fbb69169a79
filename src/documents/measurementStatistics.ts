import {
  CO_COUNTS,
  EMISSION_COUNTS,
  sumCounts,
  type CountName,
  type StatisticsRow,
} from '../domain/register/measurementStatistics';
import type { RegisterHeading } from '../domain/register/volumes';
import { BYTE_ORDER_MARK, formatCsvLines } from '../domain/text/germanCsv';
import { html, type Html } from '../domain/text/html';
import { i18n } from '../i18n/i18n';
import { renderParagraph, renderSection, renderStatus, renderTable } from './frame/blocks';
import { getLocale, type Locale } from './frame/locale';
import type { Letter } from './frame/page';

export function buildMeasurementStatistics(
  { language, districtName, year, today }: RegisterHeading,
  rows: readonly StatisticsRow[],
): Letter {
  const locale = getLocale(language);
  const t = i18n.getFixedT(language, 'register');
  return {
    title: t('statistics.title', { year }),
    recipient: null,
    references: [
      [t('book.district'), districtName],
      [t('book.printedOn'), locale.formatDate(today)],
    ],
    body: html`<div class="dense">
      ${renderSection(t('statistics.emissions'), renderCountTable(locale, rows, EMISSION_COUNTS))}
      ${renderSection(t('statistics.co'), renderCountTable(locale, rows, CO_COUNTS))}
      ${renderParagraph(t('statistics.method'), 'small muted')}
    </div>`,
  };
}

export function formatStatisticsCsv(rows: readonly StatisticsRow[]): string {
  const locale = getLocale('de');
  const t = i18n.getFixedT('de', 'register', 'statistics');
  const names = [...EMISSION_COUNTS, ...CO_COUNTS];
  const headings = [
    t('fuel'),
    t('output'),
    t('occasion'),
    ...names.map((name) => t(`counts.${name}`)),
  ];
  const lines = rows.map((row) => [
    ...listGroupLabels(locale, row),
    ...names.map((name) => String(row.counts[name] ?? 0)),
  ]);
  return BYTE_ORDER_MARK + formatCsvLines([headings, ...lines]);
}

function listGroupLabels(locale: Locale, { fuel, outputClass, occasion }: StatisticsRow): string[] {
  const t = i18n.getFixedT(locale.language, 'register', 'statistics');
  return [
    locale.getValueLabel('fuel', fuel),
    t(`outputClasses.${outputClass}`),
    t(`occasions.${occasion}`),
  ];
}

function renderCountTable(
  locale: Locale,
  allRows: readonly StatisticsRow[],
  names: readonly CountName[],
): Html {
  const t = i18n.getFixedT(locale.language, 'register', 'statistics');
  const rows = allRows.filter(({ counts }) => names.some((name) => counts[name]));
  const totals = [t('total'), ...names.map((name) => locale.formatNumber(sumCounts(rows, name)))];
  return renderTable(
    [
      { heading: t('group'), width: 53 },
      ...names.map((name) => ({ heading: t(`counts.${name}`), align: 'right' as const })),
    ],
    [
      ...rows.map((row) => [
        listGroupLabels(locale, row).join(', '),
        ...names.map((name) => locale.formatNumber(row.counts[name] ?? 0)),
      ]),
      totals.map((text) => renderStatus(text, 'neutral')),
    ],
  );
}
