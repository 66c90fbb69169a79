import { listPropertyRecords } from '../../database/queries/records';
import { SEVERITY_TONES } from '../../domain/defects/severityTones';
import { findOwningContact } from '../../domain/documents/parties';
import type { EntityValues } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import type { ReportKind } from '../documentKind';
import {
  renderCallout,
  renderColumns,
  renderFacts,
  renderParagraph,
  renderSection,
  renderStatus,
} from '../frame/blocks';
import { html, type Content } from '../frame/html';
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

/** Covers `defectIds`, or all open defects. */
export const defectNoticeKind: ReportKind<
  { propertyId: string; defectIds?: readonly string[] },
  { subject: ReportSubject; entries: NotifiedDefect[] }
> = {
  async loadContent({ db, user, today, readPhotoDataUri }, { propertyId, defectIds }) {
    const defects = (await listPropertyRecords(db, 'defect', propertyId))
      .filter(({ id, closedOn }) => (defectIds ? defectIds.includes(id) : closedOn === null))
      .sort((first, second) => first.deadline.localeCompare(second.deadline));
    if (defects.length === 0)
      throw new AppError('reportEmpty', `property ${propertyId} has no such defects`);

    const photos = await listPropertyRecords(db, 'photo', propertyId);
    const readPhotos = (defectId: string): Promise<string[]> =>
      Promise.all(photos.filter((photo) => photo.defectId === defectId).map(readPhotoDataUri));
    const entries = await Promise.all(
      defects.map(async (defect) => ({ defect, photoDataUris: await readPhotos(defect.id) })),
    );
    const subject = await loadSubject(db, propertyId, user.id, today);
    return { fields: { propertyId }, subject, entries };
  },
  renderContent: ({ language }, { subject, entries }) =>
    buildDefectNotice(getLocale(language), subject, entries),
  findAddressee: findOwningContact,
};

/** The written notice of SchfHwG § 5, which goes to the owner. */
function buildDefectNotice(
  locale: Locale,
  subject: ReportSubject,
  defects: readonly NotifiedDefect[],
): Letter {
  const { t } = locale;
  const hasDanger = defects.some(({ defect }) => defect.severity === 'danger' && !defect.closedOn);
  return {
    ...buildReportHead(locale, 'defectNotice', subject, findOwningContact(subject.contacts)),
    body: [
      renderParagraph(t('frame.greeting')),
      renderParagraph(t('defects.intro')),
      hasDanger && renderCallout('bad', t('defects.danger'), t('defects.dangerText')),
      defects.map((entry, index) => renderDefect(locale, subject, entry, index + 1)),
      html`<div class="together">
        ${renderParagraph(t('defects.consequence'))}
        ${renderParagraph(`${t('frame.closing')}\n${subject.sweepName ?? ''}`)}
      </div>`,
    ],
  };
}

function renderDefect(
  locale: Locale,
  { installations }: ReportSubject,
  { defect, photoDataUris }: NotifiedDefect,
  position: number,
): Content {
  const { t, getValueLabel, formatDate } = locale;
  const installation = installations.find(({ id }) => id === defect.installationId);
  const severity = getValueLabel('defectSeverity', defect.severity);
  const facts = renderFacts([
    [t('defects.description'), defect.text],
    [t('defects.installation'), installation && describeInstallation(locale, installation)],
    [t('defects.severity'), renderStatus(severity, SEVERITY_TONES[defect.severity])],
    [t('defects.foundOn'), formatDate(defect.foundOn)],
    [t('defects.deadline'), renderStatus(formatDate(defect.deadline), 'neutral')],
    [t('defects.closedOn'), defect.closedOn && formatDate(defect.closedOn)],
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
