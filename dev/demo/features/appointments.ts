import { toTimestamp } from '../../../src/domain/dates/calendarDate';
import { MINUTE_MS } from '../../../src/domain/dates/durations';
import type { TaskType } from '../../../src/domain/entities/appointment';
import type { DemoContext, DemoHouse, DemoUser } from '../demoContext';

const STOPS_PER_DAY = 12;
const MINUTES_PER_STOP = 30;
const BLOCK_MINUTES = 150;
const FIRST_STOP_AFTER_BREAK = 8;
const BREAK_MINUTES = 45;
const MAX_FUTURE_WORKDAYS = 20;

/** Gives every property one appointment. Each user's first houses are today's. */
export function addAppointments(context: DemoContext): void {
  for (const user of context.users) {
    const assignedHouses = context.houses.filter(
      (house) => house.property.assignedUserId === user.id,
    );
    const blocks = assignedHouses.filter((house) => house.isBlockOfFlats);
    const unplannedHouses = assignedHouses.filter((house) => !house.isBlockOfFlats);
    for (const date of generateWorkdays(context)) {
      const stops = [...unplannedHouses.splice(0, STOPS_PER_DAY), ...blocks.splice(0, 1)];
      if (stops.length === 0) break;
      addDay(context, user, date, stops);
    }
  }
}

/** Today, whichever weekday it is, and then the workdays after and before it in turns. */
function* generateWorkdays(context: DemoContext): Generator<string> {
  const futureDates = generateWeekdays(context, 1);
  const pastDates = generateWeekdays(context, -1);
  yield context.today;
  for (let index = 0; index < MAX_FUTURE_WORKDAYS; index += 1) {
    yield futureDates.next().value;
    yield pastDates.next().value;
  }
  yield* pastDates;
}

function* generateWeekdays({ getDate }: DemoContext, step: 1 | -1): Generator<string, never> {
  for (let dayOffset = step; ; dayOffset += step) {
    const date = getDate(dayOffset);
    const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
    if (!isWeekend) yield date;
  }
}

function addDay(context: DemoContext, user: DemoUser, date: string, stops: DemoHouse[]): void {
  let startMs = Date.parse(toTimestamp(date, '08:00'));
  stops.forEach((house, index) => {
    if (index === FIRST_STOP_AFTER_BREAK) startMs += BREAK_MINUTES * MINUTE_MS;
    const endMs = startMs + (house.isBlockOfFlats ? BLOCK_MINUTES : MINUTES_PER_STOP) * MINUTE_MS;
    house.appointments.push(
      context.addRecord('appointment', {
        propertyId: house.property.id,
        userId: user.id,
        start: new Date(startMs).toISOString(),
        end: new Date(endMs).toISOString(),
        tasks: chooseTasks(context, user, house),
        status:
          date < context.today
            ? context.random.pickWeighted({ done: 96, cancelled: 4 })
            : 'planned',
      }),
    );
    startMs = endMs;
  });
}

function chooseTasks({ random }: DemoContext, user: DemoUser, house: DemoHouse): TaskType[] {
  if (house.isBlockOfFlats) return ['detectors'];
  const tasks = new Set<TaskType>();
  for (const { fuel, applianceType, condensing } of house.installations) {
    if (!fuel) continue;
    tasks.add(fuel === 'wood' || fuel === 'pellets' ? 'sweep' : 'inspection');
    if (applianceType === 'boiler' && !condensing) tasks.add('measurement');
  }
  if (user.role === 'master' && random.getBoolean(0.5)) tasks.add('survey');
  return [...tasks];
}
