export const monthEnd = {
  title: 'Month’s end',
  subtitle: 'From the invoices to the tax adviser',
  nothingPending: 'Nothing to do',
  fees: {
    title: 'Statutory fees',
    subtitle: 'Surveys and acceptances without an invoice',
    emptyTitle: 'All fees are billed',
    emptyMessage:
      'A check of the last six months appears here until each owner has their fee invoice.',
  },
  credits: {
    title: 'Credits',
    subtitle: 'Money that is due back to customers',
    emptyTitle: 'No money is due back',
    emptyMessage: 'An invoice appears here if it was overpaid, or cancelled after it was paid.',
  },
};
