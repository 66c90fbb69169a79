import type { ReactElement } from 'react';
import {
  BelowViewport,
  Button,
  Columns,
  ListCard,
  Logo,
  Screen,
  Text,
  useIsNarrow,
} from '../../components';
import { joinDetails } from '../../domain/text/joinDetails';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { AccountSettings } from '../account/AccountSettings';
import { usePrivacyPolicyLink } from '../account/usePrivacyPolicyLink';
import { AnalyzerSettings } from '../analyzer/AnalyzerSettings';
import { FirmSettingsMenu } from '../firm/FirmSettingsMenu';
import { DisplaySettings } from './DisplaySettings';
import { MasterSettings } from './MasterSettings';
import { StorageSettings } from './StorageSettings';
import { SyncSettings } from './SyncSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { user, device, platform } = useSession();
  const { getValueLabel } = useRecordLabels();
  const isNarrow = useIsNarrow();
  const privacyPolicyLink = usePrivacyPolicyLink();
  const district = useRecord('district', user.districtId);

  return (
    <Screen title={t('title')} isLoading={district === undefined}>
      <ListCard
        leading={!isNarrow && <Logo size={48} />}
        caption={joinDetails([getValueLabel('userRole', user.role), district?.name])}
        title={user.name}
        detail={user.email}
      />
      <Columns
        left={
          <>
            <SyncSettings />
            <AnalyzerSettings />
            {user.role === 'master' && (
              <BelowViewport>
                <MasterSettings />
              </BelowViewport>
            )}
          </>
        }
        right={
          <BelowViewport>
            <FirmSettingsMenu />
            <DisplaySettings />
            <StorageSettings />
            <AccountSettings />
          </BelowViewport>
        }
      />
      <BelowViewport>
        {privacyPolicyLink && <Button {...privacyPolicyLink} variant="plain" isCompact />}
        <Text variant="small" color="secondaryText" align="center">
          {t('version', { version: platform.deviceInfo.appVersion, deviceNumber: device.number })}
        </Text>
      </BelowViewport>
    </Screen>
  );
}
