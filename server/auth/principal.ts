import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { UserRole } from '../../src/domain/entities/user';
import { AppError } from '../../src/domain/errors/appError';
import type { DatabaseContext } from '../database/database';
import { verifyToken } from './tokens';

/** The user and device that a request comes from. */
export interface Principal {
  userId: string;
  districtId: string;
  role: UserRole;
  deviceId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that requires an access token. */
    principal: Principal;
  }
}

/** Authenticates every request of `scope` before its body is read. */
export function requireAccessToken(scope: FastifyInstance, context: DatabaseContext): void {
  scope.decorateRequest('principal');
  scope.addHook('onRequest', async (request) => {
    request.principal = await authenticateRequest(context, request);
  });
}

export function requireMaster(principal: Principal): void {
  if (principal.role !== 'master') throw new AppError('forbidden', 'The role master is required');
}

export function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new AppError('invalidToken', 'The Authorization header has no bearer token');
  return token;
}

export async function authenticateRequest(
  context: DatabaseContext,
  request: FastifyRequest,
): Promise<Principal> {
  const { principal } = await verifyToken(context, 'access', readBearerToken(request));
  return principal;
}
