import { ImportScreen } from '../../pages/import/ImportScreen';

export type ImporterParams = {
  Import: undefined;
};

export const importerScreens = { Import: ImportScreen };
