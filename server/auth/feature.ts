import type { ServerFeature } from '../feature';
import { accountsMigration } from './migration';

export const authFeature: ServerFeature = {
  migrations: { '0002-accounts': accountsMigration },
  errorStatuses: { invalidToken: 401, accessRevoked: 401 },
};
