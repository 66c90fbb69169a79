import type { FastifyInstance } from 'fastify';
import * as yup from 'yup';
import { parseServerAddress } from '../../src/domain/account/serverAddress';
import { invitationSchema } from '../../src/domain/district/team';
import { textSchema, uuidSchema } from '../../src/domain/entities/schemas';
import type { AuthContext } from '../auth/authContext';
import { revokeDevice } from '../auth/devices';
import { inviteUser, withdrawInvitation } from '../auth/inviteUser';
import { requireMaster } from '../auth/principal';
import { deactivateUser, reactivateUser, setDeputyMark } from '../auth/users';
import { parseInput } from '../http/validation';
import { listMembers } from './listMembers';

const memberParamsSchema = yup.object({ userId: textSchema.required() });
const deputySchema = yup.object({ isDeputy: yup.boolean().required() });
const deviceParamsSchema = yup.object({ deviceId: uuidSchema.required() });

export function registerTeamRoutes(app: FastifyInstance, context: AuthContext): void {
  app.addHook('onRequest', async ({ principal }) => requireMaster(principal));

  app.get('/team/members', async ({ principal }) => listMembers(context, principal.districtId));

  app.post('/team/invitations', async ({ principal, body, ip, protocol }, reply) => {
    const invitation = parseInput(invitationSchema, body);
    // Behind a proxy, only the client knows the server's public URL.
    const serverUrl = parseServerAddress(invitation.serverUrl, ['https:', `${protocol}:`]);
    const user = await inviteUser(context, principal, { ...invitation, serverUrl }, ip);
    return reply.status(201).send(user);
  });

  app.post('/team/members/:userId/withdraw-invitation', async ({ principal, params }, reply) => {
    await withdrawInvitation(context, principal, parseInput(memberParamsSchema, params).userId);
    return reply.status(204).send();
  });

  app.post('/team/members/:userId/deactivate', async ({ principal, params }, reply) => {
    await deactivateUser(context, principal, parseInput(memberParamsSchema, params).userId);
    return reply.status(204).send();
  });

  app.post('/team/members/:userId/reactivate', async ({ principal, params }, reply) => {
    await reactivateUser(context, principal, parseInput(memberParamsSchema, params).userId);
    return reply.status(204).send();
  });

  app.post('/team/members/:userId/deputy', async ({ principal, params, body }, reply) => {
    const { userId } = parseInput(memberParamsSchema, params);
    await setDeputyMark(context, principal, userId, parseInput(deputySchema, body).isDeputy);
    return reply.status(204).send();
  });

  app.post('/team/devices/:deviceId/revoke', async ({ principal, params }, reply) => {
    const { deviceId } = parseInput(deviceParamsSchema, params);
    await revokeDevice(context, principal.districtId, deviceId);
    return reply.status(204).send();
  });
}
