import { getRecord } from '../../database/queries/records';
import { listVisitJobs } from '../../database/queries/workProofs';
import { formatCityLine, formatStreetLine } from '../../domain/addresses/addressFormat';
import type { ProvenJob } from '../../domain/certificates/workProof';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { getCommonUnitId } from '../../domain/documents/addressee';
import { digestRows } from '../../domain/documents/versions';
import { AppError } from '../../domain/errors/appError';
import { formatProductName } from '../../domain/installations/productName';
import { html, type Html } from '../../domain/text/html';
import { sortNaturally } from '../../domain/text/naturalOrder';
import {
  BIMSCHV_TITLE,
  KUEO_TITLE,
  renderFirm,
  STATE_RULES,
} from '../certificates/certificateFrame';
import { joinParts } from '../certificates/certificateTexts';
import {
  buildOfficialForm,
  GERMAN,
  renderAddress,
  renderBox,
  renderCell,
  renderColumn,
  renderEntry,
  renderField,
  renderHeadingRow,
  renderRow,
} from '../certificates/formGrid';
import { loadSweepSignature } from '../certificates/sweepSignature';
import type { ReportKind } from '../documentKind';
import { renderSignature } from '../frame/blocks';
import { getLocale } from '../frame/locale';
import type { Letterhead } from '../frame/page';
import { loadSubject, type ReportSubject } from '../frame/reportHead';

interface WorkProofData {
  subject: ReportSubject;
  jobs: ProvenJob[];
  chamber: string | null;
  sweepSignaturePath: string | null;
}

const COLUMN_WEIGHTS = { number: 0.6, installation: 3.6, date: 1.9, hasDefects: 1.2, remarks: 3.6 };

/** The Formblatt of KÜO Anlage 2, with which an owner proves work to another district's master. */
export const workProofKind: ReportKind<{ visitId: string }, WorkProofData> = {
  async loadContent(context, { visitId }) {
    const { db, user } = context;
    const { propertyId, userId, finishedAt } = await getRecord(db, 'visit', visitId);
    const jobs = await listVisitJobs(db, visitId);
    if (jobs.length === 0)
      throw new AppError('reportEmpty', `visit ${visitId} has no decreed work`);

    const { sweepSignaturePath, awaitedSignerId } = await loadSweepSignature(context, userId);
    const unitId = getCommonUnitId(jobs);
    const date = toLocalDate(finishedAt);
    return {
      fields: { awaitedSignerId },
      subject: await loadSubject(db, { purpose: 'statutory', propertyId, unitId, userId, date }),
      jobs: sortNaturally(jobs, ({ number }) => number),
      chamber: (await getRecord(db, 'district', user.districtId)).chamber,
      sweepSignaturePath,
    };
  },
  renderContent: (letterhead, data) =>
    buildOfficialForm(getLocale(letterhead.language).getValueLabel('reportType', 'workProof'), [
      renderHead(data.subject),
      renderTitle(),
      renderBox(
        renderJobHeadings(),
        data.jobs.map((job) => renderJob(data.subject, job)),
      ),
      renderFirmBox(letterhead, data),
    ]),
  async loadFacts(db, { visitId }) {
    const { propertyId } = await getRecord(db, 'visit', visitId);
    const decree = (await getRecord(db, 'property', propertyId)).foreignDecree;
    const jobs = await listVisitJobs(db, visitId);
    const [firstJob] = jobs;
    return {
      jobs: digestRows(
        jobs.map(({ jobKey, date, defectTexts }) => [jobKey, date, defectTexts.length]),
      ),
      // A decree that was issued after the work does not outdate its proof.
      ...(decree &&
        firstJob &&
        decree.issuedOn <= firstJob.date && {
          decree: digestRows([
            [decree.districtMaster, decree.objectNo, decree.issuedOn],
            ...jobs.map(({ jobKey, number }) => [jobKey, number]),
          ]),
        }),
    };
  },
};

function renderHead({ property, unit }: ReportSubject): Html {
  const decree = property.foreignDecree;
  return renderBox(
    renderRow(
      renderField(
        'Datum des Feuerstättenbescheides:',
        decree && GERMAN.formatDate(decree.issuedOn),
      ),
      renderField('Objektnummer laut Feuerstättenbescheid:', decree?.objectNo),
    ),
    renderRow(
      renderCell(
        renderAddress('Bevollmächtigte(r) Bezirksschornsteinfeger(in)', [decree?.districtMaster]),
      ),
      renderCell(
        renderAddress('Liegenschaft:', [
          formatStreetLine(property),
          formatCityLine(property),
          unit?.label,
        ]),
      ),
    ),
  );
}

function renderTitle(): Html {
  return renderBox(
    renderHeadingRow(
      renderCell(
        html`<h1>Formblatt zum Nachweis der Durchführung von Schornsteinfegerarbeiten</h1>
          (§ 4 Absatz 1 des Schornsteinfeger-Handwerksgesetzes – SchfHwG – vom 26. November 2008,
          BGBl. I S. 2242)`,
      ),
    ),
    renderRow(
      renderCell(
        `Folgende Anlagen sind nach der ${KUEO_TITLE}, ${STATE_RULES} oder nach der ${BIMSCHV_TITLE} jeweils an dem angegebenen Datum gekehrt, überprüft oder überwacht worden:`,
      ),
    ),
  );
}

function renderJobHeadings(): Html {
  const { number, installation, date, hasDefects, remarks } = COLUMN_WEIGHTS;
  return renderHeadingRow(
    renderColumn(
      [
        renderRow(renderCell('Laut Feuerstättenbescheid')),
        renderRow(
          renderCell('Nr.', number),
          renderCell('Anlage (Art/Standort oder Verweis auf Anhang)', installation),
        ),
      ],
      number + installation,
    ),
    renderCell('Datum der Arbeitsausführung', date),
    renderCell('Mängel vorhanden ja/nein', hasDefects),
    renderCell(
      html`Änderungsmitteilung/Mängelart/<wbr />Bemerkungen (ggf. Verweis auf gesondertes Blatt)`,
      remarks,
    ),
  );
}

function renderJob({ units }: ReportSubject, job: ProvenJob): Html {
  const { installation, defectTexts } = job;
  const description = joinParts([
    installation?.applianceType &&
      GERMAN.getValueLabel('applianceType', installation.applianceType),
    installation && formatProductName(installation),
    units.find(({ id }) => id === job.unitId)?.label,
    installation?.location,
  ]);
  return renderRow(
    renderCell(renderEntry(job.number), COLUMN_WEIGHTS.number),
    renderCell(
      renderEntry(`${GERMAN.getTaskLabel(job.task)}\n${description}`),
      COLUMN_WEIGHTS.installation,
    ),
    renderCell(renderEntry(GERMAN.formatDate(job.date)), COLUMN_WEIGHTS.date),
    renderCell(renderEntry(defectTexts.length > 0 ? 'ja' : 'nein'), COLUMN_WEIGHTS.hasDefects),
    renderCell(renderEntry(defectTexts.join('\n')), COLUMN_WEIGHTS.remarks),
  );
}

function renderFirmBox(
  letterhead: Letterhead,
  { subject, chamber, sweepSignaturePath }: WorkProofData,
): Html {
  return renderBox(
    renderRow(
      renderColumn([
        renderRow(
          renderCell([
            html`<p>Name und Anschrift des Schornsteinfegerbetriebes</p>`,
            renderFirm(letterhead),
          ]),
        ),
        renderRow(
          renderField(
            'Handwerkskammer, bei der der Betrieb in der Handwerksrolle eingetragen ist bzw. bei der die Anzeige nach § 9 EU/EWR-Handwerk-Verordnung erstattet wurde:',
            chamber,
          ),
        ),
        renderRow(
          renderField(
            'Ausführende(r) Schornsteinfeger(in) (in Druckbuchstaben):',
            subject.sweepName,
          ),
        ),
      ]),
      renderColumn([
        renderRow(
          renderCell(
            'Die Schornsteinfegerarbeiten sind entsprechend dem Feuerstättenbescheid ordnungsgemäß durchgeführt worden.',
          ),
        ),
        renderRow(renderField('Datum', GERMAN.formatDate(subject.date))),
        renderRow(
          renderCell(
            renderSignature(sweepSignaturePath, [
              'Unterschrift des ausführenden Schornsteinfegers',
            ]),
          ),
        ),
      ]),
    ),
  );
}
