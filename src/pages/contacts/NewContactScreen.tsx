import type { ReactElement } from 'react';
import { useRouteParams } from '../../hooks/useRouteParams';
import { PropertyFileGate } from '../property/PropertyFileGate';
import { ContactForm } from './ContactForm';

export function NewContactScreen(): ReactElement {
  const { propertyId, unitId, role } = useRouteParams<'NewContact'>();
  return (
    <PropertyFileGate propertyId={propertyId}>
      {(file) => <ContactForm file={file} unitId={unitId} role={role} />}
    </PropertyFileGate>
  );
}
