import { formatStreetLine } from '../../../src/domain/addresses/addressFormat';
import { CONTACT_ROLES, type ContactRole } from '../../../src/domain/entities/contact';
import type { ListedContact, ListedProperty } from '../../../src/domain/import/customerList';
import { ADDRESS_FIELDS, CHANNEL_FIELDS } from '../../../src/domain/import/importFields';
import { parseOutsideFirm, parseRole } from '../values/parseChoices';
import { parseCustomerNo, parseEmail, parseIdentifier } from '../values/parseIdentifiers';
import { buildName } from '../values/parseName';
import { readAddress } from './readAddress';
import { readInstallation } from './readInstallation';
import type { RowReader } from './rowReader';

const CONTACT_DETAIL_FIELDS = [...CHANNEL_FIELDS, ...ADDRESS_FIELDS] as const;

/** Reads one row as a property with at most one appliance. Its address may be empty. */
export function readRow(reader: RowReader, today: string): ListedProperty {
  const address = readAddress(reader, 'property');
  const { street = '', houseNo = '', postcode = '', city = '' } = address;
  const unit = reader.readText('property.unit') ?? address.unit;
  const contacts = readContacts(reader, unit);
  const installation = readInstallation(reader, today);
  const installations = installation ? [{ ...installation, unit }] : [];
  // A flat is created only for a contact or a fireplace.
  if (address.unit && ![...contacts, ...installations].some((item) => item.unit === address.unit)) {
    const result = formatStreetLine({ street, houseNo });
    reader.keepCell('property.street', 'unclearAddress', result);
    reader.keepCell('property.houseNo', 'unclearAddress', result);
  }
  return {
    customerNo: reader.readValue('property.customerNo', parseCustomerNo) ?? '',
    street,
    houseNo,
    postcode,
    city,
    cityDistrict: reader.readText('property.cityDistrict'),
    outsideFirm: reader.readValue('property.outsideFirm', parseOutsideFirm),
    accessNotes: reader.readText('property.accessNotes'),
    notes: reader.readText('property.notes'),
    contacts,
    installations,
  };
}

/** An owner or manager who is named beside a flat's resident belongs to the whole property. */
function readContacts(reader: RowReader, unit: string | undefined): ListedContact[] {
  const contacts = CONTACT_ROLES.flatMap((role) => readContact(reader, role) ?? []);
  return contacts.map((contact) => {
    const isResident = contact.role === 'operator' || contact.role === 'tenant';
    return isResident || contacts.length === 1 ? { ...contact, unit } : contact;
  });
}

function readContact(reader: RowReader, group: ContactRole): ListedContact | undefined {
  const name = buildName({
    name: reader.readText(`${group}.name`),
    salutation: reader.readText(`${group}.salutation`),
    title: reader.readText(`${group}.title`),
    givenName: reader.readText(`${group}.givenName`),
    familyName: reader.readText(`${group}.familyName`),
    organisation: reader.readText(`${group}.organisation`),
  });
  if (!name) {
    for (const field of CONTACT_DETAIL_FIELDS) reader.keepCell(`${group}.${field}`, 'missingName');
    return undefined;
  }
  const country = reader.readText(`${group}.country`);
  const { unit: floor, ...address } = readAddress(reader, group, country);
  return {
    role: reader.readValue(`${group}.role`, parseRole) ?? group,
    ...name,
    phone: reader.readValue(`${group}.phone`, parseIdentifier),
    mobile: reader.readValue(`${group}.mobile`, parseIdentifier),
    email: reader.readValue(`${group}.email`, parseEmail),
    ...address,
    floor,
    country,
  };
}
