import { findPattern } from '../certificates/pattern';
import type { EntityRecord } from '../entities/registry';
import { isFireplaceInUse } from '../installations/fireplaceInUse';
import type { MeasurementType } from './checkItems';
import { isGasFuel } from './combustion';

type Installation = EntityRecord<'installation'>;

/** The appliances in use to which a measurement of `type` can belong. */
export function listAppliances(
  installations: readonly Installation[],
  type: MeasurementType,
  today: string,
): Installation[] {
  return installations.filter(
    (installation) =>
      isFireplaceInUse(installation, today) &&
      (type !== 'gasInspection' || isGasFuel(installation.fuel)),
  );
}

/** The only candidate appliance for `type`, or null if the user has to choose. */
export function findDefaultAppliance(
  installations: readonly Installation[],
  type: MeasurementType,
  today: string,
): Installation | null {
  // A new installation is often not on record yet.
  if (type === 'newInstallation') return null;
  const appliances = listAppliances(installations, type, today);
  // Solid-fuel stoves are swept, not measured.
  const measured = appliances.filter((appliance) => findPattern(appliance) !== 'roomHeater');
  const [first = null, second] = measured.length > 0 ? measured : appliances;
  return second ? null : first;
}
