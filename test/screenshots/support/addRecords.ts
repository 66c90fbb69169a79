import { addDays } from '../../../src/domain/dates/calendarDate';
import type { JourneyDistrict } from '../../journeys/support';
import { getToday } from '../../journeys/support';

/** Gives Lindenstraße 1 an overdue detector and a defect, and adds a street with work due. */
export function addRecords({ batch, employee, write }: JourneyDistrict): Promise<void> {
  const propertyId = batch.property![0].id;
  const getDate = (dayOffset: number) => addDays(getToday(), dayOffset);

  return write(async (writer) => {
    const { id: detectorId } = await writer.createRecord('detector', {
      propertyId,
      type: 'co',
      room: 'Hauswirtschaftsraum',
      maker: 'Ei Electronics',
      installedOn: getDate(-800),
    });
    await writer.createRecord('detectorLog', {
      propertyId,
      detectorId,
      date: getDate(-395),
      result: 'ok',
    });
    await writer.createRecord('defect', {
      propertyId,
      area: 'connector',
      severity: 'major',
      text: 'Verbindungsstück korrodiert oder undicht.',
      foundOn: getDate(-20),
      deadline: getDate(22),
    });
    for (const [index, name] of ['Voß', 'Schulze-Hagedorn', 'Yıldırım', 'Brandt'].entries()) {
      const { id } = await writer.createRecord('property', {
        assignedUserId: employee.id,
        street: 'Wiesenhöfen',
        houseNo: String(index + 1),
        postcode: '22359',
        city: 'Hamburg',
        preferredWindow: index === 0 ? '15:00-17:00' : null,
      });
      await writer.createRecord('contact', { propertyId: id, role: 'operator', name });
      await writer.createRecord('installation', {
        propertyId: id,
        kind: 'fireplace',
        fuel: 'wood',
        commissionedOn: getDate(-360),
      });
    }
  });
}
