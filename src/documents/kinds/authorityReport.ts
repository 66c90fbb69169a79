import { findAddressee, getCommonUnitId } from '../../domain/documents/addressee';
import { listAddressLines, type Recipient } from '../../domain/documents/parties';
import type { Matter } from '../../domain/enforcement/matter';
import type { MatterType } from '../../domain/entities/enforcementStep';
import { i18n } from '../../i18n/i18n';
import type { ReportKind } from '../documentKind';
import { describeMatter } from '../enforcement/describeMatter';
import {
  loadMatterContent,
  loadMatterFacts,
  renderClosing,
  renderMatters,
  type MatterContent,
  type MatterRequest,
} from '../enforcement/matterLetter';
import { renderFacts, renderParagraph } from '../frame/blocks';
import { getLocale } from '../frame/locale';
import { buildReportHead, loadAuthoritySubject } from '../frame/reportHead';

type Occasion = MatterType | 'danger' | 'controls';

/** The one letter to the competent authority, whatever its occasion. */
export const authorityReportKind: ReportKind<MatterRequest, MatterContent & { owner: Recipient }> =
  {
    async loadContent(context, request) {
      const content = await loadMatterContent(context, request);
      const parties = await loadAuthoritySubject(context.db, {
        propertyId: request.propertyId,
        unitId: getCommonUnitId(content.matters),
        userId: context.user.id,
        date: context.today,
      });
      return { ...content, ...parties };
    },

    renderContent({ language }, { subject, owner, ...content }) {
      const locale = getLocale(language);
      const t = i18n.getFixedT(language, 'enforcement', 'letters');
      const occasions = [...new Set(content.matters.map(getOccasion))];
      const occupant = findAddressee('appointment', subject, subject.unit?.id ?? null);
      const needsDecision = occasions.some((occasion) => occasion !== 'causeCheck');
      const head = buildReportHead(locale, 'authorityReport', subject);
      const topics = new Set(content.matters.map((matter) => describeMatter(locale, matter).title));
      return {
        ...head,
        title: `${head.title}: ${[...topics].join(', ')}`,
        body: [
          renderParagraph(locale.t('frame.authorityGreeting')),
          renderParagraph(
            [t('reportIntro'), ...occasions.map((occasion) => t(`occasions.${occasion}`))].join(
              ' ',
            ),
          ),
          renderFacts([
            [t('owner'), owner.name ? listAddressLines(owner).join(', ') : t('ownerUnknown')],
            [t('occupant'), occupant?.id !== owner.contactId && occupant?.name],
          ]),
          renderMatters(locale, 'reported', subject, content),
          renderClosing(locale, subject, content, needsDecision ? t('reportRequest') : null),
        ],
      };
    },

    loadFacts: (db, request, date) => loadMatterFacts(db, 'reported', request, date),
  };

function getOccasion(matter: Matter): Occasion {
  if (matter.matterType === 'defect' && matter.isDanger) return 'danger';
  if (matter.matterType === 'energyLaw' && matter.check.item === 'controls') return 'controls';
  return matter.matterType;
}
