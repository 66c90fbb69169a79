import { summarizeLogs } from '../detectors/logSummary';
import { summarizeChecks } from '../energyLaw/summary';
import type { EntityValues } from '../entities/registry';
import { applyEntityRules, type UntypedValues } from '../entities/validation';

/**
 * Fields of a parent that summarise its children. The server and each device compute them from
 * the children, so they need no sync operation and never conflict.
 */
export const ROLLUPS = [
  {
    parent: 'detector',
    child: 'detectorLog',
    parentIdField: 'detectorId',
    summarizeChildren: summarizeLogs,
  },
  {
    parent: 'property',
    child: 'energyLawCheck',
    parentIdField: 'propertyId',
    summarizeChildren: (checks: readonly EntityValues<'energyLawCheck'>[]) => ({
      energyLawStatus: summarizeChecks(checks),
    }),
  },
] as const;

export type Rollup = (typeof ROLLUPS)[number];

/** Returns a function that updates a parent's values from those of `children` that refer to it. */
export function createRollupUpdater(
  { parent, parentIdField, summarizeChildren }: Rollup,
  children: readonly UntypedValues[],
): (parentId: string, values: UntypedValues) => UntypedValues {
  const childrenByParentId: Record<string, UntypedValues[]> = {};
  for (const child of children) {
    (childrenByParentId[child[parentIdField] as string] ??= []).push(child);
  }
  return (parentId, values) => {
    const summary = summarizeChildren((childrenByParentId[parentId] ?? []) as never[]);
    return applyEntityRules(parent, { ...values, ...summary });
  };
}
