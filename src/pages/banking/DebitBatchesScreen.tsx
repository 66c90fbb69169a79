import DocumentCode from 'iconsax-react-nativejs/dist/cjs/DocumentCode';
import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import type { ReactElement } from 'react';
import {
  EmptyState,
  GridScreen,
  ListCard,
  useActionSheet,
  useConfirm,
  usePaging,
  type SheetAction,
} from '../../components';
import { listDebitBatches, type DebitBatchRow } from '../../database/queries/debitBatches';
import { buildMessageId } from '../../domain/banking/debitReferences';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { shareDebitFile, withdrawDebitBatch } from '../../services/banking/directDebits';
import { UndoIcon } from '../drawing/toolIcons';
import { OfflineBanner } from './OfflineBanner';

const PAGE_SIZE = 16;
const STATE_TONES = { submitted: 'warning', executed: 'good', withdrawn: 'neutral' } as const;

export function DebitBatchesScreen(): ReactElement {
  const { t } = useTranslation('banking', { keyPrefix: 'batches' });
  const { limit, loadMore } = usePaging(null, PAGE_SIZE);
  const batches = useRetainedLocalQuery(listDebitBatches, limit);
  return (
    <GridScreen
      title={t('title')}
      avoidsKeyboard={false}
      listHeader={<OfflineBanner />}
      items={batches}
      getKey={({ id }) => id}
      renderItem={(batch) => <BatchCard batch={batch} />}
      onEndReached={() => loadMore(batches?.length)}
      empty={<EmptyState icon={DocumentCode} title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}

function BatchCard({ batch }: { batch: DebitBatchRow }): ReactElement {
  const { t } = useTranslation('banking');
  const { formatDate, formatDateTime, formatMoney } = useFormat();
  const session = useSession();
  const chooseAction = useActionSheet();
  const confirm = useConfirm();
  const { id, state } = batch;

  async function requestWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('batches.withdrawTitle'),
      message: t('batches.withdrawMessage'),
      confirmLabel: t('batches.withdrawConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await withdrawDebitBatch(session, id);
  }

  function openMenu(): Promise<void> {
    const actions: SheetAction[] = [
      {
        label: t('batches.share'),
        icon: Export,
        onPress: () => shareDebitFile(session, id, t('debits.file')),
      },
    ];
    if (state === 'submitted') {
      const label = t('batches.withdraw');
      actions.push({ label, icon: UndoIcon, isDestructive: true, onPress: requestWithdrawal });
    }
    return chooseAction({ title: t('debits.file'), message: t('batches.shareHint'), actions });
  }

  return (
    <ListCard
      icon={DocumentCode}
      caption={formatDateTime(batch.createdAt)}
      title={joinDetails([
        t('debits.count', { count: batch.collectionCount }),
        formatMoney(batch.total),
      ])}
      detail={[
        t('batches.firstDate', { date: formatDate(batch.firstDate) }),
        buildMessageId(id),
      ].join('\n')}
      status={{ label: t(`batches.states.${state}`), tone: STATE_TONES[state] }}
      onPress={state === 'withdrawn' ? undefined : openMenu}
    />
  );
}
