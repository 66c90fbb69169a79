import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { PropertyChildName } from '../../database/queries/records';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecord } from '../../hooks/useRecord';
import { DeletedRecordScreen, PropertyFileGate } from './PropertyFileGate';

interface RecordGateProps<Name extends PropertyChildName> {
  propertyId: string;
  entity: Name;
  recordId: string | undefined;
  /** `record` is null only without a `recordId`. */
  children(file: PropertyFile, record: EntityRecord<Name> | null): ReactNode;
}

/** Loads one record of a property for its editor, or says why it cannot be opened. */
export function RecordGate<Name extends PropertyChildName>({
  propertyId,
  entity,
  recordId,
  children,
}: RecordGateProps<Name>): ReactElement {
  const record = useRecord(entity, recordId);
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => {
        if (record === undefined) return <Screen title="" isLoading />;
        return recordId && !record ? <DeletedRecordScreen /> : <>{children(file, record)}</>;
      }}
    </PropertyFileGate>
  );
}
