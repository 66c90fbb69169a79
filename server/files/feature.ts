import type { ServerFeature } from '../feature';
import { registerFileRoutes } from './routes';

export const filesFeature: ServerFeature = {
  errorStatuses: { fileUnavailable: 404, fileNotReferenced: 409, fileTooLarge: 413 },
  registerRoutes: registerFileRoutes,
};
