import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Section, SummaryGrid, Text, useIsNarrow } from '../../components';
import { TECHNICAL_FIELDS } from '../../domain/certificates/applianceData';
import { findPattern } from '../../domain/certificates/pattern';
import type { EntityRecord, EntityValues } from '../../domain/entities/registry';
import { APPLIANCE_FEATURES } from '../../domain/installations/applianceFeatures';
import { getTechnicalUnit, type TechnicalField } from '../../domain/installations/technicalData';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { useInstallationText } from './useInstallationText';

/** A word that would break in one column of the grid. */
const LONG_WORD_PATTERN = /\S{13}/;

interface InstallationDataProps {
  installation: EntityRecord<'installation'>;
  unit: EntityRecord<'unit'> | undefined;
}

export function InstallationData({ installation, unit }: InstallationDataProps): ReactElement {
  const { t } = useTranslation(['installations', 'common']);
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getFieldLabel, getFieldValueLabel, getValueLabel } = useRecordLabels();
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
    ratingPlateOn: installation.ratingPlateOn && formatDate(installation.ratingPlateOn),
    commissionedOn: installation.commissionedOn && formatDate(installation.commissionedOn),
    decommissionedOn: installation.decommissionedOn && formatDate(installation.decommissionedOn),
  };

  function formatTechnicalValue(field: TechnicalField): string | null {
    const value = installation.technicalData[field];
    if (value == null) return null;
    const unitSymbol = getTechnicalUnit(field);
    if (typeof value === 'number')
      return unitSymbol ? formatQuantity(value, unitSymbol) : `${value}`;
    return joinDetails(
      [value].flat().map((item) => getFieldValueLabel('installation', field, item)),
    );
  }

  const pattern = findPattern(installation);
  const technicalTexts = (pattern ? TECHNICAL_FIELDS[pattern] : []).map(
    (field) => [field, formatTechnicalValue(field)] as const,
  );
  const facts = [...Object.entries(texts), ...technicalTexts].flatMap(([field, text]) =>
    text ? [{ label: getLabel(field), text }] : [],
  );
  const shortFacts = facts.filter(({ text }) => !LONG_WORD_PATTERN.test(text));
  const longFacts = facts.filter(({ text }) => LONG_WORD_PATTERN.test(text));
  const features = [...APPLIANCE_FEATURES, 'isExterior' as const]
    .filter((feature) => installation[feature])
    .map(getLabel);

  return (
    <Section
      title={t('data')}
      action={{
        icon: Edit2,
        label: t('common:edit'),
        onPress: () => navigation.navigate('InstallationEditor', { propertyId, installationId }),
      }}
    >
      <Card>
        <SummaryGrid isStretching={false}>
          {shortFacts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </SummaryGrid>
        {longFacts.map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        {features.length > 0 && <Fact label={t('features')} text={joinDetails(features)} />}
        {notes ? <Fact label={getLabel('notes')} text={notes} /> : null}
      </Card>
    </Section>
  );
}

function Fact({ label, text }: { label: string; text: string }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <View accessible style={isNarrow && styles.inline}>
      <Text variant="detail" color="secondaryText">
        {label}
      </Text>
      <Text style={isNarrow && styles.inlineValue}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  inlineValue: { flexShrink: 1, marginLeft: 'auto' },
});
