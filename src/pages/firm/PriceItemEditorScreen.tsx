import { useNavigation } from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  buildFormValues,
  EditorScreen,
  FormChoiceField,
  FormDecimalField,
  FormSection,
  FormTextField,
  FullRow,
  IconButton,
  pickSchema,
  Screen,
  useAction,
  useConfirmDeletion,
  useFieldProps,
} from '../../components';
import { priceItem as priceItemEntity } from '../../domain/entities/priceItem';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import {
  createPriceItem,
  deletePriceItem,
  updatePriceItem,
} from '../../services/firm/firmSettings';
import { priceSchema } from '../invoices/invoiceSchema';

const schema = pickSchema(priceItemEntity.fields, ['text', 'task']).shape({
  unitPrice: priceSchema,
});

export function PriceItemEditorScreen(): ReactElement {
  const { t } = useTranslation(['firm', 'invoices', 'common']);
  const { getOptions } = useRecordLabels();
  const getFieldProps = useFieldProps('priceItem');
  const { priceItemId } = useRouteParams<'PriceItemEditor'>();
  const session = useSession();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const priceItem = useRecord('priceItem', priceItemId);
  const title = t(priceItemId ? 'prices.edit' : 'prices.add');

  const requestDeletion = useAction(async (id: string) => {
    const isConfirmed = await confirmDeletion({
      title: t('prices.deleteTitle'),
      message: t('prices.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deletePriceItem(session, id);
    navigation.goBack();
  });

  if (priceItem === undefined) return <Screen title={title} isLoading />;
  return (
    <EditorScreen
      title={title}
      actions={
        priceItem && (
          <IconButton
            variant="danger"
            icon={Trash}
            label={t('common:delete')}
            onPress={() => requestDeletion(priceItem.id)}
          />
        )
      }
      draftKey={`priceItem:${priceItemId ?? 'new'}`}
      schema={schema}
      baseValues={buildFormValues('priceItem', schema, priceItem ?? {})}
      record={priceItem}
      onSave={(values, changes, formSession) =>
        priceItem
          ? updatePriceItem(formSession, priceItem.id, changes)
          : createPriceItem(formSession, values)
      }
    >
      <FormSection>
        <FullRow>
          <FormTextField {...getFieldProps('text')} isFitted />
        </FullRow>
        <FormDecimalField name="unitPrice" label={t('invoices:unitPrice')} unit="€" isSigned />
        <FormChoiceField
          {...getFieldProps('task')}
          options={getOptions('task')}
          hint={t('prices.taskHint')}
          isClearable
        />
      </FormSection>
    </EditorScreen>
  );
}
