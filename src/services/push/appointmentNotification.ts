import { toLocalDate } from '../../domain/dates/calendarDate';
import type { AppointmentEvent, AppointmentEventBatch } from '../../domain/push/appointmentEvent';
import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { selectLanguage, type Language } from '../../i18n/language';
import type { LocalNotification } from '../../ports/notifications';
import type { Platform } from '../../ports/platform';
import { loadSettings } from '../settings/settingsStorage';

const LISTED_EVENT_COUNT = 3;

/** Reads the settings, because in the background no screen has applied the language. */
export async function loadLanguage({ secureStorage, deviceInfo }: Platform): Promise<Language> {
  const settings = await loadSettings(secureStorage);
  return selectLanguage([settings.language, ...deviceInfo.getLanguageTags()]);
}

/**
 * One notification for the whole batch, or null if it is empty. Its data has the `date` to open,
 * and the `appointmentId` if it is about a single appointment that the user still has.
 */
export function buildNotification(
  { events, appointmentCount, cursor }: AppointmentEventBatch,
  language: Language,
): LocalNotification | null {
  const [firstEvent] = events;
  if (!firstEvent) return null;
  const t = i18n.getFixedT(language, 'account', 'notification');
  const { formatShortDate, formatTimeRange } = createFormat(language);
  const date = toLocalDate(firstEvent.start);

  function describeAppointment({ streetLine, start, end }: AppointmentEvent): string {
    return `${streetLine} · ${formatShortDate(start)}, ${formatTimeRange(start, end)}`;
  }

  if (appointmentCount === 1) {
    const { kind, appointmentId } = firstEvent;
    return {
      id: appointmentId,
      title: t(kind),
      body: describeAppointment(firstEvent),
      data: kind === 'deleted' || kind === 'handedOver' ? { date } : { date, appointmentId },
    };
  }
  const lines = events
    .slice(0, LISTED_EVENT_COUNT)
    .map((event) => `${t(event.kind)}: ${describeAppointment(event)}`);
  const unlistedCount = appointmentCount - lines.length;
  if (unlistedCount > 0) lines.push(t('more', { count: unlistedCount }));
  return {
    id: `appointments-${cursor}`,
    title: t('bulkTitle', { count: appointmentCount }),
    body: lines.join('\n'),
    data: { date },
  };
}
