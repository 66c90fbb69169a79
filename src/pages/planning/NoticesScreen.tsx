import { useNavigation } from '@react-navigation/native';
import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  GridScreen,
  ListCard,
  useBusyAction,
  useToast,
} from '../../components';
import { formatNoticeAddress } from '../../domain/planning/notice';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { emailNotices, listNotices, printNoticeCards } from '../../services/planning/notices';

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation('planning');
  const { navigate } = useNavigation();
  const session = useSession();
  const { showToast } = useToast();
  const { formatShortDate, formatTime } = useFormat();
  const notices = useLocalQuery(listNotices, useRouteParams<'Notices'>().appointmentIds);
  const allNotices = notices ?? [];
  const unsentEmails = allNotices.filter(({ toAddress, isEmailed }) => toAddress && !isEmailed);
  const cards = allNotices.filter(({ toAddress }) => !toAddress);
  const canEmail = unsentEmails.length > 0;

  const [printAllCards, isPrinting] = useBusyAction(() => printNoticeCards(session, allNotices));
  const [sendAndPrintNotices, isSending] = useBusyAction(async () => {
    await emailNotices(session, unsentEmails);
    showToast(t('notices.queued', { count: unsentEmails.length }));
    if (cards.length > 0) await printNoticeCards(session, cards);
  });

  return (
    <GridScreen
      title={t('notices.title')}
      items={notices}
      getKey={({ appointment, unit }) => `${appointment.id}:${unit?.id}`}
      renderItem={(notice) => (
        <ListCard
          icon={notice.toAddress ? Sms : Printer}
          caption={joinDetails([
            formatShortDate(notice.appointment.start),
            formatTime(notice.appointment.start),
          ])}
          title={formatNoticeAddress(notice)}
          detail={joinDetails([
            notice.contactName,
            t(notice.toAddress ? 'notices.email' : 'notices.card'),
          ])}
          status={notice.isEmailed ? { label: t('notices.emailed'), tone: 'good' } : null}
          onPress={() => navigate('AppointmentEditor', { appointmentId: notice.appointment.id })}
        />
      )}
      empty={<EmptyState icon={Printer} title={t('notices.empty')} />}
      footer={
        allNotices.length > 0 && (
          <>
            {canEmail && (
              <Button
                label={t('notices.sendAndPrint', {
                  emailCount: unsentEmails.length,
                  cardCount: cards.length,
                })}
                icon={Send2}
                isBusy={isSending}
                onPress={sendAndPrintNotices}
              />
            )}
            <Button
              label={t('notices.printAll', { count: allNotices.length })}
              icon={Printer}
              variant={canEmail ? 'plain' : 'main'}
              isCompact={canEmail}
              isBusy={isPrinting}
              onPress={printAllCards}
            />
          </>
        )
      }
    />
  );
}
