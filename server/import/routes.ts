import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { AppError } from '../../src/domain/errors/appError';
import type { ListedProperty } from '../../src/domain/import/customerList';
import { isImportField, type ColumnMapping } from '../../src/domain/import/importFields';
import { MAX_IMPORT_FILE_BYTES } from '../../src/domain/import/importLimits';
import {
  PREVIEW_LIMITS,
  type ImportPreview,
  type ImportRun,
} from '../../src/domain/import/importProtocol';
import { requireMaster } from '../auth/principal';
import { acceptFileUploads, getUploadedBytes } from '../http/fileUpload';
import { parseInput } from '../http/validation';
import { createKeyedLimiter } from '../scheduling/keyedLimiter';
import { WORKER_CONCURRENCY } from '../scheduling/workerThread';
import type { WriteContext } from '../sync/listeners';
import { checkForProblems } from './describeProblem';
import { createRun, executeRun, getLatestRun } from './importRuns';
import { summarizePlan, type ImportTarget } from './planImport';
import type { ListRequest } from './worker/listMessages';
import { readListInWorker, type UploadedList } from './worker/readListInWorker';

/** Each run holds one of the pool's ten connections. */
export const MAX_CONCURRENT_RUNS = 2;
const FILE_ROUTE_OPTIONS = { bodyLimit: MAX_IMPORT_FILE_BYTES };

const querySchema = yup.object({ columns: yup.string() });

export function registerImportRoutes(app: FastifyInstance, context: WriteContext): void {
  const runLimited = createKeyedLimiter(WORKER_CONCURRENCY);
  const activeRuns = new Set<Promise<unknown>>();
  app.addHook('onRequest', async (request) => requireMaster(request.principal));
  app.addHook('onClose', () => Promise.all(activeRuns));
  acceptFileUploads(app);

  function readUploadedList(request: FastifyRequest): Promise<UploadedList> {
    const listRequest = parseListRequest(request, context.getNow());
    return runLimited(request.principal.districtId, () => readListInWorker(listRequest));
  }

  /** The run outlives the request, so a phone that loses its connection interrupts nothing. */
  function startRun(target: ImportTarget, properties: ListedProperty[]): Promise<ImportRun> {
    if (activeRuns.size >= MAX_CONCURRENT_RUNS) {
      throw new AppError('importServerBusy', `${MAX_CONCURRENT_RUNS} imports are running`);
    }
    const createdRun = createRun(context, target.districtId, properties.length);
    const activeRun: Promise<unknown> = createdRun
      .then(() => executeRun(context, target, properties))
      // The request reports that the run could not be created.
      .catch(() => undefined)
      .finally(() => activeRuns.delete(activeRun));
    activeRuns.add(activeRun);
    return createdRun;
  }

  app.post('/imports/preview', FILE_ROUTE_OPTIONS, async (request): Promise<ImportPreview> => {
    const { properties, ...summary } = await readUploadedList(request);
    return {
      ...summary,
      properties: properties.slice(0, PREVIEW_LIMITS.properties),
      ...(await summarizePlan(context.db, getTarget(request), properties)),
    };
  });

  app.post('/imports', FILE_ROUTE_OPTIONS, async (request, reply) => {
    const { properties, problems, problemCount } = await readUploadedList(request);
    checkForProblems(problems, problemCount);
    const run = await startRun(getTarget(request), properties);
    return reply.status(202).send(run);
  });

  app.get('/imports/latest', (request) => getLatestRun(context, request.principal.districtId));
}

function getTarget({ principal }: FastifyRequest): ImportTarget {
  return { districtId: principal.districtId, masterId: principal.userId };
}

function parseListRequest({ body, query }: FastifyRequest, now: Date): ListRequest {
  const bytes = getUploadedBytes(body);
  const { columns } = parseInput(querySchema, query);
  const mapping = columns === undefined ? undefined : parseMapping(columns);
  return { bytes, options: { mapping, today: toLocalDate(now) } };
}

/** Parses `property.street,,appliance.fuel`. */
function parseMapping(columns: string): ColumnMapping {
  const names = columns.split(',');
  return names.map((name, index) => {
    if (name === '') return null;
    if (isImportField(name) && names.indexOf(name) === index) return name;
    throw new AppError('invalidRequest', `columns[${index}] is an unknown or repeated field`);
  });
}
