import { createFormat } from '../../i18n/format';
import type { TimeSpan } from '../calendar/timeSpan';
import type { DocumentLanguage } from '../entities/district';
import type { EntityRecord, EntityValues } from '../entities/registry';
import { isBlockOfFlats } from '../visits/visitHistory';

/**
 * Version 1.0 stored no notices, so only the subject of its e-mails says which time they announced
 * to which flat. Returns those for the appointment's present time. `emails` are the property's.
 */
export function deriveLegacyNotices(
  appointment: EntityRecord<'appointment'>,
  units: readonly EntityRecord<'unit'>[],
  emails: readonly EntityRecord<'email'>[],
): EntityValues<'notice'>[] {
  if (emails.length === 0) return [];
  const { id: appointmentId, propertyId, start, end } = appointment;
  const subjectPrefixes = [
    `Schornsteinfeger am ${formatLegacyTime('de', appointment)} Uhr: `,
    `Chimney sweep on ${formatLegacyTime('en', appointment)}: `,
  ];
  const flats = isBlockOfFlats(units) ? units : [];
  return emails
    .filter(({ subject }) => subjectPrefixes.some((prefix) => subject.startsWith(prefix)))
    .map(({ subject, createdAt }) => ({
      propertyId,
      appointmentId,
      addresseeRole: 'occupant',
      unitId: flats.find(({ label }) => subject.endsWith(`, ${label}`))?.id ?? null,
      contactId: null,
      kind: 'announcement',
      channel: 'email',
      start,
      end,
      token: null,
      serverUrl: null,
      createdAt,
    }));
}

function formatLegacyTime(language: DocumentLanguage, { start, end }: TimeSpan): string {
  const { formatWeekday, formatDate, formatTimeRange } = createFormat(language);
  return `${formatWeekday(start)} ${formatDate(start)}, ${formatTimeRange(start, end)}`;
}
