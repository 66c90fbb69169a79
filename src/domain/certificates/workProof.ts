import { isDecreedTask } from '../decrees/decreeSchedule';
import { isDefectOpenOn, listInstallationDefects } from '../defects/installationDefects';
import type { EntityRecord } from '../entities/registry';
import type { WorkEntry } from '../work/workEntries';
import { getJobKey, type ForeignDecree } from './foreignDecree';

/** One row of the Formblatt (SchfHwG § 4). */
export interface ProvenJob {
  jobKey: string;
  installation: EntityRecord<'installation'> | null;
  unitId: string | null;
  task: string;
  date: string;
  /** The row's number in the decree; empty until it has been entered. */
  number: string;
  defectTexts: string[];
}

interface HouseRecords {
  decree: ForeignDecree | null;
  installations: readonly EntityRecord<'installation'>[];
  defects: readonly EntityRecord<'defect'>[];
}

/** A task that was repeated during the visit is one job. */
export function listProvenJobs(
  entries: readonly WorkEntry[],
  { decree, installations, defects }: HouseRecords,
): ProvenJob[] {
  const decreedEntries = entries.filter(({ task }) => isDecreedTask(task));
  const entriesByKey = new Map(decreedEntries.map((entry) => [getJobKey(entry), entry]));
  return [...entriesByKey].map(([jobKey, { installationId, unitId, task, date }]) => {
    const installation = installations.find(({ id }) => id === installationId) ?? null;
    // A defect that names no installation may concern any of them.
    const jobDefects = [
      ...(installation ? listInstallationDefects(installation, installations, defects) : []),
      ...defects.filter((defect) => defect.installationId === null),
    ];
    return {
      jobKey,
      installation,
      unitId,
      task,
      date,
      number: decree?.decreeRows.find((row) => row.jobKey === jobKey)?.number ?? '',
      defectTexts: jobDefects
        .filter((defect) => isDefectOpenOn(defect, date))
        .map(({ text }) => text),
    };
  });
}
