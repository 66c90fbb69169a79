import { useNavigation } from '@react-navigation/native';
import Courthouse from 'iconsax-react-nativejs/dist/cjs/Courthouse';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Notification from 'iconsax-react-nativejs/dist/cjs/Notification';
import { useAction, type Action, type IconComponent } from '../../components';
import { findStageStep, type Matter } from '../../domain/enforcement/matter';
import type { EnforcementStage } from '../../domain/entities/enforcementStep';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { prepareMatterLetter } from '../../services/enforcement/matterLetters';

export const STAGE_ICONS: Record<EnforcementStage, IconComponent> = {
  notified: DocumentText,
  reminded: Notification,
  reported: Courthouse,
};

/** Returns a function that gives the action which opens the letter of a stage. */
export function useMatterLetter(
  matter: Matter,
): (stage: EnforcementStage, deadline?: string) => Action {
  const { t } = useTranslation('enforcement');
  const session = useSession();
  const navigation = useNavigation();
  const openLetter = useAction(async (stage: EnforcementStage, deadline?: string) => {
    const recordId = await prepareMatterLetter(session, matter, stage, deadline);
    navigation.navigate('DocumentViewer', { entity: 'document', recordId });
  });

  return (stage, deadline) => ({
    icon: STAGE_ICONS[stage],
    label: findStageStep(matter, stage, matter.queuedSteps)
      ? t('openLetter')
      : t(`actions.${stage}`),
    onPress: () => openLetter(stage, deadline),
  });
}
