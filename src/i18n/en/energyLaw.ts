export const energyLaw = {
  checklist: 'Checklist',
  buildingData: 'Building data',
  legalBasis:
    'The sweep’s checks under § 97 of the Building Modernisation Act (GModG). Hints come from the recorded data; you decide.',
  notChecked: 'Not checked yet',
  progress: '{{done}} of {{total}} items checked',
  name: 'Check “{{item}}”',
  markAs: 'Mark “{{status}}”',
  checkedOn: 'Checked on {{date}}',
  dueBy: 'Deadline {{date}}',
  overdueSince: 'Deadline {{date}} has passed',
  deadlineBeforeCheck: 'The deadline is before the check.',
  items: {
    pipeInsulation: {
      paragraph: '§ 69 GModG',
      rule: 'Accessible heating and hot-water pipes in unheated rooms are insulated.',
    },
    controls: {
      paragraph: '§ 61 GModG',
      rule: 'Central heating is controlled by time and outdoor temperature.',
    },
    supplierConfirmation: {
      paragraph: '§§ 43, 96(5) GModG',
      rule: 'For new gas, oil or LPG heating in an existing building, the supplier confirms the bio or hydrogen share.',
    },
    noWorsening: {
      paragraph: '§ 57(1) GModG',
      rule: 'A new system does not worsen the building’s energy quality.',
    },
    solidBiomass: {
      paragraph: '§ 45 GModG',
      rule: 'A new system for solid biomass meets the requirements.',
    },
  },
  hints: {
    ownerExempt:
      'The owner lived in this small house on {{date}}, so the duty falls on the next owner.',
    newOwner: 'The owner changed on {{date}}, so the pipes must be insulated by {{deadline}}.',
    dwellingCountMissing:
      'The owner may be exempt. Enter the number of dwellings in the building data.',
    controlsRequired:
      'This central heating needs control by time and outdoor temperature. The retrofit was due by {{date}}.',
    noCentralHeating: 'No central heating is recorded.',
    fuelShare:
      'Gas or oil heating was installed after {{date}}. In an existing building it needs a bio or hydrogen share of {{percent}} % from {{year}}.',
    applianceDataMissing:
      'Enter each fireplace’s fuel and commissioning date to see whether this applies.',
    noNewFossilHeating: 'No gas or oil heating was installed after {{date}}.',
    newSystem: 'Check the new system, commissioned on {{date}}.',
    noBiomass: 'No fireplace burns solid biomass.',
  },
  heatingCheck: {
    title: 'Heating check, § 60b GModG',
    due: 'Tell the owner that this building’s heating must be checked by {{date}}.',
    dateMissing:
      'Tell the owner that this building’s heating needs a check. Its deadline depends on the installation date, which is not recorded.',
  },
};
