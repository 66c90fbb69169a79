import { defect } from './defect';
import { describeEntity } from './description';
import { field } from './fields';

const { area, severity } = defect.fields;

/** The master's addition to the defect catalogue. Its id is its `catalogueCode`. */
export const catalogueEntry = describeEntity(
  { text: field.requiredText(), area, severity },
  { scope: 'district' },
);
