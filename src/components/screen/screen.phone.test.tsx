import { NavigationContext } from '@react-navigation/native';
import { fireEvent, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  Button,
  Screen,
  Sheet,
  SplitView,
  Text,
  useContentWidth,
  useToast,
  WindowSizeContext,
} from '..';
import { renderWithUi } from '../../../test/support/renderWithUi';
import { spacing } from '../../theme';

const IS_ANDROID = Platform.OS === 'android';

const ContentWidth = () => <Text>{useContentWidth()}</Text>;

function renderInRoute(children: ReactNode, isFocused: boolean) {
  const navigation = {
    isFocused: () => isFocused,
    addListener: () => () => {},
    getState: () => ({ routes: [] }),
  };
  return renderWithUi(
    <NavigationContext value={navigation as never}>{children}</NavigationContext>,
  );
}

afterEach(() => jest.clearAllMocks());

describe("Android's back button", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => addListener.mock.calls.some(([, handleBack]) => handleBack());

  test('calls onBack of the focused screen', async () => {
    const onBack = jest.fn();
    await renderInRoute(<Screen title="Read" onBack={onBack} />, true);
    pressBack();
    expect(onBack).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  });

  test('is left to the navigator by a covered screen', async () => {
    await renderInRoute(<Screen title="Read" onBack={jest.fn()} />, false);
    expect(pressBack()).toBe(false);
  });
});

test("a toast does not go to a covered screen's sheet on Android", async () => {
  function SaveButton() {
    const { showToast } = useToast();
    return <Button label="Save" onPress={() => showToast('Saved')} />;
  }
  await renderInRoute(
    <>
      <SaveButton />
      <Sheet isVisible title="Filter" onClose={jest.fn()} />
    </>,
    false,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Saved');
  const sheet = within(await screen.findByLabelText('Filter'));
  expect(sheet.queryAllByText('Saved')).toHaveLength(IS_ANDROID ? 0 : 1);
});

test('a split view keeps its panes clear of a notch at the side', async () => {
  await renderWithUi(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 21, left: 59, right: 59 }}>
      <SplitView
        renderList={() => <ContentWidth />}
        renderDetail={() => null}
        openScreen={() => {}}
      />
    </SafeAreaInsetsContext>,
  );
  const expectedWidth = Dimensions.get('window').width - 2 * 59 - 2 * spacing.gutter;
  expect(screen.getByText(String(expectedWidth))).toBeOnTheScreen();
});

describe('a split view on a tablet', () => {
  const TABLET = { width: 820, height: 1180, scale: 2, fontScale: 1 };

  function renderSplitView(defaultItem: string | null) {
    return renderWithUi(
      <WindowSizeContext value={TABLET}>
        <SplitView
          defaultItem={defaultItem}
          renderList={() => <ContentWidth />}
          renderDetail={(item, closeDetail) => (
            <Button label={`Delete ${item}`} onPress={closeDetail} />
          )}
          openScreen={() => {}}
        />
      </WindowSizeContext>,
    );
  }

  test('gives the list the whole width if it has nothing to open', async () => {
    await renderSplitView(null);
    expect(screen.getByText(String(TABLET.width - 2 * spacing.gutter))).toBeOnTheScreen();
  });

  test('does not reopen a default item that was deleted', async () => {
    await renderSplitView('first');
    fireEvent.press(screen.getByRole('button', { name: 'Delete first' }));
    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });
});
