// First, because it installs the native stand-ins and turns off the cleanup after each test.
import { pressButton, startApp, stopApp, type PhoneApp } from './support/phoneApp';

import { fireEvent, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { PROPERTY_TAB_CONTENT, ROUTE_CASES, selectIds } from './routeCases';
import { startDistrictServer, type DistrictServer } from './support/districtServer';
import { fetchBodies } from './support/nativeNetworking';
import { expectContent, listStringsOutsideText } from './support/renderedViews';

test('the entry defines the background task before anything is rendered', () => {
  expect(isTaskDefined('background-sync')).toBe(true);
});

describe('the signed-in app', () => {
  const consoleError = jest.spyOn(console, 'error');
  let server: DistrictServer;
  let app: PhoneApp;

  beforeAll(async () => {
    server = await startDistrictServer();
    app = await startApp(server.url);
  }, 180_000);

  afterEach(() => expect(consoleError.mock.calls.splice(0)).toEqual([]));
  afterAll(() => stopApp(app).finally(server.stop));

  async function openCase(name: string): Promise<void> {
    const [expectedContent, getParams] = ROUTE_CASES[name];
    app.openRoute(name, getParams?.(selectIds(server)) ?? {});
    await expectContent(expectedContent);
  }

  test('has no route that ROUTE_CASES omits', () => {
    expect([...app.routeNames].sort()).toEqual(Object.keys(ROUTE_CASES).sort());
  });

  test.each(Object.keys(ROUTE_CASES))('opens %s', async (name) => {
    await openCase(name);
    expect(listStringsOutsideText()).toEqual([]);
  });

  test('offers the employees and houses once a street is selected for planning', async () => {
    await openCase('PlanStreet');
    fireEvent.press(screen.getByRole('checkbox', { name: /^Amselweg/ }));
    await pressButton('Done');
    await expectContent('Lena Brodersen');
    await expectContent('Amselweg 1');
  });

  test('opens the signature pad', async () => {
    await openCase('Visit');
    await pressButton('Sign');
    await expectContent('Sign here');
  });

  test('uploads a rendered PDF as bytes, through expo/fetch', async () => {
    await openCase('DocumentViewer');
    await openCase('Sync');
    expect(fetchBodies.map((body) => body.toString('utf8', 0, 6))).toContain('%PDF-1');
  });

  describe('a property', () => {
    beforeAll(() => openCase('Property'));

    test('has no tab that PROPERTY_TAB_CONTENT omits', () => {
      expect(screen.getAllByRole('tab')).toHaveLength(Object.keys(PROPERTY_TAB_CONTENT).length);
    });

    test.each(Object.entries(PROPERTY_TAB_CONTENT))('opens the tab %s', async (name, expected) => {
      fireEvent.press(screen.getByRole('tab', { name }));
      await expectContent(expected);
      expect(listStringsOutsideText()).toEqual([]);
    });
  });
});
