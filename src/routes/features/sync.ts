export type SyncParams = {
  Sync: undefined;
};

export const syncScreens = {};
