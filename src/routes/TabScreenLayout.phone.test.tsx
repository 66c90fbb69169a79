import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { FakeApi } from '../../test/support/fakeApi';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { findLocalValue, saveLocalValue } from '../database/queries/localValues';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { SessionContext } from '../hooks/useSession';
import { TabScreenLayout } from './TabScreenLayout';

const SETTLE_MS = 100;
const Tab = createBottomTabNavigator();
const navigation = createNavigationContainerRef();
let device: TestDevice;
let renderCount = 0;

function ValueScreen() {
  useEffect(() => {
    renderCount++;
  });
  return <Text testID="value">{useLocalQuery(findLocalValue<string>, 'key')}</Text>;
}

function getValue() {
  return screen.getByTestId('value', { includeHiddenElements: true });
}

async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

beforeEach(async () => {
  jest.useFakeTimers();
  const api = new FakeApi();
  device = await createTestDevice(api, api.account, { http: api.http });
  await saveLocalValue(device.store.db, 'key', 'old');
  render(
    <SessionContext value={device}>
      <NavigationContainer ref={navigation}>
        <Tab.Navigator
          tabBar={() => null}
          screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
        >
          <Tab.Screen name="Value" component={ValueScreen} />
          <Tab.Screen name="Other">{() => null}</Tab.Screen>
        </Tab.Navigator>
      </NavigationContainer>
    </SessionContext>,
  );
  await screen.findByText('old', {}, { timeout: 10_000 });
  await runAndSettle(() => navigation.navigate('Other'));
  await runAndSettle(() => saveLocalValue(device.store.db, 'key', 'new'));
});

afterEach(() => device.close());

test('a hidden tab keeps its result and does not query again', () => {
  expect(getValue()).toHaveTextContent('old');
});

test('a tab shows the changes that it missed once it is selected again', async () => {
  await runAndSettle(() => navigation.navigate('Value'));
  expect(getValue()).toHaveTextContent('new');
});

test('a selected tab shows a change at once', async () => {
  await runAndSettle(() => navigation.navigate('Value'));
  await runAndSettle(() => saveLocalValue(device.store.db, 'key', 'newest'));
  expect(getValue()).toHaveTextContent('newest');
});

test('a tab with unchanged data does not render when it is hidden and selected again', async () => {
  await runAndSettle(() => navigation.navigate('Value'));
  renderCount = 0;
  await runAndSettle(() => navigation.navigate('Other'));
  await runAndSettle(() => navigation.navigate('Value'));
  expect(renderCount).toBe(0);
});
