import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { EntityTables } from '../../src/domain/entities/registry';
import type { UserRole } from '../../src/domain/entities/user';
import { AppError } from '../../src/domain/errors/appError';
import type { ServerContext } from '../context';
import { hashSecret } from './secrets';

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

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

/** Authenticates every request of `scope` before its body is read. */
export function requireAccessToken(scope: FastifyInstance, context: ServerContext): void {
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
  context: ServerContext,
  request: FastifyRequest,
): Promise<Principal> {
  const row = await context.db
    .withTables<Pick<EntityTables, 'user'>>()
    .selectFrom('tokenPair')
    .innerJoin('device', 'device.id', 'tokenPair.deviceId')
    .innerJoin('user', 'user.id', 'device.userId')
    .select(['device.userId', 'user.districtId', 'user.role', 'tokenPair.deviceId'])
    .select(['user.active', 'device.revokedAt', 'tokenPair.issuedAt'])
    .where('accessTokenHash', '=', hashSecret(readBearerToken(request)))
    .executeTakeFirst();
  if (!row) throw new AppError('invalidToken', 'The token is unknown');
  const { active, revokedAt, issuedAt, ...principal } = row;
  if (!active || revokedAt) throw new AppError('accessRevoked', 'Access was revoked');
  if (context.getNow().getTime() - issuedAt.getTime() > ACCESS_TOKEN_LIFETIME_MS) {
    throw new AppError('invalidToken', 'The token has expired');
  }
  return principal;
}
