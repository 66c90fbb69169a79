import type { HeatSource } from '../../../src/domain/entities/property';
import type { EntityInput } from '../../../src/domain/entities/registry';

type InstallationValues = Partial<EntityInput<'installation'>>;

interface ApplianceProfile {
  heatSource: HeatSource;
  values: InstallationValues;
  products: [maker: string, model: string, nominalKw: number][];
  ageInYears: [min: number, max: number];
  locations: string[];
  chimney: InstallationValues;
}

const BOILER = { applianceType: 'boiler', usageType: 'primary', usageIntensity: 'normal' } as const;
const BOILER_DATA = { systemType: 'heatingWithHotWater', makerCertificate: 'present' } as const;
const BOILER_ROOMS = ['Keller', 'Heizraum', 'Hauswirtschaftsraum'];

export type ApplianceProfileName =
  | 'gasBoiler'
  | 'condensingGasBoiler'
  | 'oilBoiler'
  | 'largeGasBoiler'
  | 'pelletBoiler'
  | 'woodStove';

export const APPLIANCE_PROFILES: Record<ApplianceProfileName, ApplianceProfile> = {
  gasBoiler: {
    heatSource: 'gas',
    values: {
      ...BOILER,
      fuel: 'naturalGas',
      technicalData: { ...BOILER_DATA, gasBurnerType: 'atmospheric' },
    },
    products: [
      ['Vaillant', 'atmoTEC plus', 20],
      ['Buderus', 'Logano G144', 20],
      ['Viessmann', 'Vitogas 200-F', 22],
      ['Junkers', 'Cerastar', 18],
    ],
    ageInYears: [13, 28],
    locations: BOILER_ROOMS,
    chimney: { material: 'Mauerwerk mit Edelstahlrohr', crossSection: 'Ø 130 mm' },
  },
  condensingGasBoiler: {
    heatSource: 'gas',
    values: {
      ...BOILER,
      fuel: 'naturalGas',
      condensing: true,
      roomSealed: true,
      pressureFlue: true,
      technicalData: { ...BOILER_DATA, gasBurnerType: 'forcedDraught' },
    },
    products: [
      ['Viessmann', 'Vitodens 200-W', 19],
      ['Vaillant', 'ecoTEC plus', 21],
      ['Buderus', 'Logamax plus GB172', 24],
      ['Wolf', 'CGB-2', 14],
      ['Brötje', 'WGB EVO', 28],
    ],
    ageInYears: [2, 14],
    locations: [...BOILER_ROOMS, 'Dachboden'],
    chimney: { material: 'Kunststoff (PP)', crossSection: 'Ø 80/125 mm' },
  },
  largeGasBoiler: {
    heatSource: 'gas',
    values: {
      ...BOILER,
      fuel: 'naturalGas',
      usageIntensity: 'high',
      technicalData: {
        ...BOILER_DATA,
        gasBurnerType: 'forcedDraught',
        burnerMaker: 'Weishaupt',
        burnerModel: 'WG30',
      },
    },
    products: [['Viessmann', 'Vitoplex 200', 200]],
    ageInYears: [18, 20],
    locations: ['Heizzentrale'],
    chimney: { material: 'Mauerwerk mit Edelstahlrohr', crossSection: 'Ø 250 mm' },
  },
  oilBoiler: {
    heatSource: 'oil',
    values: {
      ...BOILER,
      fuel: 'oil',
      burnerType: 'atomising',
      lowSulphurOil: true,
      technicalData: { ...BOILER_DATA, burnerMaker: 'Weishaupt', burnerModel: 'WL5' },
    },
    products: [
      ['Viessmann', 'Vitola 200', 22],
      ['Buderus', 'Logano G125', 21],
      ['Weishaupt', 'Thermo Unit', 25],
    ],
    ageInYears: [13, 30],
    locations: ['Keller', 'Heizraum'],
    chimney: { material: 'Schamotte', crossSection: 'Ø 140 mm' },
  },
  pelletBoiler: {
    heatSource: 'wood',
    values: { ...BOILER, fuel: 'pellets', technicalData: { feeding: 'automatic', buffer_l: 600 } },
    products: [
      ['ÖkoFEN', 'Pellematic', 15],
      ['Fröling', 'PE1 Pellet', 20],
    ],
    ageInYears: [2, 10],
    locations: ['Heizraum'],
    chimney: { material: 'Edelstahl, doppelwandig', crossSection: 'Ø 150 mm' },
  },
  woodStove: {
    // A house whose only fireplace is a stove has a heat pump.
    heatSource: 'heatPump',
    values: {
      fuel: 'wood',
      applianceType: 'singleRoom',
      technicalData: { feeding: 'manual' },
      usageType: 'secondary',
      usageIntensity: 'normal',
    },
    products: [
      ['Hase', 'Sila', 6],
      ['Hark', '44 GT', 7],
      ['Jøtul', 'F 373', 5.5],
      ['Spartherm', 'Passo', 5.9],
    ],
    ageInYears: [2, 19],
    locations: ['Wohnzimmer', 'Diele', 'Wintergarten'],
    chimney: { material: 'Mauerwerk', crossSection: '14 × 20 cm' },
  },
};
