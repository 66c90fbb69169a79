export const enforcement = {
  authority: {
    title: 'Competent authority',
    hint: 'Reports of dangers, defects and missing proofs go to this address.',
    enter: 'Enter authority',
    missing: 'The competent authority is not on file.',
    missingForEmployee: 'The competent authority is not on file. Tell the district master at once.',
    noEmail: 'The authority’s e-mail address is not on file.',
  },
};
