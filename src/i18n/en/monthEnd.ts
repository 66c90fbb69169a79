export const monthEnd = {
  title: 'Month’s end',
  subtitle: 'From the invoices to the tax adviser',
  nothingPending: 'Nothing to do',
  credits: {
    title: 'Credits',
    subtitle: 'Money that is due back to customers',
    emptyTitle: 'No money is due back',
    emptyMessage: 'An invoice appears here if it was overpaid, or cancelled after it was paid.',
  },
};
