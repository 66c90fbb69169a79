import { listPropertyRecords, listRecords } from '../../database/queries/records';
import { getDefectUnitId } from '../../domain/defects/defectInstallation';
import { getRemedyState, type RemedyState } from '../../domain/defects/remedyState';
import { SEVERITY_TONES } from '../../domain/defects/severityTones';
import { getCommonUnitId } from '../../domain/documents/addressee';
import { digestRows } from '../../domain/documents/versions';
import type { EntityValues } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { html, type Content } from '../../domain/text/html';
import type { ReportKind } from '../documentKind';
import {
  renderCallout,
  renderColumns,
  renderFacts,
  renderParagraph,
  renderSection,
  renderStatus,
  type Fact,
} from '../frame/blocks';
import type { Locale } from '../frame/locale';
import { getLocale } from '../frame/locale';
import type { Letter } from '../frame/page';
import {
  buildReportHead,
  describeInstallation,
  loadSubject,
  type ReportSubject,
} from '../frame/reportHead';

interface NotifiedDefect {
  defect: EntityValues<'defect'>;
  photoDataUris: string[];
}

/** The written notice of SchfHwG § 5. About several flats, it goes to the house's addressee. */
export const defectNoticeKind: ReportKind<
  { propertyId: string; defectIds: readonly string[] },
  { entries: NotifiedDefect[] }
> = {
  async loadContent({ db, user, today, readPhotoDataUri }, { propertyId, defectIds }) {
    const defects = (await listRecords(db, 'defect', [...defectIds])).sort((first, second) =>
      first.deadline.localeCompare(second.deadline),
    );
    if (defects.length === 0)
      throw new AppError('reportEmpty', `property ${propertyId} has no such defects`);

    const photos = await listPropertyRecords(db, 'photo', propertyId);
    async function readPhotos(defectId: string): Promise<string[]> {
      const defectPhotos = photos.filter((photo) => photo.defectId === defectId);
      const dataUris = await Promise.all(defectPhotos.map(readPhotoDataUri));
      return dataUris.filter((dataUri) => dataUri !== null);
    }
    const entries = await Promise.all(
      defects.map(async (defect) => ({ defect, photoDataUris: await readPhotos(defect.id) })),
    );
    const installations = await listPropertyRecords(db, 'installation', propertyId);
    const unitId = getCommonUnitId(
      defects.map((defect) => ({ unitId: getDefectUnitId(defect, installations) })),
    );
    const subject = await loadSubject(db, {
      purpose: 'statutory',
      propertyId,
      unitId,
      userId: user.id,
      date: today,
    });
    return { subject, entries };
  },
  renderContent: ({ language }, { subject, entries }) =>
    buildDefectNotice(getLocale(language), subject, entries),
  async loadFacts(db, { defectIds }, date) {
    const defects = await listRecords(db, 'defect', [...defectIds]);
    const rows = defects.map((defect) => {
      const { installationId, area, severity, text, foundOn, deadline } = defect;
      return [
        installationId,
        area,
        severity,
        text,
        foundOn,
        deadline,
        getRemedyState(defect, date),
      ];
    });
    return { defects: digestRows(rows) };
  },
};

function buildDefectNotice(
  locale: Locale,
  subject: ReportSubject,
  defects: readonly NotifiedDefect[],
): Letter {
  const { t } = locale;
  const states = defects.map(({ defect }) => getRemedyState(defect, subject.date));
  const isAllFixed = states.every((state) => state === 'fixed');
  const head = buildReportHead(locale, 'defectNotice', subject);
  return {
    ...head,
    title: isAllFixed ? t('defects.fixedTitle') : head.title,
    body: [
      renderParagraph(t('frame.greeting')),
      renderParagraph(isAllFixed ? t('defects.fixedIntro') : buildDemand(locale, states)),
      states.includes('danger') &&
        renderCallout('bad', t('defects.danger'), t('defects.dangerText')),
      defects.map((entry, index) => renderDefect(locale, subject, entry, index + 1)),
      html`<div class="together">
        ${!isAllFixed && renderParagraph(t('defects.consequence'))}
        ${renderParagraph(`${t('frame.closing')}\n${subject.sweepName ?? ''}`)}
      </div>`,
    ],
  };
}

function buildDemand({ t }: Locale, states: readonly RemedyState[]): string {
  const sentences = [
    t('defects.intro'),
    states.includes('open') && t('defects.demands.open'),
    states.includes('overdue') && t('defects.demands.overdue'),
    states.includes('danger') && t('defects.demands.danger'),
    t('defects.reply'),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** By when the defect is to be fixed, or when it was. */
function describeRemedy(
  { t, formatDate }: Locale,
  defect: EntityValues<'defect'>,
  date: string,
): Fact {
  const state = getRemedyState(defect, date);
  if (state === 'fixed') return [t('defects.closedOn'), formatDate(defect.closedOn ?? date)];
  const text = t(`defects.deadlines.${state}`, { date: formatDate(defect.deadline) });
  return [t('defects.deadline'), renderStatus(text, state === 'open' ? 'neutral' : 'bad')];
}

function renderDefect(
  locale: Locale,
  { installations, units, date }: ReportSubject,
  { defect, photoDataUris }: NotifiedDefect,
  position: number,
): Content {
  const { t, getValueLabel, formatDate } = locale;
  const installation = installations.find(({ id }) => id === defect.installationId);
  const severity = getValueLabel('defectSeverity', defect.severity);
  const facts = renderFacts([
    [t('defects.description'), defect.text],
    [t('frame.flat'), units.find(({ id }) => id === installation?.unitId)?.label],
    [t('defects.installation'), installation && describeInstallation(locale, installation)],
    [t('defects.severity'), renderStatus(severity, SEVERITY_TONES[defect.severity])],
    [t('defects.foundOn'), formatDate(defect.foundOn)],
    describeRemedy(locale, defect, date),
  ]);
  const photos = photoDataUris.map((uri) => html`<img class="photo" src="${uri}" alt="" />`);
  const photoRows = Array.from({ length: Math.ceil(photos.length / 2) }, (_, rowIndex) =>
    renderColumns(photos[2 * rowIndex], photos[2 * rowIndex + 1]),
  );
  const heading = `${position}. ${getValueLabel('defectArea', defect.area)}`;
  return [
    html`<div class="together">${renderSection(heading, facts)}${photoRows[0]}</div>`,
    photoRows.slice(1),
  ];
}
