import { toLocalDate, toTimestamp } from '../../../src/domain/dates/calendarDate';
import type { DemoContext } from '../demoContext';

const ANNOUNCED_DAY_COUNT = 10;
const NOTES = [
  'Bitte hinten am Gartentor klingeln.',
  'Der Schlüssel liegt bei den Nachbarn rechts.',
  'Wir haben einen Hund. Bitte warten Sie kurz am Tor.',
];

/** The houses of the days after today have had a card, and some have replied. No link is valid. */
export function addNotices({ houses, today, getDate, addRecord, random }: DemoContext): void {
  for (const { appointments, isBlockOfFlats } of houses) {
    for (const { id: appointmentId, propertyId, start, end } of appointments) {
      const date = toLocalDate(start);
      if (isBlockOfFlats || date <= today || date > getDate(ANNOUNCED_DAY_COUNT)) continue;
      const subject = { propertyId, appointmentId, addresseeRole: 'occupant', start, end } as const;
      const { id: noticeId } = addRecord('notice', {
        ...subject,
        kind: 'announcement',
        channel: 'card',
        createdAt: toTimestamp(getDate(-ANNOUNCED_DAY_COUNT), '16:00'),
      });
      const reply = { ...subject, noticeId, createdAt: toTimestamp(getDate(-2), '19:00') };
      if (random.getBoolean(0.5)) addRecord('noticeReply', { ...reply, kind: 'confirmation' });
      if (random.getBoolean(0.15)) {
        addRecord('noticeReply', { ...reply, kind: 'note', text: random.pickItem(NOTES) });
      }
    }
  }
}
