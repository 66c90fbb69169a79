import { getCommonUnitId } from '../../domain/documents/addressee';
import { isReportedAtOnce } from '../../domain/enforcement/matter';
import { i18n } from '../../i18n/i18n';
import type { ReportKind } from '../documentKind';
import {
  loadMatterContent,
  loadMatterFacts,
  renderClosing,
  renderMatters,
  type MatterContent,
  type MatterRequest,
} from '../enforcement/matterLetter';
import { renderCallout, renderParagraph } from '../frame/blocks';
import { getLocale } from '../frame/locale';
import { buildReportHead, loadSubject } from '../frame/reportHead';

type DemandKind = ReportKind<
  MatterRequest & { deadline: string },
  MatterContent & { deadline: string }
>;

const DEMANDED_TYPES = ['defect', 'missingProof', 'energyLaw', 'oldAppliance'] as const;

/** The written notice of an energy-law breach (GModG § 97(3)) or of an old appliance. */
export const breachNoticeKind = createDemandKind('breachNotice', 'notified');

export const deadlineReminderKind = createDemandKind('deadlineReminder', 'reminded');

/** A letter that sets the owner a deadline for matters of one type. */
function createDemandKind(
  type: 'breachNotice' | 'deadlineReminder',
  stage: 'notified' | 'reminded',
): DemandKind {
  return {
    async loadContent(context, request) {
      const content = await loadMatterContent(context, request);
      const isAboutDefects = content.matters.some(({ matterType }) => matterType === 'defect');
      const subject = await loadSubject(context.db, {
        // The reminder of a defect goes to whoever got its notice.
        purpose: isAboutDefects ? 'statutory' : 'owner',
        propertyId: request.propertyId,
        unitId: getCommonUnitId(content.matters),
        userId: context.user.id,
        date: context.today,
      });
      return { ...content, subject, deadline: request.deadline };
    },

    renderContent({ language }, { subject, deadline, ...content }) {
      const locale = getLocale(language);
      const t = i18n.getFixedT(language, 'enforcement', 'letters');
      const demands = DEMANDED_TYPES.filter((demandedType) =>
        content.matters.some(({ matterType }) => matterType === demandedType),
      ).map((matterType) => t(`demands.${matterType}`));
      const matters = content.matters.map((matter) => ({
        ...matter,
        // A notice itself sets the first deadline that the owner learns of.
        firstDeadline: stage === 'notified' ? null : matter.firstDeadline,
      }));
      return {
        ...buildReportHead(locale, type, subject),
        body: [
          renderParagraph(locale.t('frame.greeting')),
          renderParagraph(t(`intros.${stage}`)),
          matters.some(({ isDanger }) => isDanger) &&
            renderCallout('bad', locale.t('defects.danger'), locale.t('defects.dangerText')),
          renderCallout(
            'warning',
            t('deadline', { date: locale.formatDate(deadline) }),
            demands.join('\n'),
          ),
          renderMatters(locale, stage, subject, { ...content, matters }),
          renderClosing(
            locale,
            subject,
            content,
            t(matters.some(isReportedAtOnce) ? 'immediateConsequence' : 'consequence'),
          ),
        ],
      };
    },

    loadFacts: (db, request, date) => loadMatterFacts(db, stage, request, date),
  };
}
