import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  ButtonRow,
  FormGrid,
  useAction,
  useBusyAction,
  useConfirm,
} from '../../components';
import { FORWARDED_ERROR_CODE } from '../../database/sync/refusedOperations';
import type { QueueStatus } from '../../database/sync/statusQueries';
import { AppError } from '../../domain/errors/appError';
import { MAX_FILE_MEGABYTES } from '../../domain/limits';
import { describeError } from '../../hooks/describeError';
import { useTranslation } from '../../hooks/useTranslation';

// The queue stores an error's code without its params.
const ERROR_PARAMS = { maxMegabytes: MAX_FILE_MEGABYTES };

interface FailureActionsProps {
  status: QueueStatus;
  errorCode: string | null;
  onRetry(): Promise<void>;
  onDiscard(): Promise<void>;
}

/** Why a queued change failed, with Retry. Only what the server refused can be discarded. */
export function FailureActions({
  status,
  errorCode,
  onRetry,
  onDiscard,
}: FailureActionsProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const isRefused = status === 'refused';
  const reason = describeError(
    new AppError(errorCode ?? 'syncFailed', `The change is ${status}`, ERROR_PARAMS),
  );

  const [retryChange, isRetrying] = useBusyAction(onRetry);
  const dismissChange = useAction(onDiscard);
  const discardChange = useConfirmedDiscard(onDiscard);

  if (errorCode === FORWARDED_ERROR_CODE) {
    return (
      <FormGrid>
        <Banner tone="warning" message={reason} />
        <Button isCompact variant="secondary" label={t('dismiss')} onPress={dismissChange} />
      </FormGrid>
    );
  }

  return (
    <FormGrid>
      <Banner tone="bad" message={isRefused ? reason : `${reason} ${t('willRetry')}`} />
      <ButtonRow>
        <Button
          isCompact
          label={t('retry')}
          icon={Refresh}
          isBusy={isRetrying}
          onPress={retryChange}
        />
        {isRefused && (
          <Button
            isCompact
            variant="secondary"
            label={t('common:discard')}
            icon={Trash}
            onPress={discardChange}
          />
        )}
      </ButtonRow>
    </FormGrid>
  );
}

export function useConfirmedDiscard(onDiscard: () => Promise<void>): () => Promise<void> {
  const { t } = useTranslation(['sync', 'common']);
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  });
}
