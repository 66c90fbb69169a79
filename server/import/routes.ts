import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as yup from 'yup';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { AppError } from '../../src/domain/errors/appError';
import type { CustomerList } from '../../src/domain/import/customerList';
import { isImportField, type ColumnMapping } from '../../src/domain/import/importFields';
import { MAX_IMPORT_FILE_BYTES } from '../../src/domain/import/importLimits';
import type { ImportPreview } from '../../src/domain/import/importProtocol';
import { requireMaster } from '../auth/principal';
import { parseInput } from '../http/validation';
import type { WriteContext } from '../sync/listeners';
import { checkForProblems } from './describeProblem';
import { createRun, executeRun, getLatestRun } from './importRuns';
import { readCustomerList } from './list/readCustomerList';
import { planImport, type ImportTarget } from './planImport';

const PREVIEW_PROPERTY_COUNT = 5;
const PREVIEW_PROBLEM_COUNT = 200;
const FILE_ROUTE_OPTIONS = { bodyLimit: MAX_IMPORT_FILE_BYTES };

const querySchema = yup.object({ columns: yup.string() });

export function registerImportRoutes(app: FastifyInstance, context: WriteContext): void {
  const activeRuns = new Set<Promise<unknown>>();
  app.addHook('onRequest', async (request) => requireMaster(request.principal));
  app.addHook('onClose', () => Promise.all(activeRuns));
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post('/imports/preview', FILE_ROUTE_OPTIONS, async (request): Promise<ImportPreview> => {
    const { columns, properties, problems } = await readUploadedList(request, context.getNow());
    return {
      columns,
      properties: properties.slice(0, PREVIEW_PROPERTY_COUNT),
      problems: problems.slice(0, PREVIEW_PROBLEM_COUNT),
      problemCount: problems.length,
      counts: await planImport(context.db, getTarget(request), properties),
    };
  });

  // The run outlives the request, so a phone that loses its connection interrupts nothing.
  app.post('/imports', FILE_ROUTE_OPTIONS, async (request, reply) => {
    const { properties, problems } = await readUploadedList(request, context.getNow());
    checkForProblems(problems);
    const target = getTarget(request);
    const run = await createRun(context, target.districtId, properties.length);
    const activeRun: Promise<unknown> = executeRun(context, target, properties).then(() =>
      activeRuns.delete(activeRun),
    );
    activeRuns.add(activeRun);
    return reply.status(202).send(run);
  });

  app.get('/imports/latest', (request) => getLatestRun(context, request.principal.districtId));
}

function getTarget({ principal }: FastifyRequest): ImportTarget {
  return { districtId: principal.districtId, masterId: principal.userId };
}

async function readUploadedList({ body, query }: FastifyRequest, now: Date): Promise<CustomerList> {
  const bytes = body ?? Buffer.alloc(0);
  if (!Buffer.isBuffer(bytes)) {
    throw new AppError('invalidRequest', 'Send the file as application/octet-stream');
  }
  const { columns } = parseInput(querySchema, query);
  const mapping = columns === undefined ? undefined : parseMapping(columns);
  return readCustomerList(bytes, { mapping, today: toLocalDate(now) });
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
