import type { EntityRecord } from '../../domain/entities/registry';
import { useInstallationText } from '../installations/useInstallationText';

interface ApplianceText {
  label: string;
  detail: string;
}

/** Describes an appliance together with its flat, which tells 40 equal boilers apart. */
export function useApplianceText(
  units: readonly EntityRecord<'unit'>[],
): (installation: EntityRecord<'installation'>) => ApplianceText {
  const { getName, getSummary } = useInstallationText();
  return (installation) => {
    const unit = units.find(({ id }) => id === installation.unitId);
    return { label: getName(installation), detail: getSummary(installation, unit) };
  };
}
