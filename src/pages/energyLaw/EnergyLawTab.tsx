import { useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type { ReactElement } from 'react';
import { Banner, ListCard, LoadingState, ProgressRing, Section } from '../../components';
import { findPropertyFile } from '../../database/queries/propertyFile';
import { findHeatingCheck, getEnergyLawHints } from '../../domain/energyLaw/hints';
import { countCheckedItems, summarizeChecks } from '../../domain/energyLaw/summary';
import { ENERGY_LAW_ITEMS } from '../../domain/entities/energyLawCheck';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePropertyRecords } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { PendingMatters } from '../enforcement/PendingMatters';
import { EnergyLawCard } from './EnergyLawCard';

const SUMMARY_TONES = { met: 'good', notMet: 'bad', incomplete: 'accent' } as const;

export function EnergyLawTab({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation('energyLaw');
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const file = useLocalQuery(findPropertyFile, propertyId);
  const checks = usePropertyRecords('energyLawCheck', propertyId);
  if (!file || !checks) return <LoadingState />;

  const hints = getEnergyLawHints(file, today);
  const heatingCheck = findHeatingCheck(file, today);
  const summary = summarizeChecks(checks);
  const checkedCount = countCheckedItems(checks);
  const progressText = t('progress', { done: checkedCount, total: ENERGY_LAW_ITEMS.length });

  return (
    <>
      <ListCard
        leading={
          <ProgressRing
            progress={checkedCount / ENERGY_LAW_ITEMS.length}
            label={progressText}
            tone={SUMMARY_TONES[summary ?? 'incomplete']}
            size={38}
          />
        }
        // Until the first check, the status is whatever an office system has recorded.
        title={
          summary
            ? getValueLabel('energyLawStatus', summary)
            : file.property.energyLawStatus || t('notChecked')
        }
        detail={progressText}
      />
      {summary === 'notMet' && <PendingMatters propertyId={propertyId} types={['energyLaw']} />}
      <Section
        title={t('checklist')}
        hint={t('legalBasis')}
        action={{
          icon: Edit2,
          label: t('buildingData'),
          onPress: () => navigation.navigate('PropertyEditor', { propertyId }),
        }}
      >
        {ENERGY_LAW_ITEMS.map((item) => (
          <EnergyLawCard
            key={item}
            propertyId={propertyId}
            item={item}
            check={checks.find((check) => check.item === item)}
            hint={hints[item]}
            today={today}
          />
        ))}
      </Section>
      {heatingCheck && (
        <Banner
          tone="accent"
          title={t('heatingCheck.title')}
          message={
            heatingCheck.deadline
              ? t('heatingCheck.due', { date: formatDate(heatingCheck.deadline) })
              : t('heatingCheck.dateMissing')
          }
        />
      )}
    </>
  );
}
