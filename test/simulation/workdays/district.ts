import { v4 as createUuid } from 'uuid';
import type { Random } from '../../../dev/demo/random';
import { writeToDistrict } from '../../../server/sync/districtWriter';
import { addToDate } from '../../../src/domain/dates/calendarDate';
import type { EntityInput, EntityName, RecordBatch } from '../../../src/domain/entities/registry';
import { FIRM } from '../../support/documentFixture';
import { AUTHORITY } from '../../support/enforcementFixture';
import type { SimulationEnvironment } from '../simulationRun';

const FLAT_NUMBERS = [1, 2, 3, 4];
const ADDRESS = { street: 'Lindenstraße', postcode: '22359', city: 'Hamburg' };
const BOILER = {
  kind: 'fireplace',
  fuel: 'naturalGas',
  applianceType: 'boiler',
  nominalKw: 20,
} as const;
const PRICES = { sweep: '24.50', inspection: '31.00', measurement: '28.40', detectors: '4.20' };

/**
 * Adds the firm, a price list and three properties. The employee has a block of four flats and a
 * one-family house, the colleague another house. Each dwelling has an owner with an e-mail address,
 * a gas boiler and two detectors, and all its work is due.
 */
export async function insertWorkdayDistrict(
  { server, accountsByDeviceName: { employee, colleague } }: SimulationEnvironment,
  random: Random,
  today: string,
): Promise<void> {
  const batch: Record<string, object[]> = {};
  const builtOn = addToDate(today, -5, 'years');

  function addRecord<Name extends EntityName>(entity: Name, input: EntityInput<Name>): string {
    const id = createUuid({ random: random.getBytes(16) });
    (batch[entity] ??= []).push({ ...input, id });
    return id;
  }

  function addDwelling(propertyId: string, unitId: string | null, name: string): void {
    const email = `${name.toLowerCase()}@example.com`;
    addRecord('contact', { propertyId, unitId, role: 'owner', name, email });
    addRecord('installation', { ...BOILER, propertyId, unitId, commissionedOn: builtOn });
    for (const room of ['Flur', 'Schlafzimmer']) {
      addRecord('detector', { propertyId, unitId, type: 'smoke', room, installedOn: builtOn });
    }
  }

  function addProperty(assignedUserId: string, houseNo: string): string {
    return addRecord('property', { ...ADDRESS, assignedUserId, houseNo });
  }

  const blockId = addProperty(employee.user.id, '10');
  addRecord('contact', {
    propertyId: blockId,
    role: 'manager',
    name: 'Hausverwaltung Nord',
    email: 'verwaltung@example.com',
  });
  for (const number of FLAT_NUMBERS) {
    const unitId = addRecord('unit', { propertyId: blockId, label: `WE ${number}` });
    addDwelling(blockId, unitId, `Wohnung${number}`);
  }
  for (const [index, { user }] of [employee, colleague].entries()) {
    const propertyId = addProperty(user.id, `${index + 1}`);
    addDwelling(propertyId, null, `Haus${index + 1}`);
    addRecord('installation', {
      propertyId,
      kind: 'fireplace',
      fuel: 'wood',
      commissionedOn: builtOn,
    });
  }
  for (const [task, unitPrice] of Object.entries(PRICES)) {
    addRecord('priceItem', { task, text: task, unitPrice } as EntityInput<'priceItem'>);
  }

  const { districtId } = employee.user;
  await writeToDistrict(server.context, districtId, { kind: 'server' }, async (writer) => {
    await writer.updateRecord('district', districtId, { ...FIRM, ...AUTHORITY });
    await writer.insertRecords(batch as RecordBatch);
  });
}
