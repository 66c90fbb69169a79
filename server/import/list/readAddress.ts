import { formatStreetLine } from '../../../src/domain/addresses/addressFormat';
import type { ContactRole } from '../../../src/domain/entities/contact';
import type { ListedContact } from '../../../src/domain/import/customerList';
import {
  isForeignAddress,
  parseGermanPostcode,
  parseHouseNo,
  splitCityLine,
  splitFullAddress,
} from '../values/parseAddress';
import { splitStreetLine } from '../values/parseStreetLine';
import { areConflicting, areEquivalent } from './identityKeys';
import type { RowReader } from './rowReader';

type AddressGroup = 'property' | ContactRole;
type ListedStreetLine = Pick<ListedContact, 'street' | 'houseNo' | 'unit'>;
type ListedAddress = ListedStreetLine & Pick<ListedContact, 'postcode' | 'city'>;

/** A column of its own takes precedence over the same part of a whole address in one cell. */
export function readAddress(
  reader: RowReader,
  group: AddressGroup,
  country?: string,
): ListedAddress {
  const { streetLine, cityLine } = splitFullAddress(reader.readText(`${group}.street`) ?? '');
  const fromAddress = splitCityLine(cityLine ?? '');
  const fromCity = splitCityLine(reader.readText(`${group}.city`) ?? '');
  let postcode = reader.readText(`${group}.postcode`) ?? fromCity.postcode ?? fromAddress.postcode;
  if (postcode && !isForeignAddress(postcode, country)) {
    postcode = reader.unwrapValue(`${group}.postcode`, postcode, parseGermanPostcode(postcode));
  }
  return {
    ...readStreetLine(reader, group, streetLine),
    postcode,
    city: fromCity.city || fromAddress.city || undefined,
  };
}

function readStreetLine(reader: RowReader, group: AddressGroup, line: string): ListedStreetLine {
  const fromLine = splitStreetLine(line);
  const fromColumn = reader.readValue(`${group}.houseNo`, parseHouseNo);
  const suffix = reader.readText(`${group}.houseNoSuffix`) ?? '';
  const isLineSplit = !fromColumn || areEquivalent(fromColumn.houseNo, fromLine.houseNo);
  const street = isLineSplit ? fromLine.street : line;
  const number = fromColumn?.houseNo ?? fromLine.houseNo;
  const houseNo = number && appendHouseNoSuffix(number, suffix);

  const result = formatStreetLine({ street, houseNo: houseNo ?? null });
  if ((isLineSplit && fromLine.isUnclear) || areConflicting(number, fromLine.houseNo)) {
    reader.keepCell(`${group}.street`, 'unclearAddress', result);
  }
  if (fromColumn?.isUnclear) reader.keepCell(`${group}.houseNo`, 'unclearAddress', result);
  return { street: street || undefined, houseNo, unit: fromColumn?.unit ?? fromLine.unit };
}

function appendHouseNoSuffix(houseNo: string, suffix: string): string {
  return /^[a-z]?$|^[-/]/i.test(suffix) ? houseNo + suffix : `${houseNo} ${suffix}`;
}
