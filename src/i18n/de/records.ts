import type { records as english } from '../en/records';
import { fields } from './records/fields';
import { values } from './records/values';

export const records: typeof english = {
  entities: {
    district: 'Kehrbezirk',
    user: 'Mitarbeiter',
    workingTime: 'Arbeitszeit',
    priceItem: 'Preislistenposition',
    analyzer: 'Messgerät',
    property: 'Liegenschaft',
    unit: 'Wohnung',
    contact: 'Kontakt',
    appointment: 'Termin',
    installation: 'Anlage',
    measurement: 'Messung',
    defect: 'Mangel',
    photo: 'Foto',
    roofSketch: 'Dachskizze',
    detector: 'Melder',
    detectorLog: 'Wartungseintrag',
    energyLawCheck: 'Energierecht-Prüfung',
    signature: 'Unterschrift',
    visit: 'Besuch',
    workEntry: 'Erledigte Arbeit',
    invoice: 'Rechnung',
    payment: 'Zahlung',
    formDoc: 'Formular',
    document: 'Dokument',
    email: 'E-Mail',
    enforcementStep: 'Mitteilung oder Meldung',
    catalogueEntry: 'Katalogeintrag',
    quarterlyCheck: 'Quartalsprüfung',
    reviewFlag: 'Prüfhinweis',
  },
  fields,
  entityFields: {
    analyzer: {
      serialNo: 'Typ- und Seriennummer',
      checkedOn: 'Letzte Prüfung',
      userId: 'Im Einsatz bei',
    },
    district: { name: 'Name des Kehrbezirks' },
    measurement: { takenAt: 'Gemessen' },
  },
  otherField: 'Weitere Angabe',
  values,
};
