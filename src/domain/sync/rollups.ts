import { groupItems } from '../collections/groupItems';
import { summarizeDecrees, type Decree } from '../decrees/decreeHistory';
import { summarizeLogs } from '../detectors/logSummary';
import { summarizeChecks } from '../energyLaw/summary';
import type { EntityName, EntityValues } from '../entities/registry';
import { applyEntityRules, type UntypedValues } from '../entities/validation';
import {
  groupPaymentsByInvoice,
  groupRelatedInvoices,
  summarizePayments,
} from '../payments/invoiceAccount';
import { summarizeWorkEntries } from '../work/doneDates';
import { listChangedFields } from './recordValues';

export interface Rollup {
  parent: EntityName;
  child: EntityName;
  /** Null if each child counts for all parents of its property. */
  parentIdField: string | null;
  summarizeChildren(children: never[], parent: never, parentId: string): UntypedValues;
  /** For parents of one property that pass their children on to each other. */
  sharing?: {
    groupParents(parents: never[]): { id: string }[][];
    /** The children that count for each parent, by its id. */
    groupChildren(children: never[], parents: never[]): Map<string, UntypedValues[]>;
  };
}

/**
 * Fields of a parent that summarise its children. The server and each device compute them from
 * the children, so they need no sync operation and never conflict.
 */
export const ROLLUPS: readonly Rollup[] = [
  {
    parent: 'installation',
    child: 'workEntry',
    parentIdField: 'installationId',
    summarizeChildren: summarizeWorkEntries,
  },
  {
    parent: 'installation',
    child: 'decree',
    parentIdField: null,
    summarizeChildren: (decrees: readonly Decree[], _installation, installationId) =>
      summarizeDecrees(decrees, installationId),
  },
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
  {
    parent: 'invoice',
    child: 'payment',
    parentIdField: 'invoiceId',
    summarizeChildren: summarizePayments,
    sharing: { groupParents: groupRelatedInvoices, groupChildren: groupPaymentsByInvoice },
  },
];

/** The entities whose changes can change the rollup. */
export function listRollupSources(rollup: Rollup): EntityName[] {
  return isPropertyWide(rollup) ? [rollup.child, rollup.parent] : [rollup.child];
}

/** Whether a child can count for a parent that it does not name. */
export function isPropertyWide({ parentIdField, sharing }: Rollup): boolean {
  return parentIdField === null || sharing !== undefined;
}

/**
 * Returns a function that updates a parent's values from those of `children` that count for it, and
 * returns `values` itself if they are up to date. Only a rollup with `sharing` reads `parents`.
 */
export function createRollupUpdater(
  { parent, parentIdField, summarizeChildren, sharing }: Rollup,
  children: readonly UntypedValues[],
  parents: readonly UntypedValues[],
): (parentId: string, values: UntypedValues) => UntypedValues {
  const childrenByKey =
    sharing?.groupChildren(children as never[], parents as never[]) ??
    groupItems(children, (child) => child[parentIdField ?? 'propertyId'] as string);
  return (parentId, values) => {
    const key = parentIdField ? parentId : (values.propertyId as string);
    const countedChildren = childrenByKey.get(key) ?? [];
    const summary = summarizeChildren(countedChildren as never[], values as never, parentId);
    if (listChangedFields(values, summary).length === 0) return values;
    return applyEntityRules(parent, { ...values, ...summary });
  };
}
