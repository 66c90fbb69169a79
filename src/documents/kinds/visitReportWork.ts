import { html, type Content } from '../../domain/text/html';
import type { TaskSummary } from '../../domain/visits/visitSummary';
import { countDoneFlats, type WorkState } from '../../domain/work/flatProgress';
import { type Work } from '../../domain/work/workEntries';
import { renderSection, renderStatus, renderTable } from '../frame/blocks';
import type { Locale } from '../frame/locale';
import { describeInstallation, type ReportSubject } from '../frame/reportHead';

/** One line for each task of which the visit did anything. */
export function describeDoneWork(
  locale: Locale,
  subject: ReportSubject,
  summaries: readonly TaskSummary[],
): string {
  return summaries
    .filter(({ entries }) => entries.length > 0)
    .map((summary) => describeWork(locale, subject, summary, summary.entries))
    .join('\n');
}

/** One line for each task that the visit did not finish. */
export function describeOpenWork(
  locale: Locale,
  subject: ReportSubject,
  summaries: readonly TaskSummary[],
): string {
  return summaries
    .filter(({ entries, openItems }) => entries.length === 0 || openItems.length > 0)
    .map((summary) => describeWork(locale, subject, summary, summary.openItems))
    .join('\n');
}

/** `Sweep (Fireplace, Hark 44, living room)`. The flats' fireplaces are left to their table. */
function describeWork(
  locale: Locale,
  { installations }: ReportSubject,
  { task, flats }: TaskSummary,
  work: readonly Work[],
): string {
  const label = locale.getTaskLabel(task);
  const names = installations
    .filter(({ id }) => work.some(({ installationId }) => installationId === id))
    .map((installation) => describeInstallation(locale, installation));
  return flats.length === 0 && names.length > 0 ? `${label} (${names.join('; ')})` : label;
}

/** A column for each task that is done in flats, headed by its count. */
export function renderFlats(locale: Locale, summaries: readonly TaskSummary[]): Content {
  const { t, getTaskLabel } = locale;
  const flatSummaries = summaries.filter(({ flats }) => flats.length > 0);
  const units = flatSummaries[0]?.flats.map(({ unit }) => unit);
  if (!units) return null;
  const columns = [
    { heading: t('visit.flat') },
    { heading: t('visit.floor') },
    ...flatSummaries.map(({ task, flats }) => ({
      heading: t('visit.taskProgress', { task: getTaskLabel(task), ...countDoneFlats(flats) }),
    })),
  ];
  const rows = units.map((unit) => [
    unit.label,
    unit.floor,
    ...flatSummaries
      .flatMap(({ flats }) => flats.filter((flat) => flat.unit.id === unit.id))
      .map(({ state }) => renderState(locale, state)),
  ]);
  return renderSection(
    t('visit.flats'),
    html`<div class="dense">${renderTable(columns, rows)}</div>`,
  );
}

function renderState({ t, formatDate }: Locale, state: WorkState): Content {
  if (state.status === 'done') return t('visit.doneOn', { date: formatDate(state.doneOn) });
  return state.status === 'open' ? renderStatus(t('visit.open'), 'warning') : t('visit.notDue');
}
