import { createPageFetcher } from './pageFetcher';

function setUpFetcher(pagesByCursor: Record<string, object>) {
  const requestedCursors: string[] = [];
  async function sendRequest({ params: { since } }) {
    requestedCursors.push(since);
    return pagesByCursor[since] ?? Promise.reject(new Error(`No page follows ${since}`));
  }
  return { requestedCursors, fetchNextPage: createPageFetcher({ sendRequest }, 'a') };
}

const FIRST_PAGE = { since: 'b', more: true, nextSince: 'c' };

test('requests two pages ahead', async () => {
  const { requestedCursors, fetchNextPage } = setUpFetcher({ a: FIRST_PAGE });
  await fetchNextPage();
  expect(requestedCursors).toEqual(['a', 'b', 'c']);
});

test('requests a correctly predicted page once', async () => {
  const { requestedCursors, fetchNextPage } = setUpFetcher({
    a: FIRST_PAGE,
    b: { since: 'c', more: true },
  });
  await fetchNextPage();
  await fetchNextPage();
  expect(requestedCursors).toEqual(['a', 'b', 'c']);
});

test('discards a page whose predicted cursor was wrong', async () => {
  const { fetchNextPage } = setUpFetcher({
    a: FIRST_PAGE,
    b: { since: 'd', more: true },
    c: { since: 'discarded', more: false },
    d: { since: 'e', more: false },
  });
  await fetchNextPage();
  await fetchNextPage();
  expect(await fetchNextPage()).toMatchObject({ since: 'e' });
});

test('reports a failed request only after the pages before it', async () => {
  const { fetchNextPage } = setUpFetcher({ a: FIRST_PAGE, b: { since: 'c', more: true } });
  await fetchNextPage();
  await fetchNextPage();
  await expect(fetchNextPage()).rejects.toThrow('No page follows c');
});
