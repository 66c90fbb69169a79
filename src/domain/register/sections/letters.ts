import { groupItems } from '../../collections/groupItems';
import type { EntityRecord } from '../../entities/registry';
import type { HouseRecords } from '../houseRecords';
import { attachVoidDates, findLastUpdate, sortEntries, type RegisterEntry } from '../registerEntry';

type Step = EntityRecord<'enforcementStep'>;

/** The notices and reports that `isListed` selects. One about several fireplaces is one entry. */
export function listLetterEntries(
  house: HouseRecords,
  isListed: (step: Step) => boolean,
): RegisterEntry[] {
  const groups = groupItems(attachVoidDates(house.enforcementStep.filter(isListed)), (step) => {
    const { matterType, sourceId, periodEnd, stage, date, voidedOn } = step;
    const subject = concernsFireplace(step) ? periodEnd : sourceId;
    return [matterType, subject, stage, date, voidedOn].join();
  });
  const entries = [...groups.values()].flatMap((steps): RegisterEntry[] => {
    const [step] = steps;
    if (!step) return [];
    const { date, stage, matterType, periodEnd, deadline, voidedOn } = step;
    const values = {
      date,
      stage,
      matterType,
      periodEnd,
      deadline,
      voidedOn,
      energyLawItem: house.energyLawCheck.find(({ id }) => id === step.sourceId)?.item ?? null,
      installationIds: steps
        .filter(concernsFireplace)
        .map(({ sourceId }) => sourceId)
        .sort(),
    };
    return [{ key: step.id, kind: 'letter', updatedAt: findLastUpdate(steps), values }];
  });
  return sortEntries(entries);
}

function concernsFireplace({ matterType }: Step): boolean {
  return matterType === 'missingProof' || matterType === 'oldAppliance';
}
