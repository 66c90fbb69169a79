import { useState, type ReactElement } from 'react';
import {
  CheckIcon,
  FieldFrame,
  FormSection,
  MenuRow,
  MenuSection,
  SegmentedControl,
} from '../../../components';
import type { ApplianceSnapshot } from '../../../domain/measurement/applianceSnapshot';
import {
  CHECK_RESULTS,
  listCheckItems,
  markRemainingOk,
  toggleCheckResult,
  type CheckResults,
  type MeasurementType,
} from '../../../domain/measurement/checkItems';
import { isOilOrGas } from '../../../domain/measurement/combustion';
import { useTranslation } from '../../../hooks/useTranslation';

interface ChecklistSectionProps {
  type: MeasurementType;
  appliance: ApplianceSnapshot | null;
  results: CheckResults;
  lastResults: CheckResults;
  onChange(results: CheckResults): void;
}

export function ChecklistSection({
  type,
  appliance,
  results,
  lastResults,
  onChange,
}: ChecklistSectionProps): ReactElement {
  const { t } = useTranslation('measurement');
  const items = listCheckItems({ type, appliance, checkResults: results });
  const [isExpanded, setIsExpanded] = useState(
    type === 'newInstallation' ||
      type === 'gasInspection' ||
      Object.values(results).includes('defective'),
  );
  const checkedCount = items.filter((item) => results[item]).length;
  const isInspectionOptional = type === 'routine' && isOilOrGas(appliance?.fuel ?? null);
  const options = CHECK_RESULTS.map((value) => ({ value, label: t(`shortCheckResults.${value}`) }));

  const header = {
    title: t('facts.checkResults'),
    action:
      checkedCount < items.length
        ? {
            label: t('form.allOk'),
            icon: CheckIcon,
            onPress: () => onChange(markRemainingOk(type, results, appliance, lastResults)),
          }
        : undefined,
  };

  if (!isExpanded) {
    return (
      <MenuSection
        {...header}
        hint={isInspectionOptional && checkedCount === 0 ? t('form.notInspected') : undefined}
      >
        <MenuRow
          label={t('form.showItems')}
          detail={t('form.checkedCount', { checkedCount, itemCount: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      </MenuSection>
    );
  }
  return (
    <FormSection {...header}>
      {items.map((item) => (
        <FieldFrame key={item} label={t(`checkItems.${item}`)}>
          <SegmentedControl
            label={t(`checkItems.${item}`)}
            options={options}
            value={results[item] ?? null}
            onChange={(result) => onChange(toggleCheckResult(results, item, result))}
          />
        </FieldFrame>
      ))}
    </FormSection>
  );
}
