import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import type { EntityInput } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import type { PlannedStop } from '../../domain/planning/streetPlan';
import type { Session } from '../session/session';

/** The screen can respond between two chunks. */
const APPOINTMENTS_PER_CHUNK = 100;

/** Creates an appointment for each stop, all or none, and returns their ids in the same order. */
export function savePlannedStops(
  { store, platform }: Pick<Session, 'store' | 'platform'>,
  stops: readonly PlannedStop[],
): Promise<string[]> {
  return store.write(async (writer) => {
    const now = platform.clock.getNow().toISOString();
    const pastStop = stops.find(({ span }) => span.start <= now);
    if (pastStop) {
      throw new AppError('planInPast', `start ${pastStop.span.start} is not after ${now}`);
    }
    const ids: string[] = [];
    for (const chunk of splitIntoChunks(stops, APPOINTMENTS_PER_CHUNK)) {
      const appointments = await writer.createRecords('appointment', chunk.map(toAppointment));
      ids.push(...appointments.map(({ id }) => id));
    }
    return ids;
  });
}

function toAppointment({ house, user, tasks, span }: PlannedStop): EntityInput<'appointment'> {
  const { id: propertyId, preferredWindow } = house;
  return { propertyId, userId: user.id, preferredWindow, tasks, ...span };
}
