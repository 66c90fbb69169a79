export const fees = {
  item: '{{text}} (no. {{rowNo}}: {{factors}})',
  rates: { feeUnits: '{{rate}}\u00a0AW', percent: '+{{rate}}%' },
  errors: {
    feeRecipientNotOwner: 'Fees go to the owner or the manager, never to a tenant or operator.',
  },
};
