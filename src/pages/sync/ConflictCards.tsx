import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactElement } from 'react';
import { Button, ButtonRow, useAction } from '../../components';
import type { CurrentConflict } from '../../database/sync/conflicts';
import type { QueuedOperation } from '../../database/sync/syncTables';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  applyOperationAgain,
  discardOperation,
  keepMyValues,
  takeTheirValues,
} from '../../services/sync/syncActions';
import { FieldComparison, listDifferingFields } from '../changes/FieldComparison';
import { ChangeCard } from './ChangeCard';
import { getOperationAction } from './QueueCards';

/** A field that both sides changed. It shows each side's newest value. */
export function MergeConflictCard({ conflict }: { conflict: CurrentConflict }): ReactElement {
  const { t } = useTranslation('sync');
  const session = useSession();
  const { id, entity, myValues, theirValues, supersededValues } = conflict;
  const chooseMyValues = useAction(() => keepMyValues(session, id));
  const chooseTheirValues = useAction(() => takeTheirValues(session, id));

  return (
    <ChangeCard
      subject={conflict}
      fields={listDifferingFields(myValues, theirValues)}
      message={t(supersededValues ? 'changedAgainMessage' : 'mergedMessage')}
      icon={Warning2}
      tone="warning"
    >
      <FieldComparison
        entity={entity}
        left={{ label: t('mine'), values: myValues }}
        right={{ label: t('theirs'), values: theirValues }}
        earlier={supersededValues && { label: t('earlier'), values: supersededValues }}
      />
      <ButtonRow>
        <Button isCompact label={t('keepMine')} onPress={chooseMyValues} />
        <Button isCompact variant="secondary" label={t('takeTheirs')} onPress={chooseTheirValues} />
      </ButtonRow>
    </ChangeCard>
  );
}

/** An appointment change over which the server's copy won. */
export function SupersededCard({ operation }: { operation: QueuedOperation }): ReactElement {
  const { t } = useTranslation('sync');
  const session = useSession();
  const { id, entity, recordId, payload } = operation;
  const record = useRecord(entity, recordId) ?? undefined;
  const reapplyChange = useAction(() => applyOperationAgain(session, id));
  const discardChange = useAction(() => discardOperation(session, id));

  return (
    <ChangeCard
      subject={operation}
      fields={listDifferingFields(payload, record)}
      action={t(getOperationAction(operation))}
      message={t('supersededMessage')}
      icon={Warning2}
      tone="warning"
    >
      <FieldComparison
        entity={entity}
        left={{ label: t('mine'), values: payload }}
        right={record && { label: t('theirs'), values: record }}
      />
      <ButtonRow>
        {record && (
          <Button isCompact variant="secondary" label={t('applyAgain')} onPress={reapplyChange} />
        )}
        <Button isCompact label={t('keepTheirs')} onPress={discardChange} />
      </ButtonRow>
    </ChangeCard>
  );
}
