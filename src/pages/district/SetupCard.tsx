import { useNavigation } from '@react-navigation/native';
import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import Shop from 'iconsax-react-nativejs/dist/cjs/Shop';
import Signpost from 'iconsax-react-nativejs/dist/cjs/Signpost';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import UserAdd from 'iconsax-react-nativejs/dist/cjs/UserAdd';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  CloseIcon,
  Icon,
  IconButton,
  MenuRow,
  ProgressBar,
  Row,
  Stack,
  Text,
  useAction,
} from '../../components';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  dismissSetup,
  listPendingSetupSteps,
  SETUP_STEPS,
} from '../../services/district/setupProgress';
import { FirmDetailsPrompt } from '../firm/FirmDetailsPrompt';

const STEP_LINKS = {
  firm: { icon: Shop, route: 'FirmSettings' },
  import: { icon: DocumentDownload, route: 'Import' },
  invitation: { icon: UserAdd, route: 'Invitation' },
  assignment: { icon: Signpost, route: 'Assignment' },
} as const;

/** Leads a master through a new district's first steps. Renders nothing for an employee. */
export const SetupCard = memo(function SetupCard(): ReactElement | null {
  return useSession().user.role === 'master' ? <SetupSteps /> : null;
});

function SetupSteps(): ReactElement | null {
  const { t } = useTranslation(['district', 'common']);
  const { navigate } = useNavigation();
  const session = useSession();
  const pendingSteps = useLocalQuery(listPendingSetupSteps, session.user.districtId);
  const dismissCard = useAction(() => dismissSetup(session));
  if (!pendingSteps) return null;
  // Invoices need the firm details, so that step outlasts a dismissal.
  if (pendingSteps.length === 0) return <FirmDetailsPrompt />;

  const stepCount = SETUP_STEPS.length;
  const doneCount = stepCount - pendingSteps.length;
  const progressText = t('setup.progress', { doneCount, stepCount });
  return (
    <Card>
      <Stack gap="sm">
        <Row>
          <View style={{ flex: 1 }}>
            <Text role="heading" variant="heading" color="heading">
              {t('setup.title')}
            </Text>
            <Text variant="detail" color="secondaryText">
              {progressText}
            </Text>
          </View>
          <IconButton
            icon={CloseIcon}
            variant="neutral"
            label={t('setup.hide')}
            onPress={dismissCard}
          />
        </Row>
        <ProgressBar progress={doneCount / stepCount} label={progressText} tone="good" />
        <View>
          {SETUP_STEPS.map((step) => {
            const { icon, route } = STEP_LINKS[step];
            const isPending = pendingSteps.includes(step);
            return (
              <MenuRow
                key={step}
                icon={icon}
                tone={isPending ? 'accent' : 'good'}
                label={t(`setup.steps.${step}.label`)}
                detail={isPending ? t(`setup.steps.${step}.detail`) : t('common:done')}
                trailing={!isPending && <Icon icon={TickCircle} color="good" isBold />}
                onPress={() => navigate(route)}
              />
            );
          })}
        </View>
      </Stack>
    </Card>
  );
}
