import { buildAddressSortKey } from '../addresses/addressOrder';
import { foreignDecreeSchema } from '../certificates/foreignDecree';
import { buildSearchText } from '../text/searchText';
import { describeEntity } from './description';
import { field, optional, withDefault } from './fields';

const HEAT_SOURCES = ['gas', 'oil', 'wood', 'heatPump', 'district', 'electric', 'other'] as const;
export type HeatSource = (typeof HEAT_SOURCES)[number];

export const property = describeEntity(
  {
    districtId: optional(field.uuid()),
    assignedUserId: field.userId(),
    customerNo: withDefault(field.text(), ''),
    street: field.requiredText(),
    houseNo: field.text(),
    postcode: field.text(),
    city: field.text(),
    cityDistrict: optional(field.text()),
    country: optional(field.text()),
    lat: optional(field.real(-90, 90)),
    lon: optional(field.real(-180, 180)),
    mainHeatSource: optional(field.choice(HEAT_SOURCES)),
    accessNotes: optional(field.longText()),
    notes: optional(field.longText()),
    /** Same format as `appointment.preferredWindow`. */
    preferredWindow: optional(field.text()),
    energyLawStatus: optional(field.text()),
    dwellingCount: optional(field.integer(0, 10_000)),
    ownerOccupiedIn2002: field.flag(),
    ownershipTransferredOn: optional(field.date()),
    /** Set for a house in another master's district, whose visits end with a Formblatt. */
    foreignDecree: optional(field.json(foreignDecreeSchema)),
    /** The other firm that does this house's decreed work, and proves it by a Formblatt. */
    outsideFirm: optional(field.text()),
    searchText: withDefault(field.longText(), ''),
    sortKey: withDefault(field.longText(), ''),
  },
  {
    scope: 'property',
    serverFields: ['districtId'],
    masterFields: ['assignedUserId', 'outsideFirm'],
    deriveFields: (values) => ({
      // The search expects the house number first.
      searchText: buildSearchText([
        values.houseNo,
        values.street,
        values.postcode,
        values.city,
        values.cityDistrict,
        values.customerNo,
      ]),
      sortKey: buildAddressSortKey(values),
    }),
  },
);
