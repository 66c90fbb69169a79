import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import type { ReactElement } from 'react';
import { Button, useBusyAction } from '../../components';
import { hasStarted } from '../../domain/calendar/timeSpan';
import { selectPendingNotices, type NoticeDraft } from '../../domain/notices/noticeDrafts';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { printNoticeCards } from '../../services/notices/sendNotices';
import { useSendNotices } from './useSendNotices';

interface NoticeButtonsProps {
  appointmentIds: string[];
  drafts: readonly NoticeDraft[];
}

export function NoticeButtons({ appointmentIds, drafts }: NoticeButtonsProps): ReactElement {
  const { t } = useTranslation('notices');
  const session = useSession();
  const [sendNotices, isSending] = useBusyAction(useSendNotices());
  const [printCards, isPrinting] = useBusyAction((cards: NoticeDraft[]) =>
    printNoticeCards(session, cards),
  );
  const now = session.platform.clock.getNow();
  const pending = selectPendingNotices(drafts, now);
  const emailCount = pending.emails.length;
  const cardCount = pending.cards.length;
  const upcomingDrafts = drafts.filter((draft) => !hasStarted(draft, now));
  const cardDrafts = upcomingDrafts.filter(({ toAddress }) => !toAddress);
  const canSend = emailCount + cardCount > 0;
  // The system does not report whether its print dialog printed anything.
  const canReprint = !canSend && cardDrafts.length > 0;
  const mainCardCount = canSend ? cardCount : cardDrafts.length;

  function getSendLabel(): string {
    if (cardCount === 0) return t('send', { count: emailCount });
    if (emailCount === 0) return t('print', { count: cardCount });
    return t('sendAndPrint', { emailCount, cardCount });
  }

  return (
    <>
      {canSend && (
        <Button
          label={getSendLabel()}
          icon={emailCount > 0 ? Send2 : Printer}
          isBusy={isSending}
          onPress={() => sendNotices(appointmentIds)}
        />
      )}
      {canReprint && (
        <Button
          label={t('printAgain', { count: cardDrafts.length })}
          icon={Printer}
          variant="secondary"
          isBusy={isSending || isPrinting}
          onPress={() => printCards(cardDrafts)}
        />
      )}
      {upcomingDrafts.length > mainCardCount && (
        <Button
          label={t('printAll', { count: upcomingDrafts.length })}
          icon={Printer}
          variant="plain"
          isCompact
          isBusy={isPrinting}
          onPress={() => printCards(upcomingDrafts)}
        />
      )}
    </>
  );
}
