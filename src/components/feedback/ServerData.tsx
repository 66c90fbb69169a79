import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import type { ReactElement, ReactNode } from 'react';
import { describeError } from '../../hooks/describeError';
import type { ServerQueryState } from '../../hooks/useServerQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorBoundary';
import { LoadingState } from './LoadingState';

interface ServerDataProps<Result> {
  query: ServerQueryState<Result>;
  children(data: Result): ReactNode;
}

/** The result of a server query, or its loading, offline or error state. */
export function ServerData<Result>({ query, children }: ServerDataProps<Result>): ReactElement {
  const { t } = useTranslation();
  const { data, error, isOnline, refetch } = query;

  if (data === undefined) {
    if (!isOnline) {
      return <EmptyState icon={CloudCross} title={t('offline')} message={t('needsConnection')} />;
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <>
      {!isOnline && <Banner tone="warning" icon={CloudCross} message={t('needsConnection')} />}
      {isOnline && error !== undefined && (
        <Banner
          tone="bad"
          message={describeError(error)}
          action={{ label: t('retry'), onPress: refetch }}
        />
      )}
      {children(data)}
    </>
  );
}
