import { useNavigation } from '@react-navigation/native';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Drop from 'iconsax-react-nativejs/dist/cjs/Drop';
import More from 'iconsax-react-nativejs/dist/cjs/More';
import Slash from 'iconsax-react-nativejs/dist/cjs/Slash';
import type { ReactElement } from 'react';
import {
  Chip,
  ChipRow,
  IconButton,
  MenuSection,
  StatusPill,
  useActionSheet,
  useFormValues,
} from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { assessOldAppliance } from '../../domain/installations/oldAppliances';
import {
  assessInstallation,
  burnsStoredWood,
  getBanResult,
  listOpenDefects,
  type CheckedHouse,
} from '../../domain/statutoryChecks/checkFindings';
import { CHECK_RESULT_TONES } from '../../domain/statutoryChecks/checkResult';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { INSTALLATION_ICONS } from '../installations/installationIcons';
import { useInstallationText } from '../installations/useInstallationText';
import type { CheckValues } from './checkForm';
import { CheckItem } from './CheckItem';
import type { InstallationPrompt } from './InstallationSheet';
import { useCheckMarks } from './useCheckMarks';

interface InstallationCheckCardProps {
  installation: EntityRecord<'installation'>;
  house: CheckedHouse;
  /** When an earlier visit of the same survey saw it. */
  seenOn: string | undefined;
  onPrompt(prompt: InstallationPrompt): void;
}

export function InstallationCheckCard({
  installation,
  house: { units, defects },
  seenOn,
  onPrompt,
}: InstallationCheckCardProps): ReactElement {
  const { t } = useTranslation(['statutoryChecks', 'defects', 'records']);
  const navigation = useNavigation();
  const chooseAction = useActionSheet();
  const { formatDate, formatNumber } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const { getName, getSummary } = useInstallationText();
  const values = useFormValues<CheckValues>();
  const { setChecked, setBanReason } = useCheckMarks();
  const { id: installationId, propertyId } = installation;
  const name = getName(installation);
  const unit = units.find(({ id }) => id === installation.unitId);
  const label = unit ? `${unit.label}: ${name}` : name;
  const isChecked = values.checkedIds.includes(installationId);
  const { result, reason, moisture_pct } = assessInstallation(installation, values, defects);
  const defectCount = listOpenDefects(defects, installationId).length;
  const asksForMoisture = values.kind === 'survey' && burnsStoredWood(installation);
  const lacksGround = assessOldAppliance(installation)?.ground === null;
  const openInstallation = (): void => navigation.navigate('Installation', { installationId });

  function openMenu(): Promise<void> {
    const ban = getBanResult(values.kind);
    return chooseAction({
      title: label,
      actions: [
        {
          icon: Danger,
          label: t('defects:add'),
          onPress() {
            setChecked([installationId], true);
            navigation.navigate('DefectEditor', { propertyId, installationId });
          },
        },
        {
          icon: Slash,
          label: t(`bans.${ban}.${reason ? 'lift' : 'impose'}`),
          onPress: () =>
            reason
              ? setBanReason(installationId, null)
              : onPrompt({ subject: 'ban', installation }),
        },
        {
          icon: INSTALLATION_ICONS[installation.kind],
          label: t('editor.openInstallation'),
          onPress: openInstallation,
        },
      ],
    });
  }

  return (
    <MenuSection>
      <CheckItem
        label={label}
        detail={joinDetails([
          seenOn && t('editor.seenOn', { date: formatDate(seenOn) }),
          getSummary(installation),
          defectCount > 0 && t('defects:openCount', { count: defectCount }),
          reason,
        ])}
        value={isChecked}
        onChange={(isOn) => setChecked([installationId], isOn)}
        trailing={
          <IconButton
            icon={More}
            variant="neutral"
            label={t('editor.findings', { name: label })}
            onPress={openMenu}
          />
        }
      >
        {isChecked && result !== 'noDefects' && (
          <StatusPill
            label={getValueLabel('statutoryCheckResult', result)}
            tone={CHECK_RESULT_TONES[result]}
          />
        )}
        {(asksForMoisture || lacksGround) && (
          <ChipRow>
            {asksForMoisture && (
              <Chip
                icon={Drop}
                label={
                  moisture_pct === null
                    ? t('records:fields.moisture_pct')
                    : t('certificate.moisture', { moisture: formatNumber(moisture_pct) })
                }
                onPress={() => onPrompt({ subject: 'moisture', installation })}
              />
            )}
            {lacksGround && (
              <Chip icon={Danger} label={t('editor.oldAppliance')} onPress={openInstallation} />
            )}
          </ChipRow>
        )}
      </CheckItem>
    </MenuSection>
  );
}
