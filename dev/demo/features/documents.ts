import type { EntityInput } from '../../../src/domain/entities/registry';
import type { DemoContext } from '../demoContext';

export const DISTRICT_NAME = 'Kehrbezirk Walddörfer';

const PRICE_ITEMS: EntityInput<'priceItem'>[] = [
  { text: 'Schornstein kehren', unitPrice: '28.50', task: 'sweep' },
  { text: 'Abgaswegeüberprüfung', unitPrice: '32.00', task: 'inspection' },
  { text: 'Immissionsschutzmessung', unitPrice: '36.50', task: 'measurement' },
  { text: 'Feuerstättenschau mit Bescheid', unitPrice: '58.80', task: 'survey' },
  { text: 'Abnahme einer Feuerungsanlage', unitPrice: '95.00', task: 'acceptance' },
  { text: 'Gashausschau', unitPrice: '42.00', task: 'gasInspection' },
  { text: 'Wartung Rauchwarnmelder', unitPrice: '4.50', task: 'detectors' },
  { text: 'Nachschau nach Mängelbeseitigung', unitPrice: '24.00', task: 'defectCheck' },
  { text: 'Prüfung nach Gebäudeenergierecht', unitPrice: '18.00', task: 'energyLaw' },
  { text: 'Anfahrt', unitPrice: '10.50' },
  { text: 'Rauchwarnmelder mit Montage', unitPrice: '29.90' },
];

export function addDocuments({ districtId, users, addRecord }: DemoContext): void {
  addRecord('district', {
    id: districtId,
    name: DISTRICT_NAME,
    firmName: 'Schornsteinfegerbetrieb Rußmann',
    ownerName: users.find((user) => user.role === 'master')?.name ?? null,
    street: 'Handwerkerhof',
    houseNo: '4',
    postcode: '22359',
    city: 'Hamburg',
    phone: '040 66969100',
    email: 'buero@example.com',
    website: 'www.example.com',
    taxNumber: '50/123/45678',
    vatId: 'DE123456788',
    bankName: 'Musterbank Hamburg',
    iban: 'DE89370400440532013000',
    bic: 'COBADEFFXXX',
    creditorId: 'DE98ZZZ09999999999',
  });
  for (const priceItem of PRICE_ITEMS) addRecord('priceItem', priceItem);
}
