import { useFormikContext } from 'formik';
import type { CheckValues } from './checkForm';

interface CheckMarkActions {
  setChecked(ids: readonly string[], isChecked: boolean): void;
  /** A moisture and a ban also mark their installation as checked. */
  setMoisture(installationId: string, moisture_pct: number | null): void;
  setBanReason(installationId: string, reason: string | null): void;
}

export function useCheckMarks(): CheckMarkActions {
  const { setValues } = useFormikContext<CheckValues>();

  function changeValues(getChanges: (values: CheckValues) => Partial<CheckValues>): void {
    void setValues((values) => ({ ...values, ...getChanges(values) }));
  }

  return {
    setChecked: (ids, isChecked) =>
      changeValues(({ checkedIds }) => ({
        checkedIds: isChecked
          ? addIds(checkedIds, ids)
          : checkedIds.filter((id) => !ids.includes(id)),
      })),
    setMoisture: (id, moisture_pct) =>
      changeValues(({ checkedIds, moistures }) => ({
        checkedIds: addIds(checkedIds, [id]),
        moistures: { ...moistures, [id]: moisture_pct },
      })),
    setBanReason: (id, reason) =>
      changeValues(({ checkedIds, banReasons }) => ({
        checkedIds: addIds(checkedIds, [id]),
        banReasons: { ...banReasons, [id]: reason },
      })),
  };
}

function addIds(ids: readonly string[], addedIds: readonly string[]): string[] {
  return [...new Set([...ids, ...addedIds])];
}
