import type { EntityValues } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';

type Installation = EntityValues<'installation'>;
type TitleValues = Pick<Installation, 'kind'> & Partial<Pick<Installation, 'fuel' | 'nominalKw'>>;

export function useInstallationTitle(): (values: TitleValues) => string {
  const { getValueLabel } = useRecordLabels();
  const { formatNumber } = useFormat();
  return ({ kind, fuel, nominalKw }) =>
    joinDetails([
      fuel ? getValueLabel('fuel', fuel) : getValueLabel('installationKind', kind),
      nominalKw == null ? undefined : `${formatNumber(nominalKw)} kW`,
    ]);
}
