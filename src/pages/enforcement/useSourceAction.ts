import { useNavigation } from '@react-navigation/native';
import type { Action } from '../../components';
import type { Matter } from '../../domain/enforcement/matter';
import { useTranslation } from '../../hooks/useTranslation';

/** Opens the record in which `matter` is corrected or settled. */
export function useSourceAction(matter: Matter): Action {
  const { t } = useTranslation('enforcement');
  const { navigate } = useNavigation();
  const { propertyId, sourceId } = matter;

  function openSource(): void {
    switch (matter.matterType) {
      case 'defect':
        return navigate('DefectEditor', { propertyId, defectId: sourceId });
      case 'missingProof':
        return navigate('OutsideProofEditor', { propertyId });
      case 'energyLaw':
        return navigate('EnergyLawEditor', { propertyId, item: matter.check.item });
      case 'oldAppliance':
        return navigate('InstallationEditor', { propertyId, installationId: sourceId });
      case 'shutdown':
      case 'causeCheck':
        return navigate('StatutoryCheck', { propertyId, checkId: sourceId });
    }
  }

  return { label: t(`sources.${matter.matterType}`), onPress: openSource };
}
