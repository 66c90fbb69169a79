import type { DefectArea, DefectSeverity } from '../entities/defect';

/** Frequent defects with a proposed severity. Their texts are in the `defects` namespace. */
export const DEFECT_CATALOGUE = {
  flueGasEscape: { area: 'fireplace', severity: 'danger' },
  clearance: { area: 'fireplace', severity: 'major' },
  floorProtection: { area: 'fireplace', severity: 'minor' },
  doorSeal: { area: 'fireplace', severity: 'minor' },
  flueBlocked: { area: 'chimney', severity: 'danger' },
  tarDeposits: { area: 'chimney', severity: 'major' },
  chimneyHead: { area: 'chimney', severity: 'major' },
  cleaningDoor: { area: 'chimney', severity: 'minor' },
  connectorLeak: { area: 'connector', severity: 'major' },
  connectorOpening: { area: 'connector', severity: 'minor' },
  airOpening: { area: 'combustionAir', severity: 'major' },
  extractorFan: { area: 'combustionAir', severity: 'major' },
  gasSmell: { area: 'gasInstallation', severity: 'danger' },
  gasPipe: { area: 'gasInstallation', severity: 'major' },
  roofAccess: { area: 'other', severity: 'major' },
} as const satisfies Record<string, { area: DefectArea; severity: DefectSeverity }>;

export type CatalogueCode = keyof typeof DEFECT_CATALOGUE;

export const CATALOGUE_CODES = Object.keys(DEFECT_CATALOGUE) as CatalogueCode[];
