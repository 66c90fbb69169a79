import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import {
  EditorScreen,
  FormDateField,
  FormDecimalField,
  FormSection,
  FormTextField,
  IconButton,
  MenuRow,
  MenuSection,
  Screen,
  useAction,
  useConfirmDeletion,
  useFieldProps,
} from '../../components';
import { listFeeRates, loadFeeTable } from '../../database/queries/fees';
import { feeRate, FEE_TEXT_LENGTH } from '../../domain/entities/feeRate';
import { decimalSchema, requiredTextSchema } from '../../domain/entities/schemas';
import { formatFeeRate } from '../../domain/fees/feeLines';
import { FEE_UNIT_ROW_NO, getRateUnit, LAST_DATE } from '../../domain/fees/feeTable';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../i18n/i18n';
import { deleteFeeRate, saveFeeRate } from '../../services/fees/feeRates';
import { priceSchema } from '../invoices/invoiceSchema';

const UNIT_SYMBOLS = { euros: '€', percent: '%', feeUnits: 'AW' };

type RateValues = Record<'rowNo' | 'text' | 'rate' | 'validFrom', string>;

function buildSchema(isPrice: boolean): yup.Schema<RateValues> {
  return yup.object({
    rowNo: feeRate.fields.rowNo.schema,
    validFrom: feeRate.fields.validFrom.schema,
    text: requiredTextSchema.max(FEE_TEXT_LENGTH),
    rate: (isPrice ? priceSchema : decimalSchema).matches(/^[^-]/, {
      message: () => i18n.t('fees:table.negativeRate'),
      excludeEmptyString: true,
    }),
  });
}

/** Adds a dated rate to a row of the fee table, or a row that the statute has gained. */
export function FeeRateEditorScreen(): ReactElement {
  const { t } = useTranslation(['fees', 'records']);
  const getFieldProps = useFieldProps('feeRate');
  const { rowNo = '' } = useRouteParams<'FeeRateEditor'>();
  const today = useToday();
  const table = useLocalQuery(loadFeeTable, LAST_DATE);
  const title = t('records:entities.feeRate');
  if (!table) return <Screen title={title} isLoading />;
  const row = table.rows.find((candidate) => candidate.rowNo === rowNo);
  const isPrice = rowNo === FEE_UNIT_ROW_NO;

  return (
    <EditorScreen
      title={title}
      subtitle={rowNo && !isPrice ? t('rowNo', { rowNo }) : undefined}
      draftKey={`feeRate:new:${rowNo}`}
      schema={buildSchema(isPrice)}
      baseValues={{ rowNo, text: row?.text ?? '', rate: row?.rate ?? '', validFrom: today }}
      onSave={(values, _changes, session) => saveFeeRate(session, values)}
    >
      <FormSection hint={t('table.validFromHint')}>
        {!rowNo && <FormTextField {...getFieldProps('rowNo')} />}
        {!isPrice && <FormTextField {...getFieldProps('text')} isMultiline />}
        <FormDecimalField {...getFieldProps('rate')} unit={UNIT_SYMBOLS[getRateUnit(rowNo)]} />
        <FormDateField {...getFieldProps('validFrom')} />
      </FormSection>
      <OwnRates rowNo={rowNo} />
    </EditorScreen>
  );
}

function OwnRates({ rowNo }: { rowNo: string }): ReactElement | null {
  const { t } = useTranslation('fees', { keyPrefix: 'table' });
  const session = useSession();
  const confirmDeletion = useConfirmDeletion();
  const { language, formatDate } = useFormat();
  const rates = useLocalQuery(listFeeRates)?.filter((rate) => rate.rowNo === rowNo);

  const requestDeletion = useAction(async (id: string) => {
    const texts = { title: t('deleteTitle'), message: t('deleteMessage') };
    if (await confirmDeletion(texts)) await deleteFeeRate(session, id);
  });

  if (!rates?.length) return null;
  return (
    <MenuSection title={t('ownRates')}>
      {rates.map((rate) => {
        const texts = { rate: formatFeeRate(rate, language), date: formatDate(rate.validFrom) };
        return (
          <MenuRow
            key={rate.id}
            label={t('rateFrom', texts)}
            trailing={
              <IconButton
                icon={Trash}
                variant="neutral"
                label={t('deleteRate', texts)}
                onPress={() => requestDeletion(rate.id)}
              />
            }
          />
        );
      })}
    </MenuSection>
  );
}
