import { summarizeChecks } from '../../../src/domain/energyLaw/summary';
import {
  ENERGY_LAW_ITEMS,
  type EnergyLawItem,
  type EnergyLawStatus,
} from '../../../src/domain/entities/energyLawCheck';
import { deriveRecordId } from '../../../src/domain/entities/recordId';
import type { DemoContext, DemoHouse } from '../demoContext';

export function addEnergyLawChecks(context: DemoContext): void {
  for (const house of context.houses) {
    if (context.random.getBoolean(0.1)) addHouseChecks(context, house);
  }
}

function addHouseChecks({ random, addRecord, getDate }: DemoContext, house: DemoHouse): void {
  const propertyId = house.property.id;
  const checkOffset = -random.getInteger(10, 220);
  const statuses: Partial<Record<EnergyLawItem, EnergyLawStatus>> = {
    pipeInsulation: random.pickWeighted({ met: 7, notMet: 3 }),
    controls: 'met',
  };
  const checks = ENERGY_LAW_ITEMS.map((item) =>
    addRecord('energyLawCheck', {
      id: deriveRecordId(propertyId, item),
      propertyId,
      item,
      status: statuses[item] ?? 'notApplicable',
      checkedOn: getDate(checkOffset),
      deadline: statuses[item] === 'notMet' ? getDate(checkOffset + 180) : null,
    }),
  );
  house.property.energyLawStatus = summarizeChecks(checks);
}
