import type { ReactElement } from 'react';
import { Button, ChoiceField, Sheet, Stack, Stepper, Text } from '../../components';
import { calculateFeeLines, formatFeeFactors, formatFeeRate } from '../../domain/fees/feeLines';
import { getRateUnit, listBillableRows, type FeeTable } from '../../domain/fees/feeTable';
import type { CheckFile } from '../../domain/statutoryChecks/checkFile';
import type { FeeProposal } from '../../domain/statutoryChecks/documentPlan';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { useFeeText } from './useFeeText';

const MAX_QUANTITY = 9999;

interface FeeSheetProps {
  feeTable: FeeTable;
  priceItems: CheckFile['priceItems'];
  fee: FeeProposal;
  /** `key` is the number of a row, or the id of a price item. */
  onChange(key: string, quantity: number): void;
  onClose(): void;
}

/** The lines of a fee invoice before it is issued. */
export function FeeSheet({
  feeTable,
  priceItems,
  fee,
  onChange,
  onClose,
}: FeeSheetProps): ReactElement {
  const { t } = useTranslation(['statutoryChecks', 'fees', 'common']);
  const { language, formatMoney } = useFormat();
  const describeFee = useFeeText(feeTable);
  const { quantities } = fee;
  const feeLines = calculateFeeLines(quantities, feeTable).flatMap((line) => [
    line,
    ...line.limits,
  ]);
  const lines = [
    ...priceItems.map(({ id, text, unitPrice }) => ({
      key: id,
      text,
      detail: formatMoney(unitPrice),
      quantity: quantities[id] ?? 0,
    })),
    ...feeLines.map((line) => ({
      key: line.rowNo,
      quantity: line.quantity,
      text: line.text,
      detail: joinDetails([
        t('fees:rowNo', { rowNo: line.rowNo }),
        formatFeeFactors(line, language),
      ]),
    })),
  ];
  const otherRows = listBillableRows(feeTable).filter(({ rowNo }) => !quantities[rowNo]);

  return (
    <Sheet
      isVisible
      title={t('documents.invoice')}
      onClose={onClose}
      footer={
        <>
          <Text variant="bodyStrong">{describeFee(fee)}</Text>
          <Button label={t('common:done')} onPress={onClose} />
        </>
      }
    >
      {lines.map(({ key, text, detail, quantity }) => (
        <Stack key={key} gap="xs">
          <Text variant="caption" color="accentText">
            {detail}
          </Text>
          <Stepper
            label={text}
            value={quantity}
            min={0}
            max={getRateUnit(key) === 'percent' ? 1 : MAX_QUANTITY}
            onChange={(value) => onChange(key, value)}
          />
        </Stack>
      ))}
      <ChoiceField
        label={t('documents.addFeeRow')}
        options={otherRows.map((row) => ({
          value: row.rowNo,
          label: row.text,
          detail: joinDetails([
            t('fees:rowNo', { rowNo: row.rowNo }),
            formatFeeRate(row, language),
          ]),
        }))}
        value={null}
        onChange={(rowNo) => onChange(rowNo, 1)}
      />
    </Sheet>
  );
}
