import type { EntityName, EntityValues } from '../../domain/entities/registry';
import { useRecordLabels } from '../../hooks/useRecordLabels';

/** Returns the `name` and `label` props of the form control for a field of `entity`. */
export function useFieldProps<Name extends EntityName>(
  entity: Name,
  pathPrefix = '',
): (field: keyof EntityValues<Name> & string) => { name: string; label: string } {
  const { getFieldLabel } = useRecordLabels();
  return (field) => ({ name: pathPrefix + field, label: getFieldLabel(entity, field) });
}
