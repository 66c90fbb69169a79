import type { ServerFeature } from '../feature';
import type { WriteContext } from '../sync/listeners';
import { registerBankingRoutes } from './routes';

export const bankingFeature: ServerFeature<WriteContext> = {
  errorStatuses: {
    nothingToCollect: 409,
    debitBatchWithdrawn: 409,
    debitBatchExecuted: 409,
    bookingHasReturn: 409,
    bookingUndone: 409,
    nothingToReturn: 409,
    datevEmpty: 404,
  },
  registerRoutes: registerBankingRoutes,
};
