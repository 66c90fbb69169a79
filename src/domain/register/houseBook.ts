import { formatAddress } from '../addresses/addressFormat';
import type { HouseRecords } from './houseRecords';
import type { HouseBook } from './registerEntry';
import type { RegisterYear } from './registerYear';
import { listCauseCheckEntries, listCheckEntries, listSurveyEntries } from './sections/checks';
import { listDefectEntries } from './sections/defects';
import { listEmissionEntries } from './sections/emissions';
import { listExemptionEntries } from './sections/energyLaw';
import { listInstallationEntries } from './sections/installations';
import { listPartyEntries } from './sections/parties';
import { listWorkSectionEntries } from './sections/work';

/** One house's register (SchfHwG § 19(1)) as its records state it for the end of `year`. */
export function buildHouseBook(house: HouseRecords, year: RegisterYear): HouseBook {
  const eventSections = {
    work: listWorkSectionEntries(house, year),
    surveys: listSurveyEntries(house, year),
    defects: listDefectEntries(house, year),
    acceptances: listCheckEntries(house, 'acceptance', year),
    causeChecks: listCauseCheckEntries(house, year),
    emissions: listEmissionEntries(house),
  };
  const namedIds = new Set(
    Object.values(eventSections)
      .flat()
      .flatMap<unknown>(({ values }) => values.installationIds ?? []),
  );
  return {
    propertyId: house.property.id,
    address: formatAddress(house.property),
    sections: {
      parties: listPartyEntries(house),
      installations: [
        ...listInstallationEntries(house, year, namedIds),
        ...listExemptionEntries(house, year),
      ],
      ...eventSections,
    },
  };
}
