import type { ReactElement } from 'react';
import * as yup from 'yup';
import {
  buildFormValues,
  EditorDeleteButton,
  EditorScreen,
  FormChoiceField,
  FormDecimalField,
  FormSection,
  FormSwitchField,
  FormTextField,
  FullRow,
  pickSchema,
  Screen,
  useFieldProps,
  useFormValues,
} from '../../components';
import { priceItem as priceItemEntity } from '../../domain/entities/priceItem';
import { listBillingUnits } from '../../domain/invoices/workQuantities';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { deletePriceItem, savePriceItem } from '../../services/firm/firmSettings';
import { priceSchema } from '../invoices/invoiceSchema';

const schema = pickSchema(priceItemEntity.fields, [
  'text',
  'task',
  'billingUnit',
  'isMaterial',
]).shape({
  // The figure as it is typed, net or gross.
  unitPrice: priceSchema,
  isGross: yup.boolean().defined(),
});

export function PriceItemEditorScreen(): ReactElement {
  const { t } = useTranslation('firm');
  const { priceItemId } = useRouteParams<'PriceItemEditor'>();
  const session = useSession();
  const priceItem = useRecord('priceItem', priceItemId);
  const title = t(priceItemId ? 'prices.edit' : 'prices.add');

  if (priceItem === undefined) return <Screen title={title} isLoading />;
  return (
    <EditorScreen
      title={title}
      actions={
        priceItem && (
          <EditorDeleteButton
            question={t('prices.deleteTitle')}
            consequence={t('prices.deleteMessage')}
            onDelete={() => deletePriceItem(session, priceItem.id)}
          />
        )
      }
      draftKey={`priceItem:${priceItemId ?? 'new'}`}
      schema={schema}
      baseValues={{
        ...buildFormValues('priceItem', schema, priceItem ?? {}),
        unitPrice: priceItem?.grossPrice ?? priceItem?.unitPrice ?? '',
        isGross: priceItem?.grossPrice != null,
      }}
      record={priceItem}
      onSave={({ unitPrice, ...values }, _changes, formSession) =>
        savePriceItem(formSession, priceItem?.id, { ...values, price: unitPrice })
      }
    >
      <PriceFields />
    </EditorScreen>
  );
}

function PriceFields(): ReactElement {
  const { t } = useTranslation(['firm', 'invoices']);
  const { getOptions } = useRecordLabels();
  const getFieldProps = useFieldProps('priceItem');
  const { isGross, task } = useFormValues<yup.InferType<typeof schema>>();
  return (
    <FormSection>
      <FullRow>
        <FormTextField {...getFieldProps('text')} isFitted />
      </FullRow>
      <FormDecimalField
        name="unitPrice"
        label={t(isGross ? 'invoices:grossPrice' : 'invoices:unitPrice')}
        unit="€"
        isSigned
      />
      <FormSwitchField
        name="isGross"
        label={t('invoices:includesVat')}
        detail={t('prices.grossHint')}
      />
      <FormChoiceField
        {...getFieldProps('task')}
        // A survey is billed from the fee table.
        options={getOptions('task').filter(({ value }) => value !== 'survey' || value === task)}
        hint={t('prices.taskHint')}
        isClearable
      />
      {task && (
        <FormChoiceField
          {...getFieldProps('billingUnit')}
          options={getOptions('billingUnit', listBillingUnits(task))}
          hint={t('prices.unitHint')}
          isClearable
        />
      )}
      <FormSwitchField {...getFieldProps('isMaterial')} detail={t('prices.materialHint')} />
    </FormSection>
  );
}
