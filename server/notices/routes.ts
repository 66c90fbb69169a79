import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { AppError } from '../../src/domain/errors/appError';
import { REPLY_PAGE_PATH } from '../../src/domain/notices/noticeLink';
import { REPLY_PAGE_STYLES } from '../../src/domain/notices/replyPageStyles';
import { countAttempt } from '../auth/rateLimit';
import type { DatabaseContext } from '../database/database';
import { parseInput } from '../http/validation';
import { getLinkedAppointment, isPlannedLink } from './linkedAppointment';
import { loadMoveOptions } from './moveOptions';
import { renderErrorPage, STYLE_SHEET_NAME } from './pageFrame';
import { replyFormSchema } from './replyForm';
import { renderReplyPage, type ReplyOutcome } from './replyPage';
import { saveReply } from './saveReply';
import type { NoticeContext } from './serverEmails';

interface PageRoute {
  Params: { token: string };
  Querystring: { saved?: unknown };
}

const PAGE_ROUTE = `${REPLY_PAGE_PATH}/:token`;
const MAX_FORM_BYTES = 16 * 1024;
const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'self'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

export async function registerReplyRoutes(
  app: FastifyInstance,
  context: NoticeContext,
): Promise<void> {
  app.removeAllContentTypeParsers();
  await app.register(formBody, { bodyLimit: MAX_FORM_BYTES });
  app.setErrorHandler(sendErrorPage);

  function limitRate(request: FastifyRequest<PageRoute>): Promise<void> {
    const attempt = { account: readToken(request), ipAddress: request.ip };
    return countAttempt(context, { action: 'noticeLink', ...attempt });
  }

  app.get(`${REPLY_PAGE_PATH}/${STYLE_SHEET_NAME}`, (_request, reply) =>
    reply.type('text/css').header('cache-control', 'public, max-age=3600').send(REPLY_PAGE_STYLES),
  );

  // Mail scanners open links, so this must write no record.
  app.get<PageRoute>(PAGE_ROUTE, { onRequest: limitRate }, async (request, reply) => {
    const outcome = { savedKind: request.query.saved };
    return sendPage(reply, 200, await loadPage(context, readToken(request), outcome));
  });

  app.post<PageRoute>(PAGE_ROUTE, { onRequest: limitRate }, async (request, reply) => {
    const form = parseInput(replyFormSchema, request.body);
    const refusal = await saveReply(context, readToken(request), form);
    if (!refusal) return reply.redirect(`?saved=${form.kind}`, 303);
    const outcome = { refusal, typedNote: form.note };
    return sendPage(reply, 422, await loadPage(context, readToken(request), outcome));
  });
}

/** Someone who types the link from a card may use capitals. */
function readToken({ params }: FastifyRequest<PageRoute>): string {
  return params.token.toLowerCase();
}

async function loadPage(
  { db, getNow }: DatabaseContext,
  token: string,
  outcome: ReplyOutcome,
): Promise<string> {
  const now = getNow();
  const link = await getLinkedAppointment(db, token, now);
  const moveOptions = isPlannedLink(link) ? await loadMoveOptions(db, link, now) : null;
  return renderReplyPage(link, moveOptions, outcome);
}

function sendPage(reply: FastifyReply, status: number, page: string): FastifyReply {
  return reply.status(status).headers(PAGE_HEADERS).send(page);
}

/** A customer gets a page in place of the API's JSON. */
function sendErrorPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error.code === 'notFound') return sendPage(reply, 404, renderErrorPage('unknownLink'));
  if (error instanceof AppError && error.code === 'tooManyAttempts') {
    void reply.header('retry-after', error.params.retryAfterSeconds);
    return sendPage(reply, 429, renderErrorPage('tooManyRequests'));
  }
  const status = error.code === 'invalidRequest' ? 400 : (error.statusCode ?? 500);
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  return sendPage(reply, status, renderErrorPage('failed'));
}
