import * as yup from 'yup';
import { pastDateSchema } from '../../components';
import { field } from '../../domain/entities/fields';
import { payment } from '../../domain/entities/payment';
import { i18n } from '../../i18n/i18n';
import { priceSchema } from '../invoices/invoiceSchema';

export const paymentSchema = yup.object({
  amount: priceSchema.test(
    'positive',
    () => i18n.t('payments:positiveAmount'),
    (amount) => Number(amount) > 0,
  ),
  date: pastDateSchema,
  method: payment.fields.method.schema,
  userId: field.userId().schema,
});

/** The amount is positive for a refund too. */
export type PaymentValues = yup.InferType<typeof paymentSchema>;
