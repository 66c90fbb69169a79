import { CONTACT_ROLES, type ContactRole } from '../../../src/domain/entities/contact';
import type {
  ListedContact,
  ListedInstallation,
  ListedProperty,
} from '../../../src/domain/import/customerList';
import type { ImportField } from '../../../src/domain/import/importFields';
import {
  isForeignAddress,
  parseGermanPostcode,
  parseHouseNo,
  splitCityLine,
  splitFullAddress,
  splitStreetLine,
} from '../values/parseAddress';
import { classifyAppliance, parseFuel, parseRole } from '../values/parseChoices';
import { parseDate } from '../values/parseDate';
import { parseCustomerNo, parseEmail, parseIdentifier } from '../values/parseIdentifiers';
import { buildName } from '../values/parseName';
import { parseOutput } from '../values/parseOutput';
import type { RowReader } from './rowReader';

type ListedAddress = Pick<ListedContact, 'street' | 'houseNo' | 'postcode' | 'city'>;

/** Reads one row as a property with at most one appliance. Its address may be empty. */
export function readRow(reader: RowReader, today: string): ListedProperty {
  const { street = '', houseNo = '', postcode = '', city = '' } = readAddress(reader, 'property');
  const unit = reader.readText('property.unit');
  const installation = readInstallation(reader, today);
  return {
    customerNo: reader.readValue('property.customerNo', parseCustomerNo) ?? '',
    street,
    houseNo,
    postcode,
    city,
    cityDistrict: reader.readText('property.cityDistrict'),
    accessNotes: reader.readText('property.accessNotes'),
    notes: reader.readText('property.notes'),
    contacts: readContacts(reader, unit),
    installations: installation ? [{ ...installation, unit }] : [],
  };
}

function readAddress(
  reader: RowReader,
  group: 'property' | ContactRole,
  country?: string,
): ListedAddress {
  const { streetLine, cityLine } = splitFullAddress(reader.readText(`${group}.street`) ?? '');
  const splitLine = splitStreetLine(streetLine);
  const houseNo = reader.readValue(`${group}.houseNo`, parseHouseNo) ?? splitLine.houseNo;
  const street = houseNo === splitLine.houseNo ? splitLine.street : streetLine;
  const suffix = reader.readText(`${group}.houseNoSuffix`) ?? '';

  const fromAddress = splitCityLine(cityLine ?? '');
  const fromCity = splitCityLine(reader.readText(`${group}.city`) ?? '');
  let postcode = reader.readText(`${group}.postcode`) ?? fromCity.postcode ?? fromAddress.postcode;
  if (postcode && !isForeignAddress(postcode, country)) {
    postcode = reader.unwrapValue(`${group}.postcode`, postcode, parseGermanPostcode(postcode));
  }
  return {
    street: street || undefined,
    houseNo: houseNo && appendHouseNoSuffix(houseNo, suffix),
    postcode,
    city: fromCity.city || fromAddress.city || undefined,
  };
}

function appendHouseNoSuffix(houseNo: string, suffix: string): string {
  return /^[a-z]?$|^[-/]/i.test(suffix) ? houseNo + suffix : `${houseNo} ${suffix}`;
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
  const country = reader.readText(`${group}.country`);
  const details = {
    phone: reader.readValue(`${group}.phone`, parseIdentifier),
    mobile: reader.readValue(`${group}.mobile`, parseIdentifier),
    email: reader.readValue(`${group}.email`, parseEmail),
    ...readAddress(reader, group, country),
  };
  if (name) {
    const role = reader.readValue(`${group}.role`, parseRole) ?? group;
    return { role, ...name, ...details, country };
  }
  const value = Object.values(details).find(Boolean);
  if (value) reader.reportProblem(null, 'missingName', { value });
  return undefined;
}

function readInstallation(reader: RowReader, today: string): ListedInstallation | undefined {
  function readPastDate(field: ImportField): string | undefined {
    return reader.readValue(field, (text, column) => {
      const parsed = parseDate(text, { order: column.dateOrder, today });
      return 'value' in parsed && parsed.value > today ? { problem: 'futureDate' } : parsed;
    });
  }

  const description = reader.readText('appliance.applianceType');
  const values = {
    fuel: reader.readValue('appliance.fuel', parseFuel),
    nominalKw: reader.readValue('appliance.nominalKw', (_text, column, cell) =>
      parseOutput(cell, column.decimalSeparator),
    ),
    commissionedOn: reader.readValue('appliance.commissionedOn', (text, column) =>
      parseDate(text, { order: column.dateOrder, today }),
    ),
    ...(description ? classifyAppliance(description) : {}),
    maker: reader.readText('appliance.maker'),
    model: reader.readText('appliance.model'),
    serialNo: reader.readValue('appliance.serialNo', parseIdentifier),
    location: reader.readText('appliance.location'),
    sweepDoneOn: readPastDate('appliance.sweepDoneOn'),
    inspectionDoneOn: readPastDate('appliance.inspectionDoneOn'),
    measurementDoneOn: readPastDate('appliance.measurementDoneOn'),
    surveyDoneOn: readPastDate('appliance.surveyDoneOn'),
  };
  const hasValue = Object.values(values).some((value) => value !== undefined);
  return hasValue ? { kind: 'fireplace', ...values } : undefined;
}
