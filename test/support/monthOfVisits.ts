import { randomUUID } from 'node:crypto';
import { addDays, toTimestamp } from '../../src/domain/dates/calendarDate';
import type { EntityInput, RecordBatch } from '../../src/domain/entities/registry';

interface MonthOptions {
  visitCount: number;
  userId: string;
  today: string;
  /** Overrides the owner of the house with this number, which counts from 1. */
  describeCustomer?(houseNumber: number): Partial<EntityInput<'contact'>>;
}

export type MonthOfVisits = Required<
  Pick<RecordBatch, 'property' | 'contact' | 'visit' | 'workEntry'>
>;

const WORKDAY_COUNT = 20;

/** Houses in one street, each with an owner and one unbilled sweep in the days before `today`. */
export function buildMonthOfVisits({
  visitCount,
  userId,
  today,
  describeCustomer,
}: MonthOptions): MonthOfVisits {
  const property = Array.from({ length: visitCount }, (_, index) => ({
    id: randomUUID(),
    assignedUserId: userId,
    customerNo: String(50_001 + index),
    street: 'Monatsweg',
    houseNo: String(index + 1),
    postcode: '22359',
    city: 'Hamburg',
  }));
  const contact = property.map(({ id: propertyId }, index) => ({
    id: randomUUID(),
    propertyId,
    role: 'owner' as const,
    name: `Kunde ${index + 1}`,
    ...describeCustomer?.(index + 1),
  }));
  const sweeps = property.map(({ id }, index) => ({
    propertyId: id,
    date: addDays(today, -1 - (index % WORKDAY_COUNT)),
  }));
  return { property, contact, ...buildSweepVisits(userId, sweeps) };
}

/** A finished visit with its work entry for each of `sweeps`. */
export function buildSweepVisits(
  userId: string,
  sweeps: readonly { propertyId: string; date: string }[],
): Pick<MonthOfVisits, 'visit' | 'workEntry'> {
  const records: Pick<MonthOfVisits, 'visit' | 'workEntry'> = { visit: [], workEntry: [] };
  for (const { propertyId, date } of sweeps) {
    const visitId = randomUUID();
    const finishedAt = toTimestamp(date, '10:00');
    records.visit.push({
      id: visitId,
      propertyId,
      userId,
      finishedAt,
      outcome: 'done',
      tasks: ['sweep'],
    });
    records.workEntry.push({
      id: randomUUID(),
      propertyId,
      userId,
      visitId,
      date,
      task: 'sweep',
      source: 'visit',
    });
  }
  return records;
}
