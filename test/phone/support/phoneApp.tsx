import './nativeModules';
import '@testing-library/react-native/dont-cleanup-after-each';
import { CommonActions, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Modal } from 'react-native';
import logins from '../../../dev/logins.json';
import '../../../index';
import { FloatingTabBar } from '../../../src/routes/tabBar/FloatingTabBar';
import { TabNavigator } from '../../../src/routes/TabNavigator';
import { connectNetworking, SERVER_ADDRESS } from './nativeNetworking';
import { expectContent, WAIT_OPTIONS } from './renderedViews';

export interface PhoneApp {
  /** Of the stack and of the tab bar. */
  routeNames: string[];
  /** Unmounts every other screen, so that none of their content can satisfy a test. */
  openRoute(name: string, params?: object): void;
}

/** Mounts the component that index.ts registered, and signs in as the master. */
export async function startApp(serverUrl: string): Promise<PhoneApp> {
  connectNetworking(serverUrl);
  const [App] = jest.mocked(registerRootComponent).mock.lastCall!;
  // The sync and the queries update the screens at any time, not only within `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<App />);

  const { email, password } = logins.find(({ role }) => role === 'master')!;
  await expectContent('Server address');
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.changeText(screen.getByLabelText('Server address'), SERVER_ADDRESS);
  await pressButton('Sign in');

  const tabs = await waitFor(() => screen.UNSAFE_getByType(TabNavigator), WAIT_OPTIONS);
  const stack: NavigationProp<ParamListBase> = tabs.props.navigation;
  const tabNames: string[] = tabs.findByType(FloatingTabBar).props.state.routeNames;
  return {
    routeNames: [...tabNames, ...stack.getState().routeNames.filter((name) => name !== 'Tabs')],
    openRoute(name, params) {
      const route = tabNames.includes(name)
        ? { name: 'Tabs', params: { screen: name } }
        : { name, params };
      act(() => stack.dispatch(CommonActions.reset({ routes: [route] })));
    },
  };
}

export async function pressButton(name: string): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name }, WAIT_OPTIONS);
  // A modal's button follows one of the same name on the screen.
  fireEvent.press(buttons.at(-1)!);
}

/** Signing out stops the sync's timers and the long poll. */
export async function stopApp(app: PhoneApp): Promise<void> {
  app.openRoute('Settings');
  await pressButton('Sign out');
  await expectContent('Cancel');
  await pressButton('Sign out');
  for (const modal of screen.UNSAFE_queryAllByType(Modal)) modal.props.onDismiss?.();
  await expectContent('Server address');
  screen.unmount();
}
