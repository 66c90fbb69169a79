import { getIn, useFormikContext } from 'formik';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Tag from 'iconsax-react-nativejs/dist/cjs/Tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Section, useConfirm } from '../../components';
import { MAX_INVOICE_ITEMS } from '../../domain/entities/invoice';
import { addPriceItem } from '../../domain/invoices/invoiceDraft';
import type { InvoiceItem } from '../../domain/invoices/invoiceTotals';
import { InvoiceItemCard } from './InvoiceItemCard';
import { hasAmount, omitBlankLastItem, type InvoiceValues } from './invoiceSchema';
import { InvoiceTotals } from './InvoiceTotals';
import { PriceListSheet } from './PriceListSheet';

const EMPTY_ITEM: InvoiceItem = { text: '', qty: '1', unitPrice: '' };

export function InvoiceItemsSection({ taxRate }: { taxRate: string }): ReactElement {
  const { t } = useTranslation(['invoices', 'firm', 'common']);
  const confirm = useConfirm();
  const {
    values: { items },
    errors,
    setFieldValue,
  } = useFormikContext<InvoiceValues>();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [isPriceListOpen, setIsPriceListOpen] = useState(false);
  const filledItems = omitBlankLastItem(items);
  const isFull = items.length >= MAX_INVOICE_ITEMS;

  function replaceItems(newItems: InvoiceItem[], indexToExpand: number | null = null): void {
    setExpandedIndex(indexToExpand);
    void setFieldValue('items', newItems);
  }

  async function removeItem({ text }: InvoiceItem, index: number): Promise<void> {
    const isConfirmed =
      text === '' ||
      (await confirm({
        title: t('removeTitle'),
        message: text,
        confirmLabel: t('common:remove'),
        isDestructive: true,
      }));
    if (isConfirmed) replaceItems(items.filter((_, otherIndex) => otherIndex !== index));
  }

  return (
    <Section title={t('items')}>
      {items.map((item, index) => (
        <InvoiceItemCard
          key={index}
          index={index}
          isExpanded={
            index === expandedIndex ||
            !hasAmount(item) ||
            getIn(errors, `items.${index}`) !== undefined
          }
          onExpand={() => setExpandedIndex(index)}
          onRemove={() => removeItem(item, index)}
        />
      ))}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon={Tag}
          label={t('firm:prices.title')}
          isDisabled={isFull}
          onPress={() => setIsPriceListOpen(true)}
        />
        <Button
          isCompact
          variant="secondary"
          icon={Add}
          label={t('addItem')}
          isDisabled={isFull}
          onPress={() => replaceItems([...filledItems, EMPTY_ITEM], filledItems.length)}
        />
      </ButtonRow>
      <Card>
        <InvoiceTotals items={items.filter(hasAmount)} taxRate={taxRate} />
      </Card>
      <PriceListSheet
        isVisible={isPriceListOpen}
        onChoose={(priceItem) => replaceItems(addPriceItem(filledItems, priceItem))}
        onClose={() => setIsPriceListOpen(false)}
      />
    </Section>
  );
}
