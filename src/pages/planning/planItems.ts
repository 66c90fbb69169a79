import { groupItems } from '../../domain/collections/groupItems';
import type { PlannedStop, SkippedHouse, StreetPlan } from '../../domain/planning/streetPlan';

export interface PlanHeadingItem {
  type: 'heading';
  key: string;
  /** One user's day, or why its houses have no stop. */
  section: Pick<PlannedStop, 'date' | 'user'> | 'unscheduled' | 'skipped';
  houseCount: number;
}

export interface PlanHouseItem {
  type: 'house';
  key: string;
  entry: PlannedStop | SkippedHouse;
  isUnscheduled: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export type PlanItem = PlanHeadingItem | PlanHouseItem;

/** The rows of a plan: each day's stops, then what did not fit, then what was left out. */
export function buildPlanItems({
  stops,
  unscheduledHouses,
  skippedHouses,
}: StreetPlan): PlanItem[] {
  const days = [...groupItems(stops, ({ date, user }) => `${user.id}:${date}`)];
  return [
    ...days.flatMap(([key, dayStops]) =>
      dayStops[0] ? buildSection(key, dayStops[0], dayStops) : [],
    ),
    ...buildSection('unscheduled', 'unscheduled', unscheduledHouses),
    ...buildSection('skipped', 'skipped', skippedHouses),
  ];
}

function buildSection(
  key: string,
  section: PlanHeadingItem['section'],
  entries: readonly PlanHouseItem['entry'][],
): PlanItem[] {
  if (entries.length === 0) return [];
  const houseItems = entries.map((entry, index): PlanHouseItem => ({
    type: 'house',
    key: entry.house.id,
    entry,
    isUnscheduled: section === 'unscheduled',
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'heading', key, section, houseCount: entries.length }, ...houseItems];
}
