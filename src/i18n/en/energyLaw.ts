export const energyLaw = {};
