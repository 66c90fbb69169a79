import { describeEntity } from './description';
import { field } from './fields';

export const USER_ROLES = ['employee', 'master'] as const;
export type UserRole = (typeof USER_ROLES)[number];

/** The record's id is short (`U12`), because it prefixes invoice numbers. */
export const user = describeEntity(
  {
    districtId: field.uuid(),
    email: field.requiredText(),
    name: field.requiredText(),
    role: field.choice(USER_ROLES),
    active: field.flag(true),
    /** Appointed as the master's deputy for the fireplace survey: SchfHwG § 11b. */
    isDeputy: field.flag(),
  },
  { scope: 'district', serverOnlyActions: ['create', 'update', 'delete'] },
);
