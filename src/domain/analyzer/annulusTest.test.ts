import { buildTestoJson } from '../../../dev/standIns/analyzer/sampleReadings';
import { readAnalyzerText } from './readAnalyzerData';

const TIME = Date.UTC(2027, 0, 7, 10);
const ANNULUS_VALUES = { annulusO2Diff_pct: 0.2, annulusTemp_C: 24.5, annulusPressure_Pa: -35 };

const buildAnnulusJson = (name: string) =>
  buildTestoJson(
    name,
    [
      ['O₂', '%', 20.8],
      ['VT', '°C', 24.5],
      ['Zug', 'mbar', -0.35],
    ],
    TIME,
  );

test.each(['Ringspalt', 'O2 Zuluft', 'O₂ air'])(
  'a test named %s gives the annular-gap values',
  (name) => {
    expect(readAnalyzerText(buildAnnulusJson(name))[0].values).toEqual(ANNULUS_VALUES);
  },
);

test('an annular-gap test joins the flue-gas reading in the same code', () => {
  const code = `${buildTestoJson('Abgas', [['O₂', '%', 4]], TIME)}\n${buildAnnulusJson('Ringspalt')}`;
  expect(readAnalyzerText(code).map(({ values }) => values)).toEqual([
    { o2_pct: 4, ...ANNULUS_VALUES },
  ]);
});

test('a text code holds the annular-gap values', () => {
  expect(readAnalyzerText('RS-O2=0,2;RS-T=24,5;rs-p=-35')[0].values).toEqual(ANNULUS_VALUES);
});
