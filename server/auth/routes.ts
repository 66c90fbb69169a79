import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import {
  codeRedemptionSchema,
  codeRequestSchema,
  deviceClaimSchema,
  loginSchema,
  passwordChangeSchema,
} from '../../src/domain/account/accountSchemas';
import { uuidSchema } from '../../src/domain/entities/schemas';
import { parseInput } from '../http/validation';
import type { AuthContext } from './authContext';
import { getDeviceStatus } from './devices';
import { logInWithCode, logInWithPassword } from './login';
import { changePassword } from './passwordChange';
import { queueResetCode } from './resetCodeDelivery';
import { rotateTokens, signOutDevice } from './tokens';

// Anyone can call most of these routes, so they accept far less than the others.
const ROUTE_OPTIONS = { bodyLimit: 16 * 1024 };

const loginBodySchema = loginSchema.concat(deviceClaimSchema);
const redemptionBodySchema = codeRedemptionSchema.concat(deviceClaimSchema);
const tokenBodySchema = yup.object({ refreshToken: yup.string().required() });
const deviceBodySchema = yup.object({ deviceId: uuidSchema });

export function registerPublicAuthRoutes(app: FastifyInstance, context: AuthContext): void {
  app.post('/auth/login', ROUTE_OPTIONS, async ({ body, ip }) =>
    logInWithPassword(context, parseInput(loginBodySchema, body), ip),
  );

  app.post('/auth/redeem-code', ROUTE_OPTIONS, async ({ body, ip }) =>
    logInWithCode(context, parseInput(redemptionBodySchema, body), ip),
  );

  app.post('/auth/refresh', ROUTE_OPTIONS, async ({ body }) =>
    rotateTokens(context, parseInput(tokenBodySchema, body).refreshToken),
  );

  app.post('/auth/logout', ROUTE_OPTIONS, async ({ body }, reply) => {
    await signOutDevice(context, parseInput(tokenBodySchema, body).refreshToken);
    return reply.status(204).send();
  });

  // A signed-out device has no token. Its id is random, and the answer grants nothing.
  app.post('/auth/device-status', ROUTE_OPTIONS, async ({ body }) =>
    getDeviceStatus(context, parseInput(deviceBodySchema, body).deviceId),
  );

  app.post('/auth/forgot-password', ROUTE_OPTIONS, async ({ body, ip }, reply) => {
    await queueResetCode(context, parseInput(codeRequestSchema, body), ip);
    return reply.status(204).send();
  });
}

export function registerAuthRoutes(app: FastifyInstance, context: AuthContext): void {
  app.post('/auth/change-password', ROUTE_OPTIONS, async ({ principal, body, ip }, reply) => {
    await changePassword(context, principal, parseInput(passwordChangeSchema, body), ip);
    return reply.status(204).send();
  });
}
