import ReceiptMinus from 'iconsax-react-nativejs/dist/cjs/ReceiptMinus';
import type { ReactElement } from 'react';
import {
  EmptyState,
  GridScreen,
  IconButton,
  ListCard,
  useAction,
  usePaging,
  useToast,
} from '../../components';
import { listWaivers } from '../../database/queries/billing';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import { useFormat } from '../../hooks/useFormat';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { voidWaiver } from '../../services/billing/waivers';
import { UndoIcon } from '../drawing/toolIcons';
import { useWorkEntriesText } from './useWorkEntriesText';

export function WaiversScreen(): ReactElement {
  const { t } = useTranslation('billing', { keyPrefix: 'waivers' });
  const { formatDate } = useFormat();
  const { showToast } = useToast();
  const session = useSession();
  const describeWork = useWorkEntriesText();
  const { limit, loadMore } = usePaging();
  const waivers = useRetainedLocalQuery(listWaivers, limit);
  const undoWaiver = useAction(async (waiverId: string) => {
    await voidWaiver(session, waiverId);
    showToast(t('undone'));
  });

  return (
    <GridScreen
      title={t('title')}
      avoidsKeyboard={false}
      items={waivers}
      getKey={({ waiver }) => waiver.id}
      renderItem={({ waiver, property, entries }) => (
        <ListCard
          icon={ReceiptMinus}
          title={formatStreetLine(property)}
          detail={`${describeWork(entries)}\n${t('decidedOn', { date: formatDate(waiver.createdAt) })}`}
          trailing={
            <IconButton
              variant="neutral"
              icon={UndoIcon}
              label={t('undo', { address: formatStreetLine(property) })}
              onPress={() => undoWaiver(waiver.id)}
            />
          }
        />
      )}
      onEndReached={() => loadMore(waivers?.length)}
      empty={<EmptyState icon={ReceiptMinus} title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}
