import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection, Section, useExpandableList } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { useTranslation } from '../../hooks/useTranslation';

export function UnitsSection({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('property');
  const navigation = useNavigation();
  const { visibleItems, showAllButton } = useExpandableList(file.units);
  const propertyId = file.property.id;
  const header = {
    title: t('units.title'),
    action: {
      icon: Add,
      label: t('units.add'),
      onPress: () => navigation.navigate('UnitEditor', { propertyId }),
    },
  };

  if (file.units.length === 0) return <Section {...header} hint={t('units.empty')} />;
  return (
    <MenuSection {...header}>
      {visibleItems.map(({ id: unitId, label, floor }) => (
        <MenuRow
          key={unitId}
          label={label}
          value={floor}
          detail={file.contacts
            .filter((contact) => contact.unitId === unitId)
            .map(({ name }) => name)
            .join(', ')}
          onPress={() => navigation.navigate('UnitEditor', { propertyId, unitId })}
        />
      ))}
      {showAllButton}
    </MenuSection>
  );
}
