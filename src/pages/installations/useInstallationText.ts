import type { EntityValues } from '../../domain/entities/registry';
import { formatProductName } from '../../domain/installations/productName';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';

type Installation = EntityValues<'installation'>;

interface InstallationText {
  /** `Vaillant ecoTEC plus`, or `Chimney (north gable)`. */
  getName(installation: Installation): string;
  /** `Natural gas · 20 kW · Cellar`. */
  getSummary(installation: Installation, unit?: EntityValues<'unit'> | null): string;
  formatQuantity(value: number | null, unitSymbol: string): string | null;
}

export function useInstallationText(): InstallationText {
  const { formatNumber } = useFormat();
  const { getValueLabel } = useRecordLabels();

  function formatQuantity(value: number | null, unitSymbol: string): string | null {
    return value === null ? null : `${formatNumber(value)}\u00a0${unitSymbol}`;
  }

  return {
    formatQuantity,
    getName({ kind, applianceType, maker, model, location }) {
      const kindLabel = getValueLabel('installationKind', kind);
      if (kind !== 'fireplace') return location ? `${kindLabel} (${location})` : kindLabel;
      const product = formatProductName({ maker, model });
      return product || (applianceType ? getValueLabel('applianceType', applianceType) : kindLabel);
    },
    getSummary: (installation, unit) =>
      joinDetails([
        installation.fuel && getValueLabel('fuel', installation.fuel),
        formatQuantity(installation.nominalKw, 'kW'),
        installation.material,
        installation.crossSection,
        formatQuantity(installation.length_m, 'm'),
        unit?.label,
        installation.kind === 'fireplace' && installation.location,
      ]),
  };
}
