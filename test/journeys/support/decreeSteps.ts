import { buildTestDecree, buildTestRow } from '../../support/testDecrees';
import type { JourneyDistrict } from './district';

/** Adds Eichenhof 3, whose stove is swept in spring and autumn and was last swept in March 2026. */
export function addDecreedHouse({ employee, write }: JourneyDistrict): Promise<string> {
  return write(async (writer) => {
    const { id: propertyId } = await writer.createRecord('property', {
      assignedUserId: employee.id,
      street: 'Eichenhof',
      houseNo: '3',
      postcode: '22359',
      city: 'Hamburg',
    });
    await writer.createRecord('contact', { propertyId, role: 'owner', name: 'Greta Voß' });
    const { id: installationId } = await writer.createRecord('installation', {
      propertyId,
      kind: 'fireplace',
      fuel: 'wood',
      applianceType: 'singleRoom',
    });
    const lastSweep = { task: 'sweep', date: '2026-03-12', source: 'import' } as const;
    await writer.createRecord('workEntry', { ...lastSweep, propertyId, installationId });
    const rows = [buildTestRow([installationId])];
    await writer.createRecord('decree', buildTestDecree(propertyId, rows, { origin: 'entered' }));
    return propertyId;
  });
}
