import { useNavigation } from '@react-navigation/native';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Columns, Screen } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatCityLine, formatStreetLine } from '../../domain/addresses/addressFormat';
import { findDoorAppointment } from '../../domain/calendar/doorAppointment';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { joinDetails } from '../../domain/text/joinDetails';
import { useToday } from '../../hooks/useToday';
import { FinishSlider } from '../visits/FinishSlider';
import { VisitPanel } from '../visits/VisitPanel';
import { DoorActions } from './DoorActions';
import { DoorHeader } from './DoorHeader';
import { HandedOverNotice } from './HandedOverNotice';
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
  return (
    <PropertyFileGate propertyId={props.propertyId} isReadOnly>
      {(file) => <LoadedPropertyDetail key={file.property.id} {...props} file={file} />}
    </PropertyFileGate>
  );
});

function LoadedPropertyDetail({
  file,
  propertyId,
  appointmentId,
  initialTab = 'houseFile',
  onDeleted,
}: PropertyDetailProps & { file: PropertyFile }): ReactElement {
  const { t } = useTranslation(['property', 'contacts', 'defects']);
  const navigation = useNavigation();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const [tab, setTab] = useState(initialTab);
  const { property, appointments } = file;
  const { customerNo } = property;
  const address = formatStreetLine(property);
  const openedAppointment = appointments.find(({ id }) => id === appointmentId);
  const shownAppointment = openedAppointment ?? findDoorAppointment(appointments, today);
  // Work is not booked on a later appointment that is only shown for information.
  const isToday = shownAppointment && toLocalDate(shownAppointment.start) === today;
  const workAppointment = isToday ? shownAppointment : openedAppointment;
  const workAppointmentId = workAppointment?.id;
  const canFinish = workAppointment?.status === 'planned';

  const selectTab = useCallback((newTab: PropertyTab) => {
    setTab(newTab);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, []);

  const isHouseFile = tab === 'houseFile';
  const visitPanel = canFinish && <VisitPanel appointment={workAppointment} file={file} />;
  const doorActions = <DoorActions propertyId={propertyId} appointmentId={workAppointmentId} />;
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
      <HandedOverNotice propertyId={propertyId} />
      {isHouseFile && <DoorHeader file={file} appointment={shownAppointment} />}
      {isHouseFile && visitPanel}
      <PropertyTabPanel tab={tab} file={file} appointmentId={workAppointmentId} />
      {!isHouseFile && visitPanel}
    </Screen>
  );
}
