import { memo, type ReactElement } from 'react';
import { BelowViewport } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { ContactsSection } from '../contacts/ContactsSection';
import { DecreeSummary } from '../decrees/DecreeSummary';
import { PropertyDocuments } from '../documents/PropertyDocuments';
import { HouseRegisterLink } from '../register/RegisterLinks';
import { CheckHistory } from '../statutoryChecks/CheckHistory';
import { VisitHistory } from '../visits/VisitHistory';
import { HouseSection } from './HouseSection';
import { UnitsSection } from './UnitsSection';

interface HouseFileTabProps {
  file: PropertyFile;
  appointmentId?: string;
}

export function HouseFileTab({ file, appointmentId }: HouseFileTabProps): ReactElement {
  return (
    <>
      <HouseSection file={file} />
      <BelowViewport>
        <RecordSections file={file} appointmentId={appointmentId} />
      </BelowViewport>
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
        <>
          <CheckHistory propertyId={file.property.id} appointmentId={appointmentId} />
          <HouseRegisterLink propertyId={file.property.id} />
        </>
      )}
      <VisitHistory visits={file.visits} />
      <ContactsSection file={file} />
      <UnitsSection file={file} />
    </>
  );
});
