import { NavigationContext } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { BelowViewport, Screen, Text, WindowSizeContext } from '..';
import { renderWithUi } from '../../../test/support/renderWithUi';

const PHONE_WIDTH = 360;
const TABLET_WIDTH = 1024;

function renderInRoute(children: ReactNode, { width = PHONE_WIDTH, isFocused = true } = {}) {
  const navigation = {
    isFocused: () => isFocused,
    addListener: () => () => {},
    getState: () => ({ routes: [] }),
  };
  return renderWithUi(
    <WindowSizeContext value={{ width, height: 740, scale: 1, fontScale: 1 }}>
      <NavigationContext value={navigation as never}>{children}</NavigationContext>
    </WindowSizeContext>,
  );
}

const passOneSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('content below the viewport', () => {
  const content = (
    <BelowViewport>
      <Text>History</Text>
    </BelowViewport>
  );

  test('follows a moment later on a phone', async () => {
    await renderInRoute(content);
    expect(screen.queryByText('History')).toBeNull();
    await passOneSecond();
    expect(screen.getByText('History')).toBeOnTheScreen();
  });

  test('is there at once on a tablet', async () => {
    await renderInRoute(content, { width: TABLET_WIDTH });
    expect(screen.getByText('History')).toBeOnTheScreen();
  });

  test('waits while another screen covers its own', async () => {
    await renderInRoute(content, { isFocused: false });
    await passOneSecond();
    expect(screen.queryByText('History')).toBeNull();
  });
});

test('a screen shows its header only if loading takes long', async () => {
  await renderInRoute(<Screen title="Invoice" isLoading />);
  expect(screen.queryByText('Invoice')).toBeNull();
  await passOneSecond();
  expect(screen.getByText('Invoice')).toBeOnTheScreen();
});
