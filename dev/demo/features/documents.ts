import { formatAddress } from '../../../src/domain/addresses/addressFormat';
import { buildIssuer } from '../../../src/domain/documents/parties';
import { buildValues } from '../../../src/domain/entities/validation';
import type { DemoContext, DemoHouse } from '../demoContext';
import { createTextPdf } from '../textPdf';
import { addLetters } from './letters';

export const DISTRICT_NAME = 'Kehrbezirk Walddörfer';

// Each PDF is a file to store and to download.
const HOUSE_DOCUMENTS_PER_USER = 3;

const PRICE_ITEMS = [
  { text: 'Schornstein kehren', unitPrice: '28.50', task: 'sweep' },
  { text: 'Abgaswegeüberprüfung', unitPrice: '32.00', task: 'inspection' },
  { text: 'Immissionsschutzmessung', unitPrice: '36.50', task: 'measurement' },
  { text: 'Abnahme einer Feuerungsanlage', unitPrice: '95.00', task: 'acceptance' },
  { text: 'Gashausschau', unitPrice: '42.00', task: 'gasInspection' },
  { text: 'Wartung Rauchwarnmelder', unitPrice: '4.50', task: 'detectors' },
  { text: 'Nachschau nach Mängelbeseitigung', unitPrice: '24.00', task: 'defectCheck' },
  { text: 'Prüfung nach Gebäudeenergierecht', unitPrice: '18.00', task: 'energyLaw' },
  { text: 'Anfahrt', unitPrice: '10.50', task: null },
  { text: 'Rauchwarnmelder mit Montage', unitPrice: '29.90', task: null, isMaterial: true },
].map((input) => buildValues('priceItem', input));

export function addDocuments(context: DemoContext): void {
  const { districtId, users, houses, addRecord } = context;
  const district = buildValues('district', {
    name: DISTRICT_NAME,
    firmName: 'Schornsteinfegerbetrieb Rußmann',
    ownerName: users.find((user) => user.role === 'master')?.name ?? null,
    officialTitle: 'masculine',
    chamber: 'Handwerkskammer Hamburg',
    street: 'Handwerkerhof',
    houseNo: '4',
    postcode: '22359',
    city: 'Hamburg',
    federalState: 'HH',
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
  addRecord('district', { ...district, id: districtId });
  for (const priceItem of PRICE_ITEMS) addRecord('priceItem', priceItem);
  addLetters(context, buildIssuer(district), PRICE_ITEMS);

  const priceLines = PRICE_ITEMS.map(
    ({ text, unitPrice }) => `${text}: ${unitPrice.replace('.', ',')} EUR netto`,
  );
  addPdf(context, null, 'Preisaushang', priceLines);
  const firstHouses = users.flatMap((user) =>
    houses
      .filter(({ property }) => property.assignedUserId === user.id)
      .slice(0, HOUSE_DOCUMENTS_PER_USER),
  );
  for (const house of firstHouses) {
    addPdf(context, house.property.id, 'Anlagenverzeichnis', listInstallationLines(house));
  }
}

function addPdf(
  { addRecord, addFile, getDate }: DemoContext,
  propertyId: string | null,
  title: string,
  lines: string[],
): void {
  addRecord('document', {
    propertyId,
    title,
    kind: 'other',
    pdfUri: addFile(createTextPdf(title, lines), 'pdf'),
    createdAt: `${getDate(-400)}T11:00:00.000Z`,
  });
}

function listInstallationLines({ property, installations }: DemoHouse): string[] {
  const appliances = installations
    .filter(({ kind }) => kind === 'fireplace')
    .map(({ maker, model, location, nominalKw }) =>
      [maker, model, `(${location}, ${nominalKw} kW)`].filter(Boolean).join(' '),
    );
  return [
    formatAddress(property),
    `Kundennummer ${property.customerNo}`,
    '',
    'Feuerstätten:',
    ...appliances,
  ];
}
