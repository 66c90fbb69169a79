import { SyncScreen } from '../../pages/sync/SyncScreen';

export type SyncParams = {
  Sync: undefined;
};

export const syncScreens = { Sync: SyncScreen };
