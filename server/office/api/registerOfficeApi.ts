import type { FastifyInstance } from 'fastify';
import { OFFICE_API_PATH } from '../../../src/domain/office/officeKey';
import { readBearerToken } from '../../auth/principal';
import type { FileContext } from '../../files/fileStorage';
import type { WriteContext } from '../../sync/listeners';
import { authenticateOfficeKey } from '../officeKeys';
import { APPOINTMENT_OPERATIONS } from './appointmentOperations';
import { CHANGE_OPERATIONS } from './changeOperations';
import { DIRECTORY_OPERATIONS } from './directoryOperations';
import { describeOperation, registerOpenApi } from './openApi';

const OPERATIONS = [...DIRECTORY_OPERATIONS, ...APPOINTMENT_OPERATIONS, ...CHANGE_OPERATIONS];
// Fits the largest valid appointment.
const BODY_LIMIT_BYTES = 256 * 1024;

export async function registerOfficeApi(
  app: FastifyInstance,
  context: WriteContext & FileContext,
): Promise<void> {
  await registerOpenApi(app);
  app.decorateRequest('districtId', '');

  for (const operation of OPERATIONS) {
    app.route({
      method: operation.method,
      url: OFFICE_API_PATH + operation.path,
      bodyLimit: BODY_LIMIT_BYTES,
      config: { swaggerTransform: ({ url }) => ({ url, schema: describeOperation(operation) }) },
      async onRequest(request) {
        const secret = readBearerToken(request);
        const districtId = await authenticateOfficeKey(context, secret, request.ip);
        request.setDecorator('districtId', districtId);
      },
      handler(request, reply) {
        const districtId = request.getDecorator<string>('districtId');
        return operation.handleRequest({ context, districtId }, request, reply);
      },
    });
  }
}
