import ICAL from 'ical.js';

/** Reads iCalendar text with a parser that shares no code with the server's generator. */
export function parseCalendar(text: string) {
  const calendar = new ICAL.Component(ICAL.parse(text));
  const events = calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(
      component,
    );
    return {
      uid,
      sequence,
      summary,
      location,
      description,
      start: startDate.toJSDate().toISOString(),
      end: endDate.toJSDate().toISOString(),
      status: component.getFirstPropertyValue('status'),
      organizerName: component.getFirstProperty('organizer')?.getParameter('cn'),
    };
  });
  return { method: calendar.getFirstPropertyValue('method'), events };
}
