import type { Street } from '../../domain/addresses/street';
import type { StreetHouse } from '../../domain/planning/streetPlan';
import type { Database } from '../schema';
import { APPOINTMENT_CONDITIONS } from './appointmentConditions';
import { matchStreet } from './streets';

export async function listStreetHouses(
  db: Database,
  street: Street | null,
): Promise<StreetHouse[]> {
  if (!street) return [];
  const properties = db.selectFrom('property').where(matchStreet(street));
  const installations = await db
    .selectFrom('installation')
    .selectAll()
    .where('propertyId', 'in', properties.select('property.id'))
    .where('kind', '=', 'fireplace')
    .execute();
  const houses = await properties
    .selectAll()
    .select(({ selectFrom }) => [
      selectFrom('detector')
        .select(({ fn }) => fn.min('dueOn').as('dueOn'))
        .whereRef('propertyId', '=', 'property.id')
        .as('detectorsDueOn'),
      selectFrom('defect')
        .select(({ fn }) => fn.min('deadline').filterWhere('closedOn', 'is', null).as('deadline'))
        .whereRef('propertyId', '=', 'property.id')
        .as('defectsDueOn'),
      selectFrom('appointment')
        .select(({ fn }) => fn.min('start').filterWhere(APPOINTMENT_CONDITIONS.planned).as('start'))
        .whereRef('appointment.propertyId', '=', 'property.id')
        .as('plannedStart'),
    ])
    .execute();
  return houses.map((house) => ({
    ...house,
    installations: installations.filter(({ propertyId }) => propertyId === house.id),
  }));
}
