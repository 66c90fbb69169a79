import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { FakeApi } from '../../test/support/fakeApi';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { findLocalValue, saveLocalValue } from '../database/queries/localValues';
import { DEFAULT_SETTINGS } from '../domain/settings/settings';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { createAppStore } from '../redux/appStore';
import { TabScreenLayout } from './TabScreenLayout';

const SETTLE_MS = 100;
const Tab = createBottomTabNavigator();
const navigation = createNavigationContainerRef();
let device: TestDevice;

function ValueScreen() {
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
  const sessionManager = {
    getState: () => ({ status: 'signedIn', session: device }),
    subscribe() {},
  };
  render(
    <Provider store={createAppStore(sessionManager, DEFAULT_SETTINGS)}>
      <NavigationContainer ref={navigation}>
        <Tab.Navigator
          tabBar={() => null}
          screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
        >
          <Tab.Screen name="Value" component={ValueScreen} />
          <Tab.Screen name="Other">{() => null}</Tab.Screen>
        </Tab.Navigator>
      </NavigationContainer>
    </Provider>,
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
