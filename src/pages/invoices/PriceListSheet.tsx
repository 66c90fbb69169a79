import Tag from 'iconsax-react-nativejs/dist/cjs/Tag';
import type { ReactElement } from 'react';
import { EmptyState, ListCard, Sheet, Stack } from '../../components';
import { listPriceItems } from '../../database/queries/invoices';
import type { EntityRecord } from '../../domain/entities/registry';
import { isStatutoryTask } from '../../domain/statutoryChecks/statutoryTasks';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { usePriceText } from '../firm/usePriceText';

interface PriceListSheetProps {
  isVisible: boolean;
  /** Fees and free work never share an invoice. */
  isStatutoryFee: boolean;
  onChoose(priceItem: EntityRecord<'priceItem'>): void;
  onClose(): void;
}

export function PriceListSheet({
  isVisible,
  isStatutoryFee,
  onChoose,
  onClose,
}: PriceListSheetProps): ReactElement {
  const { t } = useTranslation(['invoices', 'firm']);
  const describePrice = usePriceText();
  const priceItems = useLocalQuery(listPriceItems)?.filter(
    ({ task }) => isStatutoryTask(task) === isStatutoryFee,
  );
  return (
    <Sheet isVisible={isVisible} title={t('firm:prices.title')} onClose={onClose}>
      {priceItems?.length === 0 && (
        <EmptyState icon={Tag} title={t('firm:prices.emptyTitle')} message={t('emptyPriceList')} />
      )}
      <Stack gap="sm">
        {priceItems?.map((priceItem) => (
          <ListCard
            key={priceItem.id}
            title={priceItem.text}
            detail={describePrice(priceItem)}
            onPress={() => {
              onChoose(priceItem);
              onClose();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
