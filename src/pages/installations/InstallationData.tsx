import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, MenuSection } from '../../components';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { APPLIANCE_FEATURES } from '../../domain/installations/applianceFeatures';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useInstallationText } from './useInstallationText';

interface InstallationDataProps {
  installation: EntityRecord<'installation'>;
  unit: EntityRecord<'unit'> | undefined;
}

export function InstallationData({ installation, unit }: InstallationDataProps): ReactElement {
  const { t } = useTranslation(['installations', 'common']);
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getFieldLabel, getValueLabel } = useRecordLabels();
  const { formatQuantity } = useInstallationText();
  const {
    id: installationId,
    propertyId,
    kind,
    applianceType,
    fuel,
    burnerType,
    notes,
  } = installation;
  const getLabel = (field: string): string => getFieldLabel('installation', field);

  const texts: Partial<Record<keyof EntityValues<'installation'>, string | null>> = {
    kind: applianceType
      ? getValueLabel('applianceType', applianceType)
      : getValueLabel('installationKind', kind),
    fuel: fuel && getValueLabel('fuel', fuel),
    nominalKw: formatQuantity(installation.nominalKw, 'kW'),
    burnerType: burnerType && getValueLabel('burnerType', burnerType),
    unitId: unit?.label,
    location: installation.location,
    material: installation.material,
    crossSection: installation.crossSection,
    length_m: formatQuantity(installation.length_m, 'm'),
    maker: installation.maker,
    model: installation.model,
    serialNo: installation.serialNo,
    commissionedOn: installation.commissionedOn && formatDate(installation.commissionedOn),
    decommissionedOn: installation.decommissionedOn && formatDate(installation.decommissionedOn),
  };
  const features = APPLIANCE_FEATURES.filter((feature) => installation[feature]).map(getLabel);

  return (
    <MenuSection
      title={t('data')}
      action={{
        icon: Edit2,
        label: t('common:edit'),
        onPress: () => navigation.navigate('InstallationEditor', { propertyId, installationId }),
      }}
    >
      {Object.entries(texts).map(([field, text]) =>
        text ? <MenuRow key={field} label={getLabel(field)} value={text} /> : null,
      )}
      {features.length > 0 && <MenuRow label={t('features')} detail={joinDetails(features)} />}
      {notes ? <MenuRow label={getLabel('notes')} detail={notes} /> : null}
    </MenuSection>
  );
}
