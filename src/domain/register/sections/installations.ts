import { INSTALLATION_KINDS } from '../../entities/installation';
import type { EntityRecord } from '../../entities/registry';
import { assessOldAppliance, GROUND_PARAGRAPHS } from '../../installations/oldAppliances';
import { formatProductName } from '../../installations/productName';
import { sortNaturally } from '../../text/naturalOrder';
import { findFlatLabel, type HouseRecords } from '../houseRecords';
import type { RegisterEntry } from '../registerEntry';
import type { RegisterValues } from '../registerFields';
import { omitLaterDate, type RegisterYear } from '../registerYear';

type Installation = EntityRecord<'installation'>;

/**
 * No. 2 a, b and d. An installation that was commissioned after the year is listed only if its id is
 * among `namedIds`, as when a new boiler has taken over the record of the old one.
 */
export function listInstallationEntries(
  house: HouseRecords,
  year: RegisterYear,
  namedIds: ReadonlySet<unknown>,
): RegisterEntry[] {
  const installations = INSTALLATION_KINDS.flatMap((kind) =>
    house.installation.filter((installation) => installation.kind === kind),
  ).filter(({ id, commissionedOn }) => (commissionedOn ?? '') <= year.lastDate || namedIds.has(id));

  return sortNaturally(installations, ({ unitId }) => findFlatLabel(house, unitId) ?? '').map(
    (installation) => ({
      key: installation.id,
      kind: 'installation',
      updatedAt: installation.updatedAt,
      values: {
        installationKind: installation.kind,
        flat: findFlatLabel(house, installation.unitId),
        location: installation.location,
        commissionedOn: installation.commissionedOn,
        decommissionedOn: omitLaterDate(installation.decommissionedOn, year),
        ...(installation.kind === 'fireplace'
          ? describeFireplace(installation)
          : describeFluePart(installation)),
      },
    }),
  );
}

function describeFireplace(fireplace: Installation): RegisterValues {
  const ground = assessOldAppliance(fireplace)?.ground ?? null;
  return {
    applianceType: fireplace.applianceType,
    product: formatProductName(fireplace),
    fuel: fireplace.fuel,
    nominalKw: fireplace.nominalKw,
    ratingPlateOn: fireplace.ratingPlateOn,
    lowTemperature: fireplace.lowTemperature,
    condensing: fireplace.condensing,
    roomSealed: fireplace.roomSealed,
    usageType: fireplace.usageType,
    usageIntensity: fireplace.usageIntensity,
    readyButUnused: fireplace.readyButUnused,
    flueIds: fireplace.chimneyId ? [fireplace.chimneyId] : [],
    operatingGround: ground,
    legalBasis: ground && `${GROUND_PARAGRAPHS[ground]} der 1. BImSchV`,
    retrofitDueOn: fireplace.retrofitDueOn,
  };
}

function describeFluePart(part: Installation): RegisterValues {
  return {
    product: [formatProductName(part), part.material, part.crossSection].filter(Boolean).join(', '),
    length_m: part.length_m,
    installationIds: part.fireplaceId ? [part.fireplaceId] : [],
  };
}
