import { EventEmitter } from 'node:events';
import { buildTestoJson } from '../../../dev/standIns/analyzer/sampleReadings';
import { importFromApp } from './appImport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// This name puts "+" and "/" into the base64 text.
const READING_NAME = '???>>>?';
const PAYLOAD = Buffer.from(buildTestoJson(READING_NAME, [['O₂', '%', 4]]))
  .toString('base64')
  .replaceAll('+', '-')
  .replaceAll('/', '_')
  .replaceAll('=', ',');

function startImport(openUrl = jest.fn(async () => {})) {
  const events = new EventEmitter();
  const createSubscribe = (name) => (listener) => {
    events.on(name, listener);
    return () => events.off(name, listener);
  };
  const platform = {
    links: { openUrl, subscribe: createSubscribe('url') },
    appLifecycle: { subscribe: createSubscribe('foreground') },
  };
  const outcome = importFromApp(platform, 'testot330i', new AbortController().signal).catch(
    (error) => error,
  );
  return { events, outcome, openUrl };
}

test("opens the maker's app", () => {
  expect(startImport().openUrl).toHaveBeenCalledWith(
    'testot330i://start?bundleid=de.kehrtag.kehrtag&userinfo=0',
  );
});

test.each(['de.kehrtag.kehrtag', 'kehrtag'])('reads an answer addressed to %s', async (id) => {
  const { events, outcome } = startImport();
  events.emit('url', `testoapp+${id}://data?json=${PAYLOAD}`);
  expect(await outcome).toMatchObject([{ name: READING_NAME, values: { o2_pct: 4 } }]);
});

test('ignores other links', async () => {
  const { events, outcome } = startImport();
  events.emit('url', `kehrtag://data?json=${PAYLOAD}`);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toMatchObject({ code: 'analyzerTimeout' });
});

test('the timeout pauses while the other app is in front', async () => {
  const { events, outcome } = startImport();
  events.emit('foreground', false);
  await jest.advanceTimersByTimeAsync(600_000);
  events.emit('foreground', true);
  await jest.advanceTimersByTimeAsync(19_000);
  events.emit('url', `testoapp+kehrtag://data?json=${PAYLOAD}`);
  expect(await outcome).toHaveLength(1);
});

test('the timeout resumes with the time that was left', async () => {
  const { events, outcome } = startImport();
  await jest.advanceTimersByTimeAsync(5000);
  events.emit('foreground', false);
  events.emit('foreground', true);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toMatchObject({ code: 'analyzerTimeout' });
});

test('no answer is accepted once the import has ended', async () => {
  const { events } = startImport();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(events.listenerCount('url')).toBe(0);
});

test('says when the app is not installed', async () => {
  const { outcome } = startImport(jest.fn().mockRejectedValue(new Error('no handler')));
  expect(await outcome).toMatchObject({ code: 'analyzerAppMissing' });
});
