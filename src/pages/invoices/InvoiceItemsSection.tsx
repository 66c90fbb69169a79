import { getIn, useFormikContext } from 'formik';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Tag from 'iconsax-react-nativejs/dist/cjs/Tag';
import { memo, useState, type ReactElement } from 'react';
import { Button, ButtonRow, Card, Section, Stack, useConfirm } from '../../components';
import { MAX_INVOICE_ITEMS } from '../../domain/entities/invoice';
import { addPriceItem } from '../../domain/invoices/invoiceDraft';
import type { InvoiceContext } from '../../domain/invoices/invoiceTerms';
import type { InvoiceItem } from '../../domain/invoices/invoiceTotals';
import { calculateLineAmounts } from '../../domain/invoices/invoiceTotals';
import { sumPayments } from '../../domain/payments/payments';
import { useTranslation } from '../../hooks/useTranslation';
import { BalanceRows } from '../payments/BalanceRows';
import { InvoiceItemCard } from './InvoiceItemCard';
import {
  hasAmount,
  omitBlankLastItem,
  resolveFormTerms,
  type InvoiceValues,
} from './invoiceSchema';
import { InvoiceTotals } from './InvoiceTotals';
import { PriceListSheet } from './PriceListSheet';

const EMPTY_ITEM: InvoiceItem = { text: '', qty: '1', unitPrice: '' };

interface InvoiceItemsSectionProps {
  context: InvoiceContext;
  isStatutoryFee?: boolean;
}

export const InvoiceItemsSection = memo(function InvoiceItemsSection({
  context,
  isStatutoryFee = false,
}: InvoiceItemsSectionProps): ReactElement {
  const { t } = useTranslation(['invoices', 'firm', 'common']);
  const confirm = useConfirm();
  const { values, errors, setFieldValue } = useFormikContext<InvoiceValues>();
  const { items } = values;
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [isPriceListOpen, setIsPriceListOpen] = useState(false);
  const filledItems = omitBlankLastItem(items);
  const pricedItems = items.filter(hasAmount);
  const { items: netItems, taxRate, amountDue } = resolveFormTerms(values, context);
  const lineAmounts = calculateLineAmounts(netItems);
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
          lineAmount={lineAmounts[pricedItems.indexOf(item)]}
          hasVat={taxRate !== '0'}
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
        <InvoiceTotals items={netItems} taxRate={taxRate} />
        {context.carriedPayments.length > 0 && (
          <Stack gap="xs">
            <BalanceRows paid={sumPayments(context.carriedPayments)} balance={amountDue} />
          </Stack>
        )}
      </Card>
      <PriceListSheet
        isVisible={isPriceListOpen}
        isStatutoryFee={isStatutoryFee}
        onChoose={(priceItem) => replaceItems(addPriceItem(filledItems, priceItem))}
        onClose={() => setIsPriceListOpen(false)}
      />
    </Section>
  );
});
