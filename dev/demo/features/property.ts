import type { DemoContext, DemoHouse, DemoRecord } from '../demoContext';
import { getCyclicItem } from '../random';
import { APPLIANCE_PROFILES, type ApplianceProfileName } from '../vocabulary/appliances';
import { generateOrganisation, generatePerson } from '../vocabulary/people';
import { generateHouseNumbers, getStreet, type Street } from '../vocabulary/streets';
import { addFireplace } from './installations';

const FIRST_CUSTOMER_NO = 10_001;
const MIN_SIZE_WITH_BLOCK = 12;
const BLOCK_FLAT_COUNT = 40;

/** The first houses of each user, which are also today's first appointments. */
const FIRST_HOUSES: Partial<HousePlan>[] = [
  { appliance: 'gasBoiler', familyName: 'Müller' },
  { appliance: 'oilBoiler', familyName: 'Petersen' },
];

const APPLIANCE_WEIGHTS = {
  condensingGasBoiler: 40,
  gasBoiler: 26,
  oilBoiler: 22,
  pelletBoiler: 5,
  woodStove: 7,
};

const ACCESS_NOTES = [
  'Hund im Garten, bitte vorher klingeln.',
  'Schlüssel beim Nachbarn gegenüber.',
  'Kellereingang hinter dem Carport.',
  'Dachausstieg über den Spitzboden, Leiter steht in der Garage.',
  'Klingel defekt, bitte anrufen.',
  'Lange klingeln, hört schlecht.',
];
const NOTES = [
  'Heizungstausch für nächstes Jahr geplant.',
  'Zahlt bar.',
  'Dach neu gedeckt, Laufroste vorhanden.',
];
const PREFERRED_WINDOWS = ['08:00-12:00', '13:00-17:00', 'Mon,Tue 08:00-12:00', 'Thu,Fri'];

interface HousePlan {
  address: Street & { houseNo: string };
  userId: string;
  appliance: ApplianceProfileName;
  hasStove: boolean;
  flatCount: number;
  accessNotes: string | null;
  familyName?: string;
}

/** Adds the properties, which are assigned street by street, with all that stands in them. */
export function addProperties(context: DemoContext): void {
  const { random, houses, size } = context;
  const userIds = (['employee', 'master'] as const).flatMap((role) =>
    context.users.filter((user) => user.role === role).map((user) => user.id),
  );
  const houseCount = size >= MIN_SIZE_WITH_BLOCK ? size - 1 : size;

  for (let streetIndex = 0; houses.length < houseCount; streetIndex += 1) {
    const remainingUserCount = userIds.length - (streetIndex % userIds.length);
    const maxLength = Math.ceil((houseCount - houses.length) / remainingUserCount);
    const length = Math.min(random.getInteger(25, 40), maxLength);
    const street = getStreet(streetIndex);
    generateHouseNumbers(random, length).forEach((houseNo, houseIndex) => {
      const fixedPlan = streetIndex < userIds.length ? FIRST_HOUSES[houseIndex] : undefined;
      addHouse(context, {
        address: { ...street, houseNo },
        userId: getCyclicItem(userIds, streetIndex),
        appliance: random.pickWeighted(APPLIANCE_WEIGHTS),
        hasStove: !fixedPlan && random.getBoolean(0.25),
        flatCount: !fixedPlan && random.getBoolean(0.08) ? random.getInteger(2, 4) : 0,
        accessNotes: fixedPlan || random.getBoolean(0.3) ? random.pickItem(ACCESS_NOTES) : null,
        ...fixedPlan,
      });
    });
  }

  if (houseCount < size) {
    addHouse(context, {
      address: { ...getStreet(0), street: 'Am Stadtpark', houseNo: '12' },
      userId: getCyclicItem(userIds, 0),
      appliance: 'largeGasBoiler',
      hasStove: false,
      flatCount: BLOCK_FLAT_COUNT,
      accessNotes: 'Schlüssel zur Heizzentrale beim Hausmeister, Wohnung 1.',
    });
  }
}

function addHouse(context: DemoContext, plan: HousePlan): void {
  const { random, houses, addRecord } = context;
  const property = addRecord('property', {
    ...plan.address,
    districtId: context.districtId,
    assignedUserId: plan.userId,
    customerNo: String(FIRST_CUSTOMER_NO + houses.length),
    mainHeatSource: APPLIANCE_PROFILES[plan.appliance].heatSource,
    accessNotes: plan.accessNotes,
    notes: random.getBoolean(0.12) ? random.pickItem(NOTES) : null,
    preferredWindow: random.getBoolean(0.12) ? random.pickItem(PREFERRED_WINDOWS) : null,
    dwellingCount: Math.max(plan.flatCount, 1),
    ownerOccupiedIn2002: plan.flatCount === 0 && random.getBoolean(0.35),
  });
  const house: DemoHouse = {
    property,
    units: [],
    contacts: addCustomers(context, property.id, plan),
    installations: addFireplace(context, property.id, plan.appliance),
    appointments: [],
    isBlockOfFlats: plan.flatCount === BLOCK_FLAT_COUNT,
  };
  if (plan.hasStove) house.installations.push(...addFireplace(context, property.id, 'woodStove'));
  addFlats(context, house, plan.flatCount);
  houses.push(house);
}

function addCustomers(
  { random, addRecord }: DemoContext,
  propertyId: string,
  { flatCount, familyName }: HousePlan,
): DemoRecord<'contact'>[] {
  const recipient = { propertyId, isInvoiceRecipient: true };
  const otherAddress = {
    ...getStreet(random.getInteger(100, 900)),
    houseNo: String(random.getInteger(41, 99)),
  };
  if (flatCount > 2) {
    const manager = { ...generateOrganisation(random), ...otherAddress };
    return [addRecord('contact', { ...manager, ...recipient, role: 'manager' })];
  }
  const operator = { ...generatePerson(random, familyName), role: 'operator' as const };
  if (!familyName && random.getBoolean(0.2)) operator.email = null;
  if (familyName || random.getBoolean(0.85)) {
    return [addRecord('contact', { ...operator, ...recipient })];
  }
  const owner = { ...generatePerson(random), ...otherAddress };
  return [
    addRecord('contact', { ...owner, ...recipient, role: 'owner' }),
    addRecord('contact', { ...operator, propertyId }),
  ];
}

function addFlats({ random, addRecord }: DemoContext, house: DemoHouse, flatCount: number): void {
  const propertyId = house.property.id;
  const flatsPerFloor = house.isBlockOfFlats ? 8 : 2;
  for (let index = 0; index < flatCount; index += 1) {
    const floorIndex = Math.floor(index / flatsPerFloor);
    const floor = floorIndex === 0 ? 'EG' : `${floorIndex}. OG`;
    const unit = addRecord('unit', { propertyId, label: `Wohnung ${index + 1}`, floor });
    const tenant = { ...generatePerson(random), propertyId, unitId: unit.id };
    house.units.push(unit);
    house.contacts.push(addRecord('contact', { ...tenant, role: 'tenant' }));
  }
}
