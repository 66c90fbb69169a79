import { useNavigation } from '@react-navigation/native';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/cjs/ArrowSwapHorizontal';
import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import { getEntryState, type CalendarEntry } from '../../domain/calendar/calendarEntry';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

interface DayActionsProps {
  date: string;
  userId: string | null;
  entries: readonly CalendarEntry[];
}

/** What can be done with all of a day's open appointments. */
export function DayActions({ date, userId, entries }: DayActionsProps): ReactElement | null {
  const { t } = useTranslation(['notices', 'visits']);
  const { navigate } = useNavigation();
  const { role } = useSession().user;
  if (!entries.some((entry) => getEntryState(entry) === 'planned')) return null;
  // A cancelled appointment that was announced has a notice too.
  const appointmentIds = entries.filter(({ visitOutcome }) => !visitOutcome).map(({ id }) => id);

  return (
    <MenuSection>
      <MenuRow
        icon={Printer}
        label={t('forDay')}
        onPress={() => navigate('Notices', { appointmentIds })}
      />
      {role === 'master' && (
        <MenuRow
          icon={ArrowSwapHorizontal}
          label={t('visits:handOverDay')}
          onPress={() => navigate('HandOver', { date, userId: userId ?? undefined })}
        />
      )}
    </MenuSection>
  );
}
