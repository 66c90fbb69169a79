import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../components';
import { findInvoiceBalance, type InvoiceBalance } from '../../database/queries/payments';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { DeletedRecordScreen, PropertyFileGate } from '../property/PropertyFileGate';

export interface LoadedBalance extends InvoiceBalance {
  acceptsCash: boolean;
}

interface BalanceGateProps {
  propertyId: string;
  invoiceId: string;
  children(balance: LoadedBalance): ReactNode;
}

/** Loads an invoice with its payments, or says why it cannot be opened. */
export function BalanceGate({ propertyId, invoiceId, children }: BalanceGateProps): ReactElement {
  const balance = useLocalQuery(findInvoiceBalance, invoiceId);
  const district = useRecord('district', useSession().user.districtId);
  return (
    <PropertyFileGate propertyId={propertyId}>
      {() => {
        if (balance === null) return <DeletedRecordScreen />;
        if (!balance || !district) return <Screen title="" isLoading />;
        return <>{children({ ...balance, acceptsCash: district.acceptsCash })}</>;
      }}
    </PropertyFileGate>
  );
}
