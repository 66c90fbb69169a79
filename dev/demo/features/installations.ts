import type { DemoContext, DemoRecord } from '../demoContext';
import { APPLIANCE_PROFILES, type ApplianceProfileName } from '../vocabulary/appliances';
import { generateDigits } from '../vocabulary/people';

const CHIMNEY_LOCATIONS = ['Firstmitte', 'Nordgiebel', 'Südgiebel', 'Gartenseite', 'Straßenseite'];

/** Adds a fireplace with its chimney and accessories, and returns them with the fireplace first. */
export function addFireplace(
  { random, addRecord, getDate }: DemoContext,
  propertyId: string,
  profileName: ApplianceProfileName,
): DemoRecord<'installation'>[] {
  const profile = APPLIANCE_PROFILES[profileName];
  const [maker, model, nominalKw] = random.pickItem(profile.products);
  const [minAge, maxAge] = profile.ageInYears;
  const location = random.pickItem(profile.locations);
  const chimney = addRecord('installation', {
    ...profile.chimney,
    propertyId,
    kind: 'chimney',
    location: random.pickItem(CHIMNEY_LOCATIONS),
    length_m: random.getDecimal(6, 12),
  });
  const fireplace = addRecord('installation', {
    ...profile.values,
    propertyId,
    kind: 'fireplace',
    chimneyId: chimney.id,
    location,
    maker,
    model,
    nominalKw,
    serialNo: `${generateDigits(random, 4)}-${generateDigits(random, 6)}`,
    commissionedOn: getDate(-random.getInteger(minAge * 365, maxAge * 365)),
  });
  const installations = [fireplace, chimney];
  if (fireplace.roomSealed) return installations;

  const accessory = { propertyId, fireplaceId: fireplace.id, location };
  installations.push(
    addRecord('installation', {
      ...accessory,
      kind: 'connector',
      material: 'Stahlblech',
      crossSection: 'Ø 130 mm',
      length_m: random.getDecimal(0.5, 2),
    }),
  );
  if (random.getBoolean(0.3)) {
    installations.push(
      addRecord('installation', { ...accessory, kind: 'combustionAir', crossSection: '150 cm²' }),
    );
  }
  return installations;
}
