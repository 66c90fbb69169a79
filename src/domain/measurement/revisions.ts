import isEqual from 'fast-deep-equal';
import type { Revision } from '../entities/measurement';
import type { EntityValues } from '../entities/registry';

type Measurement = EntityValues<'measurement'>;

/** What a correction at `replacedAt` keeps of `measurement`. */
export function toRevision(measurement: Measurement, replacedAt: string): Revision {
  const { values, coOverrange, checkResults, limits, appliance, meterNo, notes } = measurement;
  return { replacedAt, values, coOverrange, checkResults, limits, appliance, meterNo, notes };
}

/**
 * The revisions of `corrected`, which replaces `stored`. If its author had not seen all of
 * `stored`, the states of both sides are kept.
 */
export function mergeRevisions(
  stored: Measurement,
  corrected: Measurement,
  replacedAt: string,
): Revision[] {
  const storedStates = [...stored.revisions, toRevision(stored, replacedAt)];
  const correctedStates = [...corrected.revisions, toRevision(corrected, replacedAt)];
  const storedContents = storedStates.map(getEnteredContent);
  const seenContents = correctedStates.slice(0, storedStates.length).map(getEnteredContent);
  if (isEqual(seenContents, storedContents)) return corrected.revisions;

  const unknownStates = corrected.revisions.filter(
    (revision) => !storedContents.some((content) => isEqual(content, getEnteredContent(revision))),
  );
  return [...storedStates, ...unknownStates];
}

/** Without the limits and the appliance data, which the server can replace. */
function getEnteredContent(revision: Revision): Revision {
  return { ...revision, replacedAt: '', limits: null, appliance: null };
}
