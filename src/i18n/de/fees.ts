import type { fees as english } from '../en/fees';

export const fees: typeof english = {
  item: '{{text}} (Nr. {{rowNo}}: {{factors}})',
  rates: { feeUnits: '{{rate}}\u00a0AW', percent: '+{{rate}}\u00a0%' },
  errors: {
    feeRecipientNotOwner:
      'Gebühren gehen an Eigentümer oder Verwalter, nie an Mieter oder Betreiber.',
  },
};
