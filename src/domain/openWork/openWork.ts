import type { Street } from '../addresses/street';
import type { TaskType } from '../entities/appointment';
import type { EntityRecord } from '../entities/registry';

/** Recurring work is listed from this many days before it is due. */
export const DUE_SOON_DAYS = 30;

/** A statutory deadline moves to the top of the list this many days before it ends. */
export const URGENT_DAYS = 7;

export const WORK_KINDS = [
  'appointment',
  'dueWork',
  'detector',
  'defect',
  'energyLawCheck',
  'installation',
] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

/** `open` is `planned` (appointments) together with `due` (all other kinds). */
export const WORK_STATUSES = ['open', 'planned', 'due', 'done', 'cancelled'] as const;
export type WorkStatus = (typeof WORK_STATUSES)[number];

export function isClosedStatus(status: WorkStatus): status is 'done' | 'cancelled' {
  return status === 'done' || status === 'cancelled';
}

export interface WorkFilter {
  status: WorkStatus;
  userId: string | null;
  /** Matches any of them; empty for all. */
  tasks: TaskType[];
  street: Street | null;
  /** Inclusive. */
  fromDate: string | null;
  /** Inclusive. */
  toDate: string | null;
  isOverdueOnly: boolean;
  /** Empty for all. */
  kinds: WorkKind[];
}

export const DEFAULT_WORK_FILTER: WorkFilter = {
  status: 'open',
  userId: null,
  tasks: [],
  street: null,
  fromDate: null,
  toDate: null,
  isOverdueOnly: false,
  kinds: [],
};

/** Due work and detectors are one item per property. */
export type WorkSubject =
  | { kind: 'appointment'; appointment: EntityRecord<'appointment'> }
  | { kind: 'dueWork'; tasks: TaskType[] }
  | { kind: 'detector'; detectors: EntityRecord<'detector'>[] }
  | { kind: 'defect'; defect: EntityRecord<'defect'> }
  | { kind: 'energyLawCheck'; check: EntityRecord<'energyLawCheck'> }
  | { kind: 'installation'; oldAppliance: EntityRecord<'installation'> };

export type WorkItem = WorkSubject & {
  key: string;
  propertyId: string;
  /** A timestamp for an appointment, otherwise a date. */
  dueAt: string;
  isOverdue: boolean;
  /** Null if the property is no longer assigned to the user. */
  street: string | null;
  houseNo: string | null;
  userName: string | null;
};

export function getAppointmentId(item: WorkItem): string | undefined {
  return item.kind === 'appointment' ? item.appointment.id : undefined;
}

export interface WorkCount {
  kind: WorkKind;
  totalCount: number;
  overdueCount: number;
}

/** Adds up the counts of `kinds`, or of all kinds if it is empty. */
export function sumCounts(
  counts: readonly WorkCount[],
  { kinds, isOverdueOnly }: Pick<WorkFilter, 'kinds' | 'isOverdueOnly'>,
): number {
  return counts
    .filter(({ kind }) => kinds.length === 0 || kinds.includes(kind))
    .reduce((sum, count) => sum + (isOverdueOnly ? count.overdueCount : count.totalCount), 0);
}

export function countActiveFilters(filter: WorkFilter): number {
  return [
    filter.status !== DEFAULT_WORK_FILTER.status,
    filter.userId,
    filter.tasks.length > 0,
    filter.street,
    filter.fromDate ?? filter.toDate,
    filter.isOverdueOnly,
    filter.kinds.length > 0,
  ].filter(Boolean).length;
}
