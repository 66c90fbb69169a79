export const forms = {
  chooseTemplate: 'Choose a template',
  details: 'Details',
  optional: '{{label}} (optional)',
  read: 'Read and sign',
  readingTitle: 'Please read',
  signed: 'Form signed',
};
