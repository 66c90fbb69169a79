import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CheckIcon,
  FieldFrame,
  FormSection,
  MenuRow,
  MenuSection,
  SegmentedControl,
} from '../../../components';
import {
  CHECK_ITEMS,
  CHECK_RESULTS,
  markRemainingOk,
  type CheckResults,
  type MeasurementType,
} from '../../../domain/measurement/checkItems';

interface ChecklistSectionProps {
  type: MeasurementType;
  results: CheckResults;
  onChange(results: CheckResults): void;
}

export function ChecklistSection({ type, results, onChange }: ChecklistSectionProps): ReactElement {
  const { t } = useTranslation('measurement');
  const items = CHECK_ITEMS[type];
  const [isExpanded, setIsExpanded] = useState(
    type !== 'routine' || Object.values(results).includes('defective'),
  );
  const checkedCount = items.filter((item) => results[item]).length;
  const options = CHECK_RESULTS.map((value) => ({ value, label: t(`shortCheckResults.${value}`) }));

  const header = {
    title: t('facts.checkResults'),
    action:
      checkedCount < items.length
        ? {
            label: t('form.allOk'),
            icon: CheckIcon,
            onPress: () => onChange(markRemainingOk(type, results)),
          }
        : undefined,
  };

  if (!isExpanded) {
    return (
      <MenuSection {...header}>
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
            onChange={(result) => onChange({ ...results, [item]: result })}
          />
        </FieldFrame>
      ))}
    </FormSection>
  );
}
