import type { ServerFeature } from '../feature';
import type { AuthContext } from './authContext';
import { advanceNumbering } from './numbering';
import { startResetCodeDelivery } from './resetCodeDelivery';
import { completeRevocationLog } from './revocationLog';
import { registerAuthRoutes, registerPublicAuthRoutes } from './routes';
import { expireAllTokens } from './tokens';

export const authFeature: ServerFeature<AuthContext> = {
  errorStatuses: {
    invalidCredentials: 401,
    invalidCode: 401,
    invalidToken: 401,
    accessRevoked: 401,
    accountDeactivated: 401,
    // A 401 would end the session of a user who only mistyped their current password.
    wrongPassword: 403,
    emailTaken: 409,
    alreadyInvited: 409,
    invitationRedeemed: 409,
    memberHasWork: 409,
    lastMaster: 409,
    invitationNotSent: 502,
  },
  registerRoutes: registerAuthRoutes,
  registerPublicRoutes: registerPublicAuthRoutes,
  async startWorkers(context) {
    // This also creates the directory, which must not belong to the user of an admin command.
    await completeRevocationLog(context);
    await startResetCodeDelivery(context);
  },
  async onDatabaseRestored(db, now) {
    await expireAllTokens(db);
    await db.deleteFrom('accountCode').execute();
    await advanceNumbering(db, now);
  },
};
