import { DEBTOR_ACCOUNTS } from '../banking/datevSettings';
import { describeEntity } from './description';
import { field } from './fields';

/** A customer's account at the tax adviser's. Its id derives from the property and the name. */
export const debtor = describeEntity(
  {
    propertyId: field.propertyId(),
    name: field.text(),
    accountNo: field.integer(DEBTOR_ACCOUNTS.first, DEBTOR_ACCOUNTS.last),
  },
  { scope: 'master', appendOnly: true },
);
