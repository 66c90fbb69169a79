import { gzipSync, strToU8 } from 'fflate';
import { MINUTE_MS } from '../../../src/domain/dates/durations';

type SampleChannel = [label: string, unit: string, value: number | null];

export const SIMULATED_SERIAL_NO = '61004711';

const GAS_CHANNELS: SampleChannel[] = [
  ['O₂', '%', 4],
  ['CO', 'ppm', 12],
  ['COunv', 'ppm', 15],
  ['AT', '°C', 190],
  ['VT', '°C', 20],
  ['Zug', 'mbar', -0.085],
  ['CO₂', '%', 9.55],
];

const OIL_CHANNELS: SampleChannel[] = [
  ['O₂', '%', 9.2],
  ['CO', 'ppm', 856],
  ['COunv', 'ppm', 1523],
  ['AT', '°C', 171.4],
  ['VT', '°C', 17.8],
  ['Zug', 'Pa', -14.2],
  ['CO₂', '%', 8.66],
];

const SOOT_CHANNELS: SampleChannel[] = [
  ['Rußzahl 1', '', 1],
  ['Rußzahl 2', '', 0],
  ['Rußzahl 3', '', 1],
  ['Ölderivat', '', 0],
  ['WTT', '°C', 62],
];

export const SAMPLE_CHANNELS = {
  'Gas boiler, within limits': GAS_CHANNELS,
  'Oil boiler, too much CO': [...OIL_CHANNELS, ...SOOT_CHANNELS],
  'Values out of range': [
    ['O₂', '%', 48.3],
    ['CO', 'ppm', 40],
    ['Zug', 'mbar', 12.5],
  ],
} satisfies Record<string, SampleChannel[]>;

/** One object in testo's JSON format, with the float noise of a real analyzer. */
export function buildTestoJson(name: string, channels: SampleChannel[], time = Date.now()): string {
  return JSON.stringify({
    type: { name },
    timeStamp: String(time),
    device: [{ name: 'testo 300', serial: SIMULATED_SERIAL_NO }],
    channels: channels.map(([label, unit, value]) => ({
      type: { name: label },
      unit: { name: unit },
      values: [
        {
          timeStamp: String(time),
          ...(value === null ? { status: 'invalid' } : { value: Math.fround(value) }),
        },
      ],
    })),
  });
}

/** The content of each sample QR code. */
export const SAMPLE_CODES: Record<string, (time: number) => Uint8Array> = {
  'Text code, gas': () => strToU8('O2=4,0;CO=12;AT=190;VT=20,0;Zug=-8,5'),
  'Text code, oil': () => strToU8('O2=9.2;CO=856;FT=171.4;AT=17.8'),
  'testo 300 code': (time) => {
    const objects = [
      buildTestoJson('Abgas', OIL_CHANNELS, time - 25 * MINUTE_MS),
      buildTestoJson('Rußzahl', SOOT_CHANNELS, time - 6 * MINUTE_MS),
      buildTestoJson('1. BImSchV', GAS_CHANNELS, time - 2 * MINUTE_MS),
    ];
    return gzipSync(strToU8(objects.join('\n')));
  },
  'Unknown code': () => strToU8('Wartungsvertrag 2291'),
};
