import { fireEvent, screen } from '@testing-library/react-native';
import { SessionContext } from '../../hooks/useSession';
import type { Session } from '../../services/session/session';
import { ErrorBoundary, QueryScope, Text } from '..';
import { renderWithUi } from '../../../test/support/renderWithUi';
import { useLocalQuery } from '../../hooks/useLocalQuery';

jest.useFakeTimers();
jest.mock('../../database/trackedQuery', () => ({
  runTrackedQuery: async (_db: unknown, query: () => unknown) => ({
    result: await query(),
    tables: [],
  }),
}));

const session = { store: { subscribe: () => () => undefined } } as unknown as Session;

test('"Try again" runs a failed query again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const findStreet = jest.fn<Promise<string>, []>().mockRejectedValue(new Error('SQLITE_BUSY'));
  function Street() {
    return <Text>{useLocalQuery(findStreet)}</Text>;
  }
  await renderWithUi(
    <SessionContext value={session}>
      <QueryScope>
        <ErrorBoundary>
          <Street />
        </ErrorBoundary>
      </QueryScope>
    </SessionContext>,
  );
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  findStreet.mockResolvedValue('Lindenstraße');
  fireEvent.press(retryButton);

  expect(await screen.findByText('Lindenstraße')).toBeOnTheScreen();
});
