export const installations = {
  sections: {
    fireplace: 'Fireplaces',
    chimney: 'Chimneys',
    connector: 'Connecting pieces',
    combustionAir: 'Combustion-air supply',
  },
  newTitle: {
    fireplace: 'New fireplace',
    chimney: 'New chimney',
    connector: 'New connecting piece',
    combustionAir: 'New air supply',
  },
  add: 'Add installation',
  empty: {
    title: 'No installations yet',
    message: 'Start with the fireplace. You can add its chimney in the same form.',
  },
  onChimney: 'On {{names}}',
  serves: 'For {{names}}',
  servesMany: 'For {{total}} fireplaces',
  decommissioned: 'Decommissioned',
  data: 'Data',
  appliance: 'Appliance',
  features: 'Features',
  placement: 'Location and connection',
  construction: 'Construction',
  ratingPlate: 'Rating plate and notes',
  extra: 'Extra',
  connected: 'Connected to',
  examples: {
    room: 'e.g. cellar',
    chimneyLocation: 'e.g. north gable',
    crossSection: 'e.g. Ø 130 mm',
  },
  validation: {
    decommissionedOn: 'Choose a date after the commissioning.',
  },
};
