import Decimal from 'decimal.js';
import { O2_OF_AIR_PCT } from '../measurement/combustion';
import { ANNULUS_QUANTITIES, pickValues } from '../measurement/quantities';
import type { AnalyzerReading } from './analyzerReading';

// No published sample holds such a test, so these names are not confirmed.
const ANNULUS_TEST_PATTERN = /ringspalt|annul|o[2₂][\s_-]*(zuluft|air)/i;

/** An analyzer reports a test of the annular gap on its flue-gas channels, under another name. */
export function convertAnnulusTest(reading: AnalyzerReading): AnalyzerReading {
  if (!ANNULUS_TEST_PATTERN.test(reading.name)) return reading;
  const { o2_pct, ambientTemp_C, flueTemp_C, draught_Pa } = reading.values;
  const values = {
    annulusO2Diff_pct: o2_pct === undefined ? null : Decimal.sub(O2_OF_AIR_PCT, o2_pct).toNumber(),
    annulusTemp_C: ambientTemp_C ?? flueTemp_C,
    annulusPressure_Pa: draught_Pa,
    ...reading.values,
  };
  return { ...reading, values: pickValues(values, ANNULUS_QUANTITIES), overrange: [] };
}
