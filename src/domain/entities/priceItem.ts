import { TASK_TYPES } from './appointment';
import { describeEntity } from './description';
import { field, optional } from './fields';

const BILLING_UNITS = ['fireplace', 'flat', 'metre', 'detector', 'visit'] as const;
export type BillingUnit = (typeof BILLING_UNITS)[number];

export const priceItem = describeEntity(
  {
    text: field.requiredText(),
    /** Net. With a `grossPrice` it follows from that, at the firm's tax rate when it was typed. */
    unitPrice: field.decimal(),
    /** Set if the price was typed with VAT. */
    grossPrice: optional(field.decimal()),
    /** An appointment with this task prefills its invoice with the item. */
    task: optional(field.choice(TASK_TYPES)),
    /** What the quantity counts. Null counts the work as it was recorded. */
    billingUnit: optional(field.choice(BILLING_UNITS)),
    /** Goods do not count towards an invoice's labour share. */
    isMaterial: field.flag(),
  },
  { scope: 'district', mergeGroups: [['unitPrice', 'grossPrice']] },
);
