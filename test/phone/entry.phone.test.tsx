import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

test('the production entry starts at the sign-in screen', async () => {
  const [App] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<App />);
  expect(
    await screen.findByRole('button', { name: 'Sign in' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
