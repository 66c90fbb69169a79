import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  DISMISSAL_MS,
  ModalTimingProvider,
  SCREEN_TRANSITION_MS,
  useIsPresented,
  useReportScreenTransition,
} from './modalTiming';

const IS_IMMEDIATE = Platform.OS !== 'ios';

function renderModals(initialName: string | null) {
  return renderHook(
    (visibleName: string | null) => ({
      isSignaturePresented: useIsPresented(visibleName === 'signature'),
      isEmailPresented: useIsPresented(visibleName === 'email'),
      reportTransition: useReportScreenTransition(),
    }),
    { initialProps: initialName, wrapper: ModalTimingProvider },
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a modal on a settled screen is presented at once', () => {
  expect(renderModals('signature').result.current.isSignaturePresented).toBe(true);
});

test('a modal that replaces another waits for its dismissal on iOS', () => {
  const { result, rerender } = renderModals('signature');
  rerender('email');
  expect(result.current.isEmailPresented).toBe(IS_IMMEDIATE);
  act(() => jest.advanceTimersByTime(DISMISSAL_MS));
  expect(result.current.isEmailPresented).toBe(true);
});

test('a modal waits for a screen transition on iOS', () => {
  const { result, rerender } = renderModals(null);
  result.current.reportTransition();
  rerender('email');
  expect(result.current.isEmailPresented).toBe(IS_IMMEDIATE);
  act(() => jest.advanceTimersByTime(SCREEN_TRANSITION_MS));
  expect(result.current.isEmailPresented).toBe(true);
});

test('a modal that closes while it waits is never presented', () => {
  const { result, rerender } = renderModals('signature');
  rerender('email');
  rerender(null);
  act(() => jest.runAllTimers());
  expect(result.current.isEmailPresented).toBe(false);
});
