import { fields } from './records/fields';
import { values } from './records/values';

export const records = {
  entities: {
    district: 'District',
    user: 'Employee',
    workingTime: 'Working time',
    priceItem: 'Price list item',
    analyzer: 'Analyzer',
    property: 'Property',
    unit: 'Flat',
    contact: 'Contact',
    appointment: 'Appointment',
    installation: 'Installation',
    measurement: 'Measurement',
    defect: 'Defect',
    photo: 'Photo',
    roofSketch: 'Roof sketch',
    detector: 'Detector',
    detectorLog: 'Maintenance log entry',
    energyLawCheck: 'Energy-law check',
    signature: 'Signature',
    visit: 'Visit',
    workEntry: 'Completed work',
    invoice: 'Invoice',
    payment: 'Payment',
    formDoc: 'Form',
    document: 'Document',
    email: 'E-mail',
    reviewFlag: 'Review notice',
  },
  fields,
  /** Overrides `fields` for one entity. */
  entityFields: {
    analyzer: { serialNo: 'Type and serial number', checkedOn: 'Last check', userId: 'Carried by' },
    district: { name: 'District name' },
    measurement: { takenAt: 'Measured' },
  },
  otherField: 'Other entry',
  values,
};
