import assert from 'node:assert/strict';
import { getYear } from '../../../src/domain/dates/calendarDate';
import { listBookEntries } from '../../../src/domain/register/registerEntry';
import { closeYear } from '../../../src/services/register/closeYear';
import { createYearReader, findClosing } from '../../../src/services/register/registerSource';
import type { TestDevice } from '../../support/testDevice';
import type { ActionContext, FinalState, WorkdayFeature } from './feature';
import { listRows } from './letterFeature';

export function createRegisterFeature(): WorkdayFeature {
  const entriesBySnapshotUri = new Map<string, string[]>();

  async function closePastYear({ session, today, random }: ActionContext) {
    const year = getYear(today) - random.getInteger(1, 2);
    if (session.user.role !== 'master' || (await findClosing(session, year))) return null;
    const entries = await readOriginalEntries(session, year);
    await closeYear(session, year);
    entriesBySnapshotUri.set((await findClosing(session, year))!.snapshotUri, entries);
    return String(year);
  }

  /** Whatever happened afterwards, a closed year reads as it did on the device that closed it. */
  async function checkFinalState(state: FinalState) {
    for (const { year, snapshotUri } of listRows(state, 'registerClosing')) {
      assert.deepEqual(
        await readOriginalEntries(state.master, year),
        entriesBySnapshotUri.get(snapshotUri),
        `The closed register of ${year} has changed`,
      );
    }
  }

  return { actions: { closePastYear: { weight: 3, perform: closePastYear } }, checkFinalState };
}

/** The year's entries without their later changes. */
async function readOriginalEntries(session: TestDevice, year: number): Promise<string[]> {
  const entries: string[] = [];
  const readBooks = createYearReader(session, year);
  await readBooks((books) => {
    for (const { key, values, change } of books.flatMap(listBookEntries)) {
      if (change?.kind !== 'added') entries.push(`${key} ${JSON.stringify(values)}`);
    }
  });
  return entries;
}
