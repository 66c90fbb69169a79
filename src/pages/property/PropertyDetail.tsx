import { useNavigation } from '@react-navigation/native';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Banner, Columns, Screen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { findOpenVisitPlan } from '../../database/queries/visitPlan';
import { hasDeferredRemovals } from '../../database/sync/deferredRemovals';
import { formatCityLine, formatStreetLine } from '../../domain/addresses/addressFormat';
import { findDoorAppointment, findWorkAppointment } from '../../domain/calendar/doorAppointment';
import { joinDetails } from '../../domain/text/joinDetails';
import type { VisitPlan } from '../../domain/visits/visitWork';
import { useLocalQuery, useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { FinishSlider } from '../visits/FinishSlider';
import { VisitPanel } from '../visits/VisitPanel';
import { DoorActions } from './DoorActions';
import { DoorHeader } from './DoorHeader';
import { PropertyFileGate } from './PropertyFileGate';
import { PropertyTabPanel, PropertyTabs, type PropertyTab } from './PropertyTabs';
import { RecordMenu } from './RecordMenu';

interface PropertyDetailProps {
  propertyId: string;
  /** Defaults to today's appointment, or else the next one. */
  appointmentId?: string;
  initialTab?: PropertyTab;
  onDeleted?(): void;
}

export const PropertyDetail = memo(function PropertyDetail(
  props: PropertyDetailProps,
): ReactElement {
  const { propertyId, appointmentId } = props;
  // The screen waits for the plan, whose rows would otherwise move the buttons below them.
  const plan = useRetainedLocalQuery(findOpenVisitPlan, propertyId, appointmentId, useToday());
  const isHandedOver = useLocalQuery(hasDeferredRemovals, propertyId);
  return (
    <PropertyFileGate propertyId={propertyId} isReadOnly isLoading={plan === undefined}>
      {(file) => (
        <LoadedPropertyDetail
          key={file.property.id}
          {...props}
          file={file}
          plan={plan}
          isHandedOver={isHandedOver}
        />
      )}
    </PropertyFileGate>
  );
});

interface LoadedPropertyDetailProps extends PropertyDetailProps {
  file: PropertyFile;
  plan?: VisitPlan | null;
  /** The user has lost the property or its appointment during their visit. */
  isHandedOver?: boolean;
}

function LoadedPropertyDetail({
  file,
  plan,
  isHandedOver,
  propertyId,
  appointmentId,
  initialTab = 'houseFile',
  onDeleted,
}: LoadedPropertyDetailProps): ReactElement {
  const { t } = useTranslation(['property', 'contacts', 'defects', 'sync']);
  const navigation = useNavigation();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const [tab, setTab] = useState(initialTab);
  const { property, appointments } = file;
  const { customerNo } = property;
  const address = formatStreetLine(property);
  const workAppointment = findWorkAppointment(appointments, appointmentId, today);
  const shownAppointment = workAppointment ?? findDoorAppointment(appointments, today);
  const workAppointmentId = workAppointment?.id;
  const canFinish = workAppointment?.status === 'planned';

  const selectTab = useCallback((newTab: PropertyTab) => {
    setTab(newTab);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, []);

  const isHouseFile = tab === 'houseFile';
  // A retained plan may still be that of the previous appointment.
  const hasPlan = canFinish && plan?.appointment.id === workAppointment.id;
  const visitPanel = hasPlan && <VisitPanel plan={plan} file={file} />;
  const doorActions = (
    <DoorActions
      propertyId={propertyId}
      appointmentId={workAppointmentId}
      isBesideSlider={canFinish}
    />
  );
  const menuActions = [
    {
      icon: Edit2,
      label: t('editProperty'),
      onPress: () => navigation.navigate('PropertyEditor', { propertyId }),
    },
    {
      icon: Location,
      label: t('editAddress'),
      onPress: () => navigation.navigate('AddressDetail', { propertyId }),
    },
    {
      icon: CalendarAdd,
      label: t('newAppointment'),
      onPress: () => navigation.navigate('AppointmentEditor', { propertyId }),
    },
    {
      icon: Danger,
      label: t('defects:add'),
      onPress: () => navigation.navigate('DefectEditor', { propertyId }),
    },
  ];

  return (
    <Screen
      title={address}
      subtitle={joinDetails([
        formatCityLine(property),
        customerNo && t('contacts:customerNo', { customerNo }),
      ])}
      actions={
        <RecordMenu
          entity="property"
          recordId={propertyId}
          name={address}
          actions={menuActions}
          onDeleted={() => onDeleted?.()}
        />
      }
      toolbar={<PropertyTabs value={tab} onChange={selectTab} />}
      scrollRef={scrollRef}
      avoidsKeyboard={false}
      isFooterFullWidth={canFinish}
      footer={
        canFinish ? (
          <Columns
            gap="sm"
            left={doorActions}
            right={<FinishSlider appointment={workAppointment} address={address} />}
          />
        ) : (
          doorActions
        )
      }
    >
      {isHandedOver && <Banner tone="warning" message={t('sync:handedOverDuringVisit')} />}
      {isHouseFile && <DoorHeader file={file} appointment={shownAppointment} />}
      {isHouseFile && visitPanel}
      <PropertyTabPanel tab={tab} file={file} appointmentId={workAppointmentId} />
      {!isHouseFile && visitPanel}
    </Screen>
  );
}
