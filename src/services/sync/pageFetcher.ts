import type { ApiClient } from '../../api/apiClient';
import { requestPull } from '../../api/syncApi';
import type { PullResponse } from '../../domain/sync/protocol';

interface PageRequest {
  cursor: string | null;
  response: Promise<PullResponse<string>>;
}

/**
 * Each call of the result returns the following page. Up to two more are requested meanwhile, so
 * that the server, the network and SQLite work at the same time.
 */
export function createPageFetcher(
  api: ApiClient,
  firstCursor: string | null,
): () => Promise<PullResponse<string>> {
  function sendRequest(cursor: string | null): PageRequest {
    const response = requestPull(api, cursor);
    // A failure is handled when the page is awaited.
    response.catch(() => undefined);
    return { cursor, response };
  }

  let nextRequest = sendRequest(firstCursor);
  let predictedRequest: PageRequest | undefined;
  return async () => {
    const page = await nextRequest.response;
    if (page.more) {
      nextRequest =
        predictedRequest?.cursor === page.since ? predictedRequest : sendRequest(page.since);
      predictedRequest = page.nextSince ? sendRequest(page.nextSince) : undefined;
    }
    return page;
  };
}
