import { useEffect, useState } from 'react';
import type { ImportRun } from '../../domain/import/importProtocol';
import { useSession } from '../../hooks/useSession';
import { fetchLatestImportRun } from '../../services/import/importService';

const POLL_INTERVAL_MS = 500;

/** Follows the run that is set, or one that is still going when the screen opens. */
export function useImportRun(): [run: ImportRun, setRun: (run: ImportRun) => void] {
  const { api, sync } = useSession();
  const [run, setRun] = useState<ImportRun>({ status: 'none' });

  useEffect(() => {
    fetchLatestImportRun(api).then(
      (latestRun) => latestRun.status === 'running' && setRun(latestRun),
      // Choosing a file reports an unreachable server.
      () => undefined,
    );
  }, [api]);

  useEffect(() => {
    if (run.status === 'finished') void sync.syncNow();
    if (run.status !== 'running') return undefined;
    const timer = setTimeout(() => {
      // After a failed request, the copy schedules the next one.
      fetchLatestImportRun(api).then(setRun, () => setRun({ ...run }));
    }, POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [api, sync, run]);

  return [run, setRun];
}
