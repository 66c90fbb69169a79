import {
  PERIOD_FIELDS,
  splitImportField,
  type FieldGroup,
  type ImportField,
} from '../../domain/import/importFields';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';

// No entity has a field of these names, or with this meaning.
const IMPORT_ONLY_FIELDS = [
  'houseNoSuffix',
  'sweepsPerYear',
  'chimneyNo',
  'length_m',
  'decreeIssuedOn',
  ...PERIOD_FIELDS,
] as const;

interface ImportFieldLabels {
  getGroupLabel(group: FieldGroup): string;
  getNameLabel(field: ImportField): string;
  /** Names the role too, for a contact's field. */
  getFullLabel(field: ImportField): string;
}

export function useImportFieldLabels(): ImportFieldLabels {
  const { t } = useTranslation('import');
  const { getEntityLabel, getFieldLabel, getValueLabel } = useRecordLabels();

  function getGroupLabel(group: FieldGroup): string {
    if (group === 'property') return getEntityLabel('property');
    if (group === 'appliance') return getValueLabel('installationKind', 'fireplace');
    return getValueLabel('contactRole', group);
  }

  function getNameLabel(field: ImportField): string {
    const [group, name] = splitImportField(field);
    const importOnlyField = IMPORT_ONLY_FIELDS.find((candidate) => candidate === name);
    if (importOnlyField) return t(`columns.${importOnlyField}`);
    if (name === 'unit') return getEntityLabel('unit');
    if (group === 'appliance') return getFieldLabel('installation', name);
    return getFieldLabel(group === 'property' ? 'property' : 'contact', name);
  }

  function getFullLabel(field: ImportField): string {
    const [group] = splitImportField(field);
    if (group === 'property' || group === 'appliance') return getNameLabel(field);
    return `${getGroupLabel(group)} · ${getNameLabel(field)}`;
  }

  return { getGroupLabel, getNameLabel, getFullLabel };
}
