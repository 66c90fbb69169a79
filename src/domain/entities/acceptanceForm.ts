import { LIMITS } from '../limits';
import { describeEntity } from './description';
import { field } from './fields';

/** The wording of a certificate under SchfHwG § 16, which state law prescribes. */
export const acceptanceForm = describeEntity(
  {
    title: field.requiredText(200),
    text: field.requiredText(LIMITS.longTextLength),
    /** False for an earlier stage, such as the shell, on which no decree follows. */
    isFinalStage: field.flag(true),
  },
  { scope: 'district' },
);
