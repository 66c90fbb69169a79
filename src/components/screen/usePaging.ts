import { useState } from 'react';

interface Paging {
  limit: number;
  /** Raises `limit` by a page, unless `loadedCount` shows that the query has no more rows. */
  loadMore(loadedCount: number | undefined): void;
}

/** A row limit that returns to one page when `resetKey`, a JSON value, changes. */
export function usePaging(resetKey: unknown = null, pageSize = 50): Paging {
  const key = JSON.stringify(resetKey);
  const [state, setState] = useState({ key, limit: pageSize });
  if (state.key !== key) setState({ key, limit: pageSize });
  const { limit } = state;
  return {
    limit,
    loadMore: (loadedCount = 0) => {
      if (loadedCount >= limit) setState({ key, limit: limit + pageSize });
    },
  };
}
