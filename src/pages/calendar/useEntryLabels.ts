import CloseCircle from 'iconsax-react-nativejs/dist/cjs/CloseCircle';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import Lock1 from 'iconsax-react-nativejs/dist/cjs/Lock1';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import type { IconComponent } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { CalendarEntry, EntryState } from '../../domain/calendar/calendarEntry';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import type { Tone } from '../../theme';

export const ENTRY_STYLES: Record<EntryState, { icon: IconComponent; tone: Tone }> = {
  planned: { icon: Home, tone: 'accent' },
  done: { icon: TickCircle, tone: 'good' },
  partial: { icon: Timer1, tone: 'warning' },
  noAccess: { icon: Lock1, tone: 'bad' },
  cancelled: { icon: CloseCircle, tone: 'neutral' },
};

interface EntryLabels {
  getAddressLabel(entry: CalendarEntry): string;
  getStateLabel(state: EntryState): string;
}

export function useEntryLabels(): EntryLabels {
  const { t } = useTranslation();
  const { getValueLabel } = useRecordLabels();
  return {
    getAddressLabel: (entry) => formatStreetLine(entry) || t('errors.notAssigned'),
    getStateLabel: (state) =>
      state === 'planned' || state === 'cancelled'
        ? getValueLabel('appointmentStatus', state)
        : getValueLabel('visitOutcome', state),
  };
}
