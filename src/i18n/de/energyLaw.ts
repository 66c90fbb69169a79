import type { energyLaw as english } from '../en/energyLaw';

export const energyLaw: typeof english = {};
