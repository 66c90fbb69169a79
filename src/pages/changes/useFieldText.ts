import { useTranslation } from 'react-i18next';
import { getUserNames } from '../../database/queries/users';
import { getEntity, isEntityName, type EntityName } from '../../domain/entities/registry';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { usePreferredWindowText } from '../calendar/usePreferredWindowText';

// Derived for search and sorting. They change with the fields that users see.
const INDEX_FIELDS = ['searchText', 'sortKey'];

interface FieldText {
  /** False for a technical field, which users never see. */
  hasFieldLabel(field: string): boolean;
  formatFieldValue(field: string, value: unknown): string;
}

/** Puts the value of any field of `entity` into the user's words. */
export function useFieldText(entity: EntityName): FieldText {
  const { t } = useTranslation(['sync', 'common', 'records', 'measurement']);
  const format = useFormat();
  const { getEntityLabel, getFieldLabel, getFieldValueLabel } = useRecordLabels();
  const getWindowText = usePreferredWindowText();
  const userNames = useLocalQuery(getUserNames);

  const formattersByField: Partial<Record<string, (text: string) => string>> = {
    preferredWindow: getWindowText,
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
    const { kind, reference } = getEntity(entity).fields[field] ?? {};
    if (reference?.entity === 'user') return userNames?.[text] ?? getEntityLabel('user');
    if (reference && isEntityName(reference.entity)) return getEntityLabel(reference.entity);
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

  function formatObject(object: object): string {
    const quantityLabels: Partial<Record<string, string>> = t('measurement:quantities', {
      returnObjects: true,
    });
    return Object.entries(object)
      .flatMap(([field, value]) => {
        const label = hasFieldLabel(field) ? getFieldLabel(entity, field) : quantityLabels[field];
        return label && value != null ? [`${label}: ${formatFieldValue(field, value)}`] : [];
      })
      .join('\n');
  }

  function formatFieldValue(field: string, value: unknown): string {
    if (value == null || value === '') return t('common:notSet');
    if (typeof value === 'boolean') return t(value ? 'common:yes' : 'common:no');
    if (typeof value === 'number') return format.formatNumber(value);
    if (typeof value === 'string') return formatText(field, value);
    return Array.isArray(value) ? formatList(field, value) : formatObject(value);
  }

  return { hasFieldLabel, formatFieldValue };
}
