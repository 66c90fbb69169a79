import { memo, useDeferredValue, type ReactElement } from 'react';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { ContactsSection } from '../contacts/ContactsSection';
import { DecreeSummary } from '../decrees/DecreeSummary';
import { PropertyDocuments } from '../documents/PropertyDocuments';
import { CheckHistory } from '../statutoryChecks/CheckHistory';
import { VisitHistory } from '../visits/VisitHistory';
import { HouseSection } from './HouseSection';
import { UnitsSection } from './UnitsSection';

interface HouseFileTabProps {
  file: PropertyFile;
  appointmentId?: string;
}

export function HouseFileTab({ file, appointmentId }: HouseFileTabProps): ReactElement {
  // `RecordSections` starts below a phone's viewport, so the first frame does not wait for it.
  const deferredFile = useDeferredValue<PropertyFile | null>(file, null);
  return (
    <>
      <HouseSection file={file} />
      {deferredFile && <RecordSections file={deferredFile} appointmentId={appointmentId} />}
    </>
  );
}

const RecordSections = memo(function RecordSections({
  file,
  appointmentId,
}: HouseFileTabProps): ReactElement {
  return (
    <>
      <DecreeSummary file={file} />
      <PropertyDocuments propertyId={file.property.id} appointmentId={appointmentId} />
      {!file.property.foreignDecree && (
        <CheckHistory propertyId={file.property.id} appointmentId={appointmentId} />
      )}
      <VisitHistory visits={file.visits} />
      <ContactsSection file={file} />
      <UnitsSection file={file} />
    </>
  );
});
