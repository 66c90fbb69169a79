import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, MenuSection } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatAddress } from '../../domain/addresses/addressFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { usePreferredWindowText } from '../calendar/usePreferredWindowText';
import { ContactsSection } from '../contacts/ContactsSection';
import { PropertyDocuments } from '../documents/PropertyDocuments';
import { VisitHistory } from '../round/VisitHistory';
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
      <PropertyDocuments propertyId={file.property.id} appointmentId={appointmentId} />
      <VisitHistory visits={file.visits} />
      <ContactsSection file={file} />
      <UnitsSection file={file} />
    </>
  );
});

const HouseSection = memo(function HouseSection({
  file: { property, assignedUserName },
}: {
  file: PropertyFile;
}): ReactElement {
  const { t } = useTranslation(['property', 'common', 'contacts']);
  const navigation = useNavigation();
  const { role } = useSession().user;
  const { getFieldLabel, getValueLabel } = useRecordLabels();
  const describeWindow = usePreferredWindowText();
  const { id: propertyId, mainHeatSource, preferredWindow, notes } = property;
  const openEditor = (): void => navigation.navigate('PropertyEditor', { propertyId });

  return (
    <MenuSection
      title={t('title')}
      action={{ icon: Edit2, label: t('common:edit'), onPress: openEditor }}
    >
      <MenuRow
        label={getFieldLabel('property', 'mainHeatSource')}
        value={mainHeatSource ? getValueLabel('heatSource', mainHeatSource) : t('common:notSet')}
        onPress={openEditor}
      />
      <MenuRow
        label={getFieldLabel('property', 'notes')}
        value={notes ? null : t('common:none')}
        detail={notes}
        onPress={openEditor}
      />
      {preferredWindow ? (
        <MenuRow
          label={getFieldLabel('property', 'preferredWindow')}
          value={describeWindow(preferredWindow)}
          onPress={openEditor}
        />
      ) : null}
      {role === 'master' && (
        <MenuRow
          label={getFieldLabel('property', 'assignedUserId')}
          value={assignedUserName}
          onPress={openEditor}
        />
      )}
      <MenuRow
        label={t('contacts:address')}
        detail={formatAddress(property)}
        onPress={() => navigation.navigate('AddressDetail', { propertyId })}
      />
    </MenuSection>
  );
});
