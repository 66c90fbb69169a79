import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { DOCUMENT_LANGUAGES } from '../../src/domain/entities/district';
import { AppError } from '../../src/domain/errors/appError';
import type { CalendarFeedStatus } from '../../src/domain/office/calendarFeed';
import { hashSecret } from '../auth/secrets';
import type { DatabaseContext } from '../database/database';
import { parseInput } from '../http/validation';
import {
  buildFeedPath,
  createCalendarFeed,
  deleteCalendarFeed,
  findActiveFeed,
} from './calendarFeeds';
import { renderCalendar } from './renderCalendar';

const newFeedSchema = yup.object({
  language: yup.string().oneOf(DOCUMENT_LANGUAGES).default('de'),
});

export function registerFeedSettingsRoutes(app: FastifyInstance, context: DatabaseContext): void {
  app.get('/calendar-feed', async (request): Promise<CalendarFeedStatus> => {
    const feed = await findActiveFeed(context.db, 'userId', request.principal.userId);
    return { feedId: feed?.feedId ?? null };
  });

  app.post('/calendar-feed', async (request, reply) => {
    const { language } = parseInput(newFeedSchema, request.body);
    return reply.status(201).send(await createCalendarFeed(context, request.principal, language));
  });

  app.delete('/calendar-feed', async (request, reply) => {
    await deleteCalendarFeed(context.db, request.principal.userId);
    return reply.status(204).send();
  });
}

export function registerFeedRoute(app: FastifyInstance, context: DatabaseContext): void {
  app.get<{ Params: { secret: string } }>(buildFeedPath(':secret'), async (request, reply) => {
    const feed = await findActiveFeed(context.db, 'secretHash', hashSecret(request.params.secret));
    if (!feed) throw new AppError('notFound', 'The calendar feed is unknown or has ended');
    const calendar = await renderCalendar(context, feed);
    return reply.type('text/calendar; charset=utf-8').send(calendar);
  });
}
