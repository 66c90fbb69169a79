import type { EntityInput, EntityName, EntityRecord } from '../../src/domain/entities/registry';
import { createBookDescriber } from '../../src/domain/register/bookText';
import {
  REGISTER_SECTIONS,
  type HouseBook,
  type RegisterSection,
} from '../../src/domain/register/registerEntry';
import { createYearReader } from '../../src/services/register/registerSource';
import { setUpSyncFixture } from './syncFixture';
import { logInTestAccount } from './testAccounts';
import { buildTestDecree, buildTestRow } from './testDecrees';
import type { TestDevice } from './testDevice';

const CLOCK_OFFSET_MS = Date.parse('2028-01-20T10:00:00Z') - Date.now();
export const clock = { getNow: () => new Date(Date.now() + CLOCK_OFFSET_MS) };
export const ADDRESS = { street: 'Eichenhof', houseNo: '3', postcode: '22359', city: 'Hamburg' };
export const BOILER = {
  kind: 'fireplace',
  fuel: 'naturalGas',
  applianceType: 'boiler',
  nominalKw: 20,
} as const;
export const READINGS = { co_ppm: 20, o2_pct: 5, flueTemp_C: 120, ambientTemp_C: 20 };

interface RegisterHouse {
  master: TestDevice;
  property: EntityRecord<'property'>;
  owner: EntityRecord<'contact'>;
  stove: EntityRecord<'installation'>;
  decree: EntityRecord<'decree'>;
}

/** Gives each test Eichenhof 3, whose stove is swept in spring and in autumn, in January 2028. */
export function setUpRegisterFixture() {
  const syncFixture = setUpSyncFixture(clock);
  const { fixture, openDevice } = syncFixture;
  const house = {} as RegisterHouse;

  beforeEach(async () => {
    house.master = await openDevice('master', { clock });
    house.property = await house.master.createRecord('property', {
      ...ADDRESS,
      assignedUserId: house.master.user.id,
    });
    house.owner = await addRecord('contact', {
      role: 'owner',
      name: 'Greta Voß',
      phone: '040 4711',
    });
    house.stove = await addRecord('installation', {
      kind: 'fireplace',
      fuel: 'wood',
      applianceType: 'singleRoom',
      commissionedOn: '2015-06-01',
    });
    house.decree = await addDecree('2026-01-15');
  });

  function addRecord<Name extends EntityName>(entity: Name, values: Partial<EntityInput<Name>>) {
    return house.master.createRecord(entity, {
      propertyId: house.property.id,
      ...values,
    } as EntityInput<Name>);
  }

  function addDecree(issuedOn: string, rowValues = {}) {
    const rows = [buildTestRow([house.stove.id], rowValues)];
    return house.master.createRecord(
      'decree',
      buildTestDecree(house.property.id, rows, { issuedOn }),
    );
  }

  function addSweep(date: string, values: Partial<EntityInput<'workEntry'>> = {}) {
    const work = { installationId: house.stove.id, task: 'sweep', source: 'visit' } as const;
    return addRecord('workEntry', { ...work, date, userId: house.master.user.id, ...values });
  }

  function addCheck(date: string, values: Partial<EntityInput<'statutoryCheck'>> = {}) {
    return addRecord('statutoryCheck', {
      kind: 'survey',
      date,
      userId: house.master.user.id,
      inspectorName: 'Martha Meister',
      inspectorPosition: 'master',
      createdAt: `${date}T10:00:00Z`,
      ...values,
    });
  }

  function addDefect(foundOn: string, values: Partial<EntityInput<'defect'>> = {}) {
    const defect = { area: 'chimney', severity: 'minor', text: 'Riss' } as const;
    return addRecord('defect', { ...defect, foundOn, deadline: foundOn, ...values });
  }

  function addMeasurement(installationId: string, date: string, values = READINGS) {
    const takenAt = `${date}T10:00:00Z`;
    return addRecord('measurement', { installationId, type: 'routine', takenAt, values });
  }

  async function addLetter(values: Partial<EntityInput<'document'>> & { title: string }) {
    const pdfUri = await house.master.files.saveFile(Buffer.from(`%PDF ${values.title}`), 'pdf');
    return addRecord('document', {
      kind: 'report',
      createdAt: '2027-03-10T10:00:00Z',
      pdfUri,
      ...values,
    });
  }

  async function readBooks(year = 2027, device = house.master): Promise<HouseBook[]> {
    const books: HouseBook[] = [];
    await createYearReader(device, year)((chunk) => books.push(...chunk));
    return books;
  }

  /** The lines of one section of Eichenhof 3, in English. */
  async function readSection(section: RegisterSection, year = 2027, device = house.master) {
    const book = (await readBooks(year, device)).find(
      ({ propertyId }) => propertyId === house.property.id,
    );
    const { entries } = createBookDescriber('en')(book!)[REGISTER_SECTIONS.indexOf(section)];
    return entries.map(({ date, title, details, laterChange }) =>
      [date, title, details, laterChange].filter(Boolean).join(' | ').replaceAll('\u00a0', ' '),
    );
  }

  async function openSecondDevice() {
    return openDevice(await logInTestAccount(fixture.server, house.master.user.email), { clock });
  }

  return {
    ...syncFixture,
    house,
    addRecord,
    addDecree,
    addSweep,
    addCheck,
    addDefect,
    addMeasurement,
    addLetter,
    readBooks,
    readSection,
    openSecondDevice,
  };
}
