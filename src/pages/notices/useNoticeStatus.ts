import Like1 from 'iconsax-react-nativejs/dist/cjs/Like1';
import MessageText from 'iconsax-react-nativejs/dist/cjs/MessageText';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { Status } from '../../components';
import { getEntryState, type CalendarEntry } from '../../domain/calendar/calendarEntry';
import { hasStarted } from '../../domain/calendar/timeSpan';
import { joinDetails } from '../../domain/text/joinDetails';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';

/** Returns what the calendar says of an entry's notices and replies, in place of its state. */
export function useNoticeStatus(): (entry: CalendarEntry) => Required<Status> | null {
  const { t } = useTranslation('notices');
  const { clock } = usePlatform();

  return (entry) => {
    if (!entry.noticeSummary) return null;
    const { isOutdated, untoldCancellations, isConfirmed, confirmedFlatCount, hasNote } =
      entry.noticeSummary;
    const state = getEntryState(entry);
    const isCancellationUntold = untoldCancellations.some(
      (span) => !hasStarted(span, clock.getNow()),
    );
    if (state === 'cancelled' && isCancellationUntold) {
      return { label: t('cancellationUntold'), tone: 'warning', icon: Warning2 };
    }
    if (state !== 'planned') return null;
    if (isOutdated || isCancellationUntold) {
      return { label: t('outdated'), tone: 'warning', icon: Warning2 };
    }
    const label = joinDetails([
      isConfirmed && t('confirmed'),
      confirmedFlatCount > 0 && t('confirmedFlats', { count: confirmedFlatCount }),
      hasNote && t('note'),
    ]);
    // Green and a tick would read as "done".
    return label ? { label, tone: 'accent', icon: hasNote ? MessageText : Like1 } : null;
  };
}
