export const property = {
  title: 'Property',
  tabs: {
    label: 'Property file',
    houseFile: 'House file',
    installations: 'Installations',
    measurement: 'Measurement',
    detectors: 'Detectors',
    energyLaw: 'Energy-law',
  },
  measure: 'Measure',
  invoice: 'Invoice',
  editProperty: 'Edit property',
  editAddress: 'Edit address',
  newAppointment: 'New appointment',
  notAssignedMessage: 'Ask your district master if you need to work on this property.',
  deletedRecord: {
    title: 'This entry is no longer here',
    message: 'Go back and choose another one.',
  },
  accessNotesPlaceholder: 'Key, dog, way to the roof…',
  administration: 'Office',
  assignmentHint: 'Planned appointments move with the property.',
  building: 'Building',
  buildingHint: 'The energy-law hints use these details.',
  units: {
    title: 'Flats',
    add: 'Add flat',
    newTitle: 'New flat',
    firstLabel: 'Flat 1',
    wholeHouse: 'Whole house',
    count: 'Number of flats',
    countHint: 'Further flats are numbered on from this name.',
  },
  deletion: {
    title: 'Delete {{name}}?',
    property:
      'Its contacts, appointments, installations, measurements, photos and drafts are deleted with it, for everyone.',
    unit: 'Its contacts, installations and detectors stay with the property.',
    contact: 'Issued invoices and signed forms keep the name.',
    defect: 'Delete only a defect that was recorded by mistake. Close one that was fixed.',
    detector:
      'Its maintenance log is deleted with it. To keep the log, replace the detector instead.',
    detectorLog: 'The due date then follows from the remaining entries.',
    energyLawCheck: 'The item then counts as not checked.',
    installation:
      'Its measurements and photos are deleted with it. To keep them, enter a decommissioning date instead.',
  },
};
