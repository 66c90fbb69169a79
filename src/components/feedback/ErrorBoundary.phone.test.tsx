import { fireEvent, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { ErrorBoundary, Text } from '..';
import { renderWithUi } from '../../../test/support/renderWithUi';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { createAppStore } from '../../redux/appStore';
import type { SessionManager } from '../../services/session/sessionManager';

jest.useFakeTimers();
jest.mock('../../database/trackedQuery', () => ({
  runTrackedQuery: async (_db: unknown, query: () => unknown) => ({
    result: await query(),
    tables: [],
  }),
}));

const subscribe = () => () => undefined;
const session = { store: { subscribe }, sync: { subscribe, getStatus: () => ({}) } };
const sessionManager = { subscribe, getState: () => ({ status: 'signedIn', session }) };

test('"Try again" runs a failed query again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const findStreet = jest.fn<Promise<string>, []>().mockRejectedValue(new Error('SQLITE_BUSY'));
  function Street() {
    return <Text>{useLocalQuery(findStreet)}</Text>;
  }
  await renderWithUi(
    <Provider store={createAppStore(sessionManager as unknown as SessionManager, DEFAULT_SETTINGS)}>
      <ErrorBoundary>
        <Street />
      </ErrorBoundary>
    </Provider>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  findStreet.mockResolvedValue('Lindenstraße');
  fireEvent.press(retryButton);

  expect(await screen.findByText('Lindenstraße')).toBeOnTheScreen();
});
