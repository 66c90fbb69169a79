import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import DocumentUpload from 'iconsax-react-nativejs/dist/cjs/DocumentUpload';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import type { ReactElement } from 'react';
import type { QueueStatus } from '../../database/sync/statusQueries';
import type { QueuedOperation, QueuedUpload } from '../../database/sync/syncTables';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  discardOperation,
  discardUpload,
  retryOperation,
  retryUpload,
} from '../../services/sync/syncActions';
import { FieldComparison, listDifferingFields } from '../changes/FieldComparison';
import { ChangeCard } from './ChangeCard';
import { FailureActions } from './FailureActions';

export function getOperationAction({
  op,
  isCreate,
}: QueuedOperation): 'created' | 'changed' | 'deleted' | 'recovered' {
  if (op === 'upsert') return isCreate ? 'created' : 'changed';
  return op === 'delete' ? 'deleted' : 'recovered';
}

export function OperationCard({
  operation,
}: {
  operation: QueuedOperation & { status: QueueStatus };
}): ReactElement {
  const { t } = useTranslation('sync');
  const session = useSession();
  const { id, entity, payload, earlierValues, status, errorCode } = operation;
  const action = getOperationAction(operation);
  const isWaiting = status === 'waiting';

  return (
    <ChangeCard
      subject={operation}
      fields={action === 'changed' ? listDifferingFields(payload, earlierValues) : []}
      action={t(action)}
      icon={isWaiting ? Timer1 : Danger}
      tone={isWaiting ? 'neutral' : 'bad'}
    >
      {!isWaiting && (
        <>
          {status === 'refused' && (
            <FieldComparison entity={entity} left={{ label: t('mine'), values: payload }} />
          )}
          <FailureActions
            status={status}
            errorCode={errorCode}
            onRetry={() => retryOperation(session, id)}
            onDiscard={() => discardOperation(session, id)}
          />
        </>
      )}
    </ChangeCard>
  );
}

export function UploadCard({
  upload,
}: {
  upload: QueuedUpload & { status: QueueStatus };
}): ReactElement {
  const { t } = useTranslation('sync');
  const session = useSession();
  const { id, status, errorCode } = upload;
  const isWaiting = status === 'waiting';

  return (
    <ChangeCard
      subject={upload}
      action={t('file')}
      icon={DocumentUpload}
      tone={isWaiting ? 'neutral' : 'bad'}
    >
      {!isWaiting && (
        <FailureActions
          status={status}
          errorCode={errorCode}
          onRetry={() => retryUpload(session, id)}
          onDiscard={() => discardUpload(session, id)}
        />
      )}
    </ChangeCard>
  );
}
