import type Decimal from 'decimal.js';
import moment from 'moment';
import * as yup from 'yup';
import { AppError } from '../errors/appError';
import { roundQuantity } from '../measurement/compareLimits';
import type { MeasurementValues, QuantityName } from '../measurement/quantities';
import type { AnalyzerReading } from './analyzerReading';
import { convertValue, createLabelResolver, isMeanLabel } from './channels';

const NO_VALUE = 4_294_967_295;
const MAX_OBJECT_COUNT = 200;
const MAX_CHANNEL_COUNT = 200;
const MAX_TEXT_LENGTH = 80;
/** As seconds this is the year 5138, as milliseconds 1973. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;
const ERROR_CODES: Record<number, string> = { 1: 'analyzerNotConnected', 2: 'analyzerNoReading' };

const objectSchema = yup.object({
  channels: yup.array().max(MAX_CHANNEL_COUNT),
  errors: yup.array(),
  type: yup.object({ name: yup.string().nullable() }).nullable().optional(),
  device: yup.mixed().nullable(),
  timeStamp: yup.mixed().nullable(),
});

const errorSchema = yup.object({ errorcode: yup.number() });

const channelSchema = yup.object({
  type: yup.object({ name: yup.string().defined(), xmlid: yup.string().nullable() }).defined(),
  unit: yup.object({ name: yup.string().defined() }).defined(),
  values: yup.array().defined(),
});

const sampleSchema = yup.object({
  value: yup.number().nullable(),
  status: yup.string().nullable(),
  timeStamp: yup.mixed().nullable(),
});

const deviceSchema = yup.object({
  deviceIdentifier: yup.string().nullable(),
  name: yup.string().nullable(),
  serial: yup.mixed().nullable(),
});

/** Reads one or more objects in testo's JSON format, each as one reading, which may be empty. */
export function readTestoJson(text: string): AnalyzerReading[] {
  try {
    // A QR code holds its objects one after the other, not as an array.
    const objects = (JSON.parse(`[${text.replace(/\}\s*\{/g, '},{')}]`) as unknown[]).flat();
    if (objects.length > MAX_OBJECT_COUNT) {
      throw new AppError('analyzerDataTooLarge', `data holds over ${MAX_OBJECT_COUNT} objects`);
    }
    return objects.map(readObject);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('analyzerDataDamaged', `invalid testo JSON: ${String(error)}`);
  }
}

function readObject(input: unknown): AnalyzerReading {
  const object = objectSchema.validateSync(input, { strict: true });
  if (object.errors?.length) {
    const { errorcode = 0 } = errorSchema.validateSync(object.errors[0], { strict: true });
    const code = ERROR_CODES[errorcode] ?? 'analyzerReportedError';
    throw new AppError(code, `analyzer reported error code ${errorcode}`);
  }

  const channels = (object.channels ?? []).map(readChannel);
  const resolveLabel = createLabelResolver(channels.map(({ label }) => label));
  const values: MeasurementValues = {};
  const overrange = new Set<QuantityName>();
  const momentaryChannels = channels.filter(({ isMean }) => !isMean);
  const meanChannels = channels.filter(({ isMean }) => isMean);

  for (const { label, unit, value, status } of [...momentaryChannels, ...meanChannels]) {
    const name = resolveLabel(label);
    if (!name || name === 'ambiguous') continue;
    if (status === 'overrange') overrange.add(name);
    if (status || value == null || Math.abs(value) >= NO_VALUE) continue;
    const converted = convertValue(name, value, unit);
    if (converted) values[converted.name] = removeFloatNoise(converted.name, converted.value);
  }

  return {
    name: cleanText(object.type?.name ?? ''),
    values,
    overrange: [...overrange],
    analyzerId: readAnalyzerId(object.device),
    // The object's own time is that of the export, which can be months later.
    measuredAt: readTimestamp(channels[0]?.timeStamp ?? object.timeStamp),
  };
}

type Channel = yup.InferType<typeof sampleSchema> & {
  label: string;
  unit: string;
  isMean: boolean;
};

function readChannel(input: unknown): Channel {
  const { type, unit, values } = channelSchema.validateSync(input, { strict: true });
  return {
    ...sampleSchema.validateSync(values.at(-1) ?? {}, { strict: true }),
    label: type.xmlid || type.name,
    unit: unit.name,
    isMean: isMeanLabel(type.name),
  };
}

/** Rounds to what the analyzer displays: the quantity's resolution, within four digits. */
function removeFloatNoise(name: QuantityName, value: Decimal): number {
  return roundQuantity(name, value.abs().lessThan(1000) ? value : value.round());
}

function readAnalyzerId(input: unknown): string | null {
  const device = deviceSchema.validateSync([input].flat()[0] ?? {}, { strict: true });
  return cleanText(device.deviceIdentifier || [device.name, device.serial].join(' ')) || null;
}

function readTimestamp(input: unknown): string | null {
  if (!input || (typeof input !== 'string' && typeof input !== 'number')) return null;
  const epochTime = Number(input);
  const time = Number.isNaN(epochTime)
    ? moment(input, moment.ISO_8601)
    : moment(epochTime < MIN_MILLISECOND_TIMESTAMP ? epochTime * 1000 : epochTime);
  return time.isValid() ? time.toISOString() : null;
}

/** Drops control characters and unpaired surrogates, which PostgreSQL cannot store. */
function cleanText(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .trim();
}
