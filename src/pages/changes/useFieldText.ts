import { getEntity, type EntityName } from '../../domain/entities/registry';
import { ALL_CHECK_ITEMS, type CheckResults } from '../../domain/measurement/checkItems';
import { formatQuantity } from '../../domain/measurement/formatQuantity';
import { isQuantityName } from '../../domain/measurement/quantities';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { usePreferredWindowText } from '../calendar/usePreferredWindowText';
import { findReferencedEntity, type NamesById } from './referenceNames';

// Derived for search and sorting. They change with the fields that users see.
const INDEX_FIELDS = ['searchText', 'sortKey'];

interface FieldText {
  /** False for a technical field, which users never see. */
  hasFieldLabel(field: string): boolean;
  formatFieldValue(field: string, value: unknown): string;
  /** One line per value of a form's draft, which may be incomplete or invalid. */
  formatTypedValues(values: object): string[];
}

/** Puts the value of any field of `entity` into the user's words. */
export function useFieldText(entity: EntityName, referenceNames: NamesById = {}): FieldText {
  const { t } = useTranslation(['sync', 'common', 'records', 'measurement']);
  const format = useFormat();
  const { getEntityLabel, getFieldLabel, getFieldValueLabel } = useRecordLabels();
  const getWindowText = usePreferredWindowText();

  const formattersByField: Partial<Record<string, (text: string) => string>> = {
    preferredWindow: getWindowText,
    amount: format.formatMoney,
    grossPrice: format.formatMoney,
    paidAmount: format.formatMoney,
    total: format.formatMoney,
    unitPrice: format.formatMoney,
    taxRate: format.formatPercent,
    defaultTaxRate: format.formatPercent,
  };

  function hasFieldLabel(field: string): boolean {
    return (
      !INDEX_FIELDS.includes(field) && getFieldLabel(entity, field) !== t('records:otherField')
    );
  }

  function formatText(field: string, text: string): string {
    const target = findReferencedEntity(entity, field);
    if (target) return referenceNames[text] ?? getEntityLabel(target);
    const kind = getEntity(entity).fields[field]?.kind;
    if (kind === 'uuid') return getFieldLabel(entity, field);
    if (kind === 'file') return t('file');
    if (kind === 'date') return format.formatDate(text);
    if (kind === 'timestamp') return format.formatDateTime(text);
    return formattersByField[field]?.(text) ?? getFieldValueLabel(entity, field, text);
  }

  function formatList(field: string, items: unknown[]): string {
    const itemTexts = items.map((item) => formatFieldValue(field, item));
    return items.length > 0 && itemTexts.every(Boolean)
      ? itemTexts.join('\n')
      : t('entryCount', { count: items.length });
  }

  function findLabel(field: string): string | null {
    if (isQuantityName(field)) return t(`measurement:quantities.${field}`);
    return hasFieldLabel(field) ? getFieldLabel(entity, field) : null;
  }

  function formatObject(object: object): string {
    return Object.entries(object)
      .flatMap(([field, value]) => {
        const label = findLabel(field);
        return label && value != null ? [`${label}: ${formatFieldValue(field, value)}`] : [];
      })
      .join('\n');
  }

  function formatCheckResults(results: CheckResults): string {
    const lines = ALL_CHECK_ITEMS.flatMap((item) => {
      const result = results[item];
      return result
        ? `${t(`measurement:checkItems.${item}`)}: ${t(`measurement:checkResults.${result}`)}`
        : [];
    });
    return lines.join('\n') || t('measurement:checkResults.unchecked');
  }

  function formatFieldValue(field: string, value: unknown): string {
    if (value == null || value === '') return t('common:notSet');
    if (typeof value === 'boolean') return t(value ? 'common:yes' : 'common:no');
    if (typeof value === 'number') {
      return isQuantityName(field)
        ? formatQuantity(field, value, format.language)
        : format.formatNumber(value);
    }
    if (typeof value === 'string') return formatText(field, value);
    if (field === 'checkResults') return formatCheckResults(value);
    return Array.isArray(value) ? formatList(field, value) : formatObject(value);
  }

  function formatTypedValues(values: object): string[] {
    return Object.entries(values).flatMap(([field, value]: [string, unknown]) => {
      const label = findLabel(field);
      const isStorable = getEntity(entity).fields[field]?.schema.isValidSync(value, {
        strict: true,
      });
      if (label && isStorable) return `${label}: ${formatFieldValue(field, value)}`;
      if (value && typeof value === 'object') return formatTypedValues(value);
      return label && value && typeof value === 'string' ? `${label}: ${value}` : [];
    });
  }

  return { hasFieldLabel, formatFieldValue, formatTypedValues };
}
