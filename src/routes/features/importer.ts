export type ImporterParams = {
  Import: undefined;
};

export const importerScreens = {};
