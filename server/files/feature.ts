import type { ServerFeature } from '../feature';
import type { WriteContext } from '../sync/listeners';
import type { FileContext } from './fileStorage';
import { registerFileRoutes } from './routes';

export const filesFeature: ServerFeature<WriteContext & FileContext> = {
  errorStatuses: { fileUnavailable: 404, fileNotReferenced: 409, fileTooLarge: 413 },
  registerRoutes: registerFileRoutes,
};
