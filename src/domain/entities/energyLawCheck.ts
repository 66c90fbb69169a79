import { describeEntity } from './description';
import { field, optional } from './fields';

export const ENERGY_LAW_ITEMS = [
  'pipeInsulation',
  'controls',
  'supplierConfirmation',
  'noWorsening',
  'solidBiomass',
] as const;
export type EnergyLawItem = (typeof ENERGY_LAW_ITEMS)[number];

export const ENERGY_LAW_STATUSES = ['met', 'notMet', 'exempt', 'notApplicable'] as const;
export type EnergyLawStatus = (typeof ENERGY_LAW_STATUSES)[number];

/** A property has one record per item, with the id `deriveRecordId(propertyId, item)`. */
export const energyLawCheck = describeEntity(
  {
    propertyId: field.propertyId(),
    item: field.choice(ENERGY_LAW_ITEMS),
    status: field.choice(ENERGY_LAW_STATUSES),
    deadline: optional(field.date()),
    reason: optional(field.longText()),
    checkedOn: field.date(),
  },
  {
    scope: 'property',
    mergeGroups: [['status', 'deadline', 'reason', 'checkedOn']],
    deriveFields: ({ status, deadline, reason }) => ({
      deadline: status === 'notMet' ? deadline : null,
      reason: status === 'exempt' ? reason : null,
    }),
  },
);
