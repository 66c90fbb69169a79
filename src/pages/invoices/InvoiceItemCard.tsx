import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import Decimal from 'decimal.js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormDecimalField,
  FormTextField,
  IconButton,
  ListCard,
  Row,
  Stack,
  Stepper,
  Text,
  useFormField,
} from '../../components';
import { calculateLineAmount, type InvoiceItem } from '../../domain/invoices/invoiceTotals';
import { useFormat } from '../../hooks/useFormat';
import { FieldPair } from '../calendar/FieldPair';
import { hasAmount } from './invoiceSchema';

interface InvoiceItemCardProps {
  index: number;
  isExpanded: boolean;
  onExpand(): void;
  onRemove(): void;
}

const MAX_STEPPED_QUANTITY = 9999;

export function InvoiceItemCard({
  index,
  isExpanded,
  onExpand,
  onRemove,
}: InvoiceItemCardProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatMoney, formatNumber } = useFormat();
  const path = `items.${index}`;
  const position = index + 1;
  const { value: item, onChange } = useFormField<InvoiceItem>(path);
  const amount = (
    <Text variant="bodyStrong">
      {hasAmount(item) ? formatMoney(calculateLineAmount(item)) : '–'}
    </Text>
  );

  if (!isExpanded) {
    return (
      <ListCard
        title={item.text}
        detail={`${formatNumber(item.qty)} × ${formatMoney(item.unitPrice)}`}
        onPress={onExpand}
        footer={
          <Row isWrapping justify="space-between">
            <Stepper
              label={t('invoice.itemQuantity', { position })}
              value={Number(item.qty)}
              min={0}
              max={MAX_STEPPED_QUANTITY}
              formatValue={formatNumber}
              onChange={(quantity) =>
                quantity === 0
                  ? onRemove()
                  : onChange({ ...item, qty: new Decimal(quantity).toDecimalPlaces(6).toFixed() })
              }
            />
            {amount}
          </Row>
        }
      />
    );
  }

  return (
    <Card>
      <Stack>
        <FormTextField
          name={`${path}.text`}
          label={t('invoice.item', { position })}
          autoFocus={item.text === ''}
          onFocus={onExpand}
        />
        <FieldPair>
          <FormDecimalField
            name={`${path}.qty`}
            label={t('invoice.quantity')}
            selectTextOnFocus
            onFocus={onExpand}
          />
          <FormDecimalField
            name={`${path}.unitPrice`}
            label={t('invoice.unitPrice')}
            unit="€"
            isSigned
            onFocus={onExpand}
          />
        </FieldPair>
        <Row justify="space-between">
          <IconButton
            variant="danger"
            icon={Trash}
            label={t('invoice.removeItem', { position })}
            onPress={onRemove}
          />
          {amount}
        </Row>
      </Stack>
    </Card>
  );
}
