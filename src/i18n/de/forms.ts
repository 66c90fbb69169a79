import type { forms as english } from '../en/forms';

export const forms: typeof english = {
  chooseTemplate: 'Vorlage auswählen',
  details: 'Angaben',
  optional: '{{label}} (optional)',
  read: 'Zur Unterschrift',
  readingTitle: 'Bitte lesen',
  signed: 'Formular unterschrieben',
};
