import Decimal from 'decimal.js';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Minus from 'iconsax-react-nativejs/dist/cjs/Minus';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import {
  Card,
  Chip,
  ChipRow,
  FieldPair,
  FormDecimalField,
  FormTextField,
  IconButton,
  Row,
  Stack,
  Text,
  Touchable,
  useFormField,
  useIsNarrow,
} from '../../components';
import { getTypedPriceField, toggleGrossPrice } from '../../domain/invoices/grossPrices';
import { calculateTotals, type InvoiceItem } from '../../domain/invoices/invoiceTotals';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii, sizes, spacing } from '../../theme';

interface InvoiceItemCardProps {
  index: number;
  /** Net. Undefined while the item has none. */
  lineAmount: string | undefined;
  hasVat: boolean;
  isExpanded: boolean;
  onExpand(): void;
  onRemove(): void;
}

export function InvoiceItemCard({
  index,
  lineAmount,
  hasVat,
  isExpanded,
  onExpand,
  onRemove,
}: InvoiceItemCardProps): ReactElement {
  const { t } = useTranslation(['invoices', 'firm', 'common']);
  const { formatMoney, formatNumber } = useFormat();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const path = `items.${index}`;
  const position = index + 1;
  const { value: item, onChange } = useFormField<InvoiceItem>(path);
  const isGross = item.grossPrice !== undefined;
  const amount = formatAmount();

  /** With VAT if the price was typed so. */
  function formatAmount(): string {
    if (!lineAmount) return '–';
    if (item.grossPrice === undefined || !hasVat) return formatMoney(lineAmount);
    const { total } = calculateTotals([{ qty: item.qty, unitPrice: item.grossPrice }], '0');
    return t('firm:prices.gross', { price: formatMoney(total) });
  }

  function stepQuantity(step: number): void {
    const quantity = Decimal.add(item.qty, step);
    if (quantity.gt(0)) onChange({ ...item, qty: quantity.toFixed() });
    else onRemove();
  }

  if (!isExpanded) {
    const label = t('itemQuantity', { position });
    const factors = `${formatNumber(item.qty)} × ${formatMoney(item.grossPrice ?? item.unitPrice)}`;
    return (
      <Card style={styles.collapsed}>
        <Touchable onPress={onExpand} style={styles.summary}>
          <Text variant="label">{item.text}</Text>
          <Text variant="detail" color="secondaryText">
            {`${factors}${isNarrow ? '\n' : ' '}= ${amount}`}
          </Text>
        </Touchable>
        <Row gap="xs" style={isNarrow && styles.besideAmount}>
          <IconButton
            variant="neutral"
            icon={Minus}
            label={t('common:decrease', { label })}
            onPress={() => stepQuantity(-1)}
          />
          <IconButton
            variant="neutral"
            icon={Add}
            label={t('common:increase', { label })}
            onPress={() => stepQuantity(1)}
          />
        </Row>
      </Card>
    );
  }

  return (
    <Card>
      <Stack>
        <FormTextField
          name={`${path}.text`}
          label={t('item', { position })}
          isFitted
          autoFocus={item.text === ''}
          onFocus={onExpand}
        />
        <FieldPair>
          <FormDecimalField
            name={`${path}.qty`}
            label={t('quantity')}
            selectTextOnFocus
            onFocus={onExpand}
          />
          <FormDecimalField
            name={`${path}.${getTypedPriceField(item)}`}
            label={t(isGross ? 'grossPrice' : 'unitPrice')}
            unit="€"
            isSigned
            onFocus={onExpand}
          />
        </FieldPair>
        <ChipRow>
          {hasVat && (
            <Chip
              label={t('includesVat')}
              isSelected={isGross}
              onPress={() => onChange(toggleGrossPrice(item))}
            />
          )}
          <Chip
            label={t('material')}
            isSelected={item.isMaterial ?? false}
            onPress={() => onChange({ ...item, isMaterial: !item.isMaterial })}
          />
        </ChipRow>
        <Row justify="space-between">
          <IconButton
            variant="danger"
            icon={Trash}
            label={t('removeItem', { position })}
            onPress={onRemove}
          />
          <Text variant="bodyStrong">{amount}</Text>
        </Row>
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ scale }) => ({
  collapsed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
  },
  // Leaves the whole width to the item's text.
  besideAmount: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190 * scale,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
