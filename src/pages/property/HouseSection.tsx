import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { memo, useState, type ReactElement } from 'react';
import { ChoiceSheet, MenuRow, MenuSection, useAction } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { formatAddress } from '../../domain/addresses/addressFormat';
import type { HeatSource } from '../../domain/entities/property';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { updateProperty } from '../../services/property/properties';
import { usePreferredWindowText } from '../calendar/usePreferredWindowText';
import { TransferSheet } from '../district/TransferSheet';

export const HouseSection = memo(function HouseSection({
  file: { property, userNames },
}: {
  file: PropertyFile;
}): ReactElement {
  const { t } = useTranslation(['property', 'common', 'contacts']);
  const navigation = useNavigation();
  const session = useSession();
  const { getFieldLabel, getValueLabel, getOptions } = useRecordLabels();
  const describeWindow = usePreferredWindowText();
  const [openSheet, setOpenSheet] = useState<'heatSource' | 'assignment' | null>(null);
  const { id: propertyId, mainHeatSource, preferredWindow, notes } = property;
  const openEditor = (): void => navigation.navigate('PropertyEditor', { propertyId });
  const closeSheet = (): void => setOpenSheet(null);

  const saveHeatSource = useAction((heatSource: HeatSource) =>
    updateProperty(session, propertyId, { mainHeatSource: heatSource }),
  );

  return (
    <>
      <MenuSection
        title={t('title')}
        action={{ icon: Edit2, label: t('common:edit'), onPress: openEditor }}
      >
        <MenuRow
          label={getFieldLabel('property', 'mainHeatSource')}
          value={mainHeatSource ? getValueLabel('heatSource', mainHeatSource) : t('common:notSet')}
          onPress={() => setOpenSheet('heatSource')}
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
        {session.user.role === 'master' && (
          <MenuRow
            label={getFieldLabel('property', 'assignedUserId')}
            value={userNames[property.assignedUserId]}
            onPress={() => setOpenSheet('assignment')}
          />
        )}
        <MenuRow
          label={t('contacts:address')}
          detail={formatAddress(property)}
          onPress={() => navigation.navigate('AddressDetail', { propertyId })}
        />
      </MenuSection>
      {openSheet === 'heatSource' && (
        <ChoiceSheet
          isVisible
          title={getFieldLabel('property', 'mainHeatSource')}
          options={getOptions('heatSource')}
          selectedValues={[mainHeatSource]}
          onSelect={saveHeatSource}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'assignment' && (
        <TransferSheet
          scope={{ kind: 'properties', propertyIds: [propertyId] }}
          onClose={closeSheet}
        />
      )}
    </>
  );
});
