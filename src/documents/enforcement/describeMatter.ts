import type { Finding } from '../../domain/enforcement/findings';
import { assessOldAppliance } from '../../domain/installations/oldAppliances';
import { i18n } from '../../i18n/i18n';
import type { Locale } from '../frame/locale';
import { describeInstallation } from '../frame/reportHead';

type TextFact = [label: string, value: string | null];

/** A matter in words, for its letters and its screens alike. */
interface MatterDescription {
  title: string;
  summary: string;
  facts: TextFact[];
}

export function describeMatter(locale: Locale, finding: Finding): MatterDescription {
  const t = i18n.getFixedT(locale.language, 'enforcement', 'facts');
  const { matterType, isDanger, installations } = finding;
  const { summary, facts } = describeSource(locale, finding);
  const installationLines = installations.map((record) => describeInstallation(locale, record));
  return {
    title:
      isDanger && matterType === 'defect'
        ? locale.t('defects.danger')
        : locale.getValueLabel('matterType', matterType),
    summary,
    facts: [[t('installation'), installationLines.join('\n')], ...facts],
  };
}

function describeSource(locale: Locale, finding: Finding): Omit<MatterDescription, 'title'> {
  const { language, formatDate, getValueLabel, getFieldLabel, getTaskLabel } = locale;
  const t = i18n.getFixedT(language, 'enforcement', 'facts');
  const date = formatDate(finding.date);
  const deadline = finding.firstDeadline && formatDate(finding.firstDeadline);

  switch (finding.matterType) {
    case 'defect': {
      const { text, area, severity } = finding.defect;
      return {
        summary: text,
        facts: [
          [getFieldLabel('defect', 'area'), getValueLabel('defectArea', area)],
          [getFieldLabel('defect', 'severity'), getValueLabel('defectSeverity', severity)],
          [t('foundOn'), date],
          [t('deadline'), finding.isDanger ? null : deadline],
        ],
      };
    }
    case 'missingProof':
      return {
        summary: t('missingProof', { tasks: finding.tasks.map(getTaskLabel).join(', '), date }),
        facts: [
          [t('outsideFirm'), finding.outsideFirm],
          [t('proofDeadline'), deadline],
        ],
      };
    case 'energyLaw': {
      const { item } = finding.check;
      const getItemText = i18n.getFixedT(language, 'energyLaw', 'items');
      return {
        summary: t('energyLaw', {
          item: getValueLabel('energyLawItem', item),
          paragraph: getItemText(`${item}.paragraph`),
        }),
        facts: [
          [t('requirement'), getItemText(`${item}.rule`)],
          [t('foundOn'), date],
          [t('deadline'), deadline],
        ],
      };
    }
    case 'oldAppliance': {
      const { ratingPlateOn, commissionedOn } = finding.appliance;
      const rule = assessOldAppliance(finding.appliance)?.rule ?? 'roomHeater';
      return {
        summary: t('oldAppliance', { date }),
        facts: [
          [
            getFieldLabel('installation', 'ratingPlateOn'),
            ratingPlateOn && formatDate(ratingPlateOn),
          ],
          [
            getFieldLabel('installation', 'commissionedOn'),
            commissionedOn && formatDate(commissionedOn),
          ],
          [t('requirement'), t(`oldApplianceRules.${rule}`)],
        ],
      };
    }
    case 'shutdown':
    case 'causeCheck': {
      const { cause, result, inspectorName, installationResults, notes } = finding.check;
      const reasons = [...new Set(installationResults.flatMap(({ reason }) => reason ?? []))].join(
        '\n',
      );
      const isShutdown = finding.matterType === 'shutdown';
      const resultText = t(`results.${result}`);
      return {
        summary: (isShutdown ? reasons : cause) || resultText,
        facts: [
          [t('checkedOn'), date],
          [t('inspector'), inspectorName],
          [t('result'), resultText],
          [t('defects'), finding.defectTexts.join('\n')],
          [t('notes'), notes],
        ],
      };
    }
  }
}
