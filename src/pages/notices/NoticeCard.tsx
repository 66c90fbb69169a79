import { useNavigation } from '@react-navigation/native';
import Call from 'iconsax-react-nativejs/dist/cjs/Call';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import {
  ListCard,
  Text,
  useActionSheet,
  useToast,
  type SheetAction,
  type Status,
} from '../../components';
import { hasStarted } from '../../domain/calendar/timeSpan';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { NoticeDraft } from '../../domain/notices/noticeDrafts';
import { formatNoticeAddress } from '../../domain/notices/noticeText';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  emailNotices,
  printNoticeCards,
  recordVerbalNotice,
} from '../../services/notices/sendNotices';
import { ShortNoticeBanner } from '../statutoryChecks/ShortNoticeBanner';

/** One addressee, with what they have been told and have replied. */
export function NoticeCard({ draft }: { draft: NoticeDraft }): ReactElement {
  const { t } = useTranslation('notices');
  const { navigate } = useNavigation();
  const session = useSession();
  const chooseAction = useActionSheet();
  const { showToast } = useToast();
  const { formatShortDate, formatTime } = useFormat();
  const { appointment, contact, toAddress, sentNotices } = draft;
  const isPast = hasStarted(draft, session.platform.clock.getNow());
  const address = formatNoticeAddress(draft);
  const [firstNotice] = sentNotices;
  // Whoever confirms or chooses the time waives the notice period.
  const hasNoticePeriod =
    appointment.tasks.includes('survey') && draft.kind !== 'cancellation' && !draft.isConfirmed;

  function getStatus(): Status | null {
    if (draft.isConfirmed) return { label: t('confirmed'), tone: 'good' };
    if (firstNotice) return { label: t(`sentBy.${firstNotice.channel}`) };
    if (isPast) return { label: t('past') };
    return draft.isOutdated ? { label: t('outdated'), tone: 'warning' } : null;
  }

  async function sendEmail(): Promise<void> {
    showToast(t('queued', { count: await emailNotices(session, [draft]) }));
  }

  function openMenu(): Promise<void> {
    const actions: (SheetAction & { isOffered: boolean })[] = [
      {
        label: t('actions.email'),
        icon: Sms,
        onPress: sendEmail,
        isOffered: !isPast && toAddress !== null,
      },
      {
        label: t('actions.print'),
        icon: Printer,
        onPress: () => printNoticeCards(session, [draft]),
        isOffered: !isPast,
      },
      {
        label: t('actions.markTold'),
        icon: Call,
        onPress: () => recordVerbalNotice(session, draft),
        isOffered: !isPast && sentNotices.length === 0,
      },
      {
        label: t('actions.openProperty'),
        icon: Home,
        onPress: () =>
          navigate('Property', {
            propertyId: appointment.propertyId,
            appointmentId: appointment.id,
          }),
        isOffered: true,
      },
      {
        label: t('actions.edit'),
        icon: Edit2,
        onPress: () => navigate('AppointmentEditor', { appointmentId: appointment.id }),
        isOffered: true,
      },
    ];
    return chooseAction({ title: address, actions: actions.filter(({ isOffered }) => isOffered) });
  }

  return (
    <ListCard
      icon={toAddress ? Sms : Printer}
      caption={joinDetails([
        formatShortDate(draft.start),
        formatTime(draft.start),
        draft.kind === 'cancellation' && t('cancellation'),
      ])}
      title={address}
      detail={joinDetails([contact?.name, t(toAddress ? 'email' : 'card')])}
      status={getStatus()}
      onPress={openMenu}
    >
      {hasNoticePeriod && (
        <ShortNoticeBanner
          isInCard
          surveyDate={toLocalDate(draft.start)}
          announcedOn={firstNotice && toLocalDate(firstNotice.createdAt)}
        />
      )}
      {draft.notes.map((note, index) => (
        <Text key={index} variant="detail">
          {`${t('note')}: ${note}`}
        </Text>
      ))}
    </ListCard>
  );
}
