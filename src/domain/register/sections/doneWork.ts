import { groupItems } from '../../collections/groupItems';
import { listFieldValues } from '../../sync/recordReader';
import { DATE_ONLY_SOURCES, type WorkEntry } from '../../work/workEntries';
import type { HouseRecords } from '../houseRecords';
import {
  attachVoidDates,
  findLastUpdate,
  type EntryKind,
  type RegisterEntry,
} from '../registerEntry';

/** One entry for all that one person or firm did of one task on one day. `workEntries` has voids. */
export function summarizeDoneWork(
  house: HouseRecords,
  workEntries: readonly WorkEntry[],
  kind: EntryKind,
): RegisterEntry[] {
  const groups = groupItems(attachVoidDates(workEntries), (entry) =>
    [entry.task, entry.date, entry.source, entry.userId, entry.voidedOn, entry.firmName].join(),
  );
  return [...groups.values()].flatMap((group): RegisterEntry[] => {
    const [first] = group;
    if (!first) return [];
    const { id, task, date, source, userId, firmName, voidedOn } = first;
    const proof = house.outsideProof.find(({ workEntryIds }) => workEntryIds.includes(id));
    const values = {
      date,
      voidedOn,
      ...(kind === 'work' && { task }),
      installationIds: listFieldValues(group, 'installationId').sort(),
      performer: firmName ?? house.userNames.get(userId) ?? null,
      source: DATE_ONLY_SOURCES.includes(source) ? source : null,
      receivedOn: proof?.receivedOn ?? null,
    };
    return [{ key: id, kind, updatedAt: findLastUpdate(group), values }];
  });
}
