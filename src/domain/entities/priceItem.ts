import { TASK_TYPES } from './appointment';
import { describeEntity } from './description';
import { field, optional } from './fields';

export const priceItem = describeEntity(
  {
    text: field.requiredText(),
    unitPrice: field.decimal(),
    /** An appointment with this task prefills its invoice with the item. */
    task: optional(field.choice(TASK_TYPES)),
  },
  { scope: 'district' },
);
