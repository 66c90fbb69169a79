import { useNavigation } from '@react-navigation/native';
import Bank from 'iconsax-react-nativejs/dist/cjs/Bank';
import CardReceive from 'iconsax-react-nativejs/dist/cjs/CardReceive';
import DocumentCode from 'iconsax-react-nativejs/dist/cjs/DocumentCode';
import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import { useMemo, type ReactElement } from 'react';
import { Button, EmptyState, MenuRow, MenuSection, useBusyAction } from '../../components';
import { listDebitItems } from '../../database/queries/directDebits';
import { MAX_BATCH_COLLECTIONS } from '../../domain/banking/bankingLimits';
import type { DebitItem } from '../../domain/banking/directDebits';
import { sumAmounts } from '../../domain/invoices/invoiceTotals';
import { joinDetails } from '../../domain/text/joinDetails';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { createDebitBatch, shareDebitFile } from '../../services/banking/directDebits';
import { MissingFirmDetails } from '../firm/FirmDetailsPrompt';
import { SelectionScreen, type SelectionCard } from '../monthEnd/SelectionScreen';
import { useSelection, type SelectionRules } from '../monthEnd/useSelection';
import { OfflineBanner } from './OfflineBanner';
import { useConfirmSynced } from './useConfirmSynced';

const SELECTION_RULES: SelectionRules<DebitItem> = {
  getKey: ({ invoiceId }) => invoiceId,
  isSelectable: ({ state }) => state === 'collectible',
};

export function DirectDebitsScreen(): ReactElement {
  const { t } = useTranslation('banking');
  const { formatDate, formatMoney } = useFormat();
  const { navigate } = useNavigation();
  const session = useSession();
  const confirmSynced = useConfirmSynced();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const allItems = useLocalQuery(listDebitItems, useToday());
  const items = useMemo(
    () => allItems?.filter(({ state }) => state !== 'submitted' && state !== 'returned'),
    [allItems],
  );
  const submittedCount = allItems?.filter(({ state }) => state === 'submitted').length ?? 0;
  const selection = useSelection(items, SELECTION_RULES);
  // The rest stays in the list for a second file.
  const batchItems = selection.selectedItems.slice(0, MAX_BATCH_COLLECTIONS);

  const [createFile, isBusy] = useBusyAction(async () => {
    if (!(await confirmSynced())) return;
    const invoiceIds = batchItems.map(({ invoiceId }) => invoiceId);
    await shareDebitFile(session, await createDebitBatch(session, invoiceIds), t('debits.file'));
  });

  function describeItem(item: DebitItem): SelectionCard {
    const { state, mandate } = item;
    const isCollectible = state === 'collectible';
    const date = isCollectible && t('debits.date', { date: formatDate(item.date) });
    return {
      caption: formatMoney(item.amount),
      title: mandate.holderName,
      detail: [mandate.propertyAddress, joinDetails([item.invoiceNumber, date])].join('\n'),
      status: isCollectible ? null : { label: t(`debitStates.${state}`), tone: 'warning' },
      onPress: () => navigate('DocumentViewer', { entity: 'invoice', recordId: item.invoiceId }),
    };
  }

  return (
    <SelectionScreen
      title={t('debits.title')}
      subtitle={t('debits.subtitle')}
      selection={selection}
      summary={joinDetails([
        t('debits.count', { count: batchItems.length }),
        formatMoney(sumAmounts(batchItems.map(({ amount }) => amount))),
      ])}
      describeItem={describeItem}
      listHeader={
        <>
          <OfflineBanner />
          <MissingFirmDetails requiredDetails={['name', 'iban', 'creditorId']} />
          <MenuSection>
            <MenuRow icon={Bank} label={t('mandates.title')} onPress={() => navigate('Mandates')} />
            <MenuRow
              icon={DocumentCode}
              label={t('batches.title')}
              detail={submittedCount > 0 ? t('debits.submitted', { count: submittedCount }) : null}
              onPress={() => navigate('DebitBatches')}
            />
          </MenuSection>
        </>
      }
      empty={
        <EmptyState
          icon={CardReceive}
          title={t('debits.emptyTitle')}
          message={t(submittedCount > 0 ? 'debits.uploadHint' : 'debits.emptyMessage')}
        />
      }
      footer={
        selection.selectableItems.length > 0 && (
          <Button
            label={t('debits.create')}
            icon={Export}
            isBusy={isBusy}
            isDisabled={!isOnline || batchItems.length === 0}
            onPress={createFile}
          />
        )
      }
    />
  );
}
