import type { ServerFeature } from '../feature';
import { registerPushRoutes } from './routes';
import type { SignalContext } from './userSignals';

export const pushFeature: ServerFeature<SignalContext> = {
  registerRoutes: registerPushRoutes,
};
