import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListCard, Text } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { EntityRecord } from '../../domain/entities/registry';
import { listConnectedInstallations } from '../../domain/installations/connections';
import { isDecommissioned } from '../../domain/installations/fireplaceInUse';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { RecordSyncMark } from '../sync/RecordSyncMark';
import { INSTALLATION_ICONS } from './installationIcons';
import { useInstallationText } from './useInstallationText';

const MAX_NAMED_FIREPLACES = 3;

interface InstallationCardProps {
  file: PropertyFile;
  installation: EntityRecord<'installation'>;
}

export function InstallationCard({ file, installation }: InstallationCardProps): ReactElement {
  const { t } = useTranslation('installations');
  const navigation = useNavigation();
  const { getName, getSummary } = useInstallationText();
  const { id: installationId, kind, unitId } = installation;
  const isOutOfUse = isDecommissioned(installation, useToday());

  function describeConnection(): string | null {
    const partnerKind = kind === 'fireplace' ? 'chimney' : 'fireplace';
    const partners = listConnectedInstallations(installation, file.installations).filter(
      (other) => other.kind === partnerKind,
    );
    if (partners.length === 0) return null;
    if (partners.length > MAX_NAMED_FIREPLACES) return t('servesMany', { total: partners.length });
    return t(kind === 'fireplace' ? 'onChimney' : 'serves', {
      names: partners.map(getName).join(', '),
    });
  }

  const connection = describeConnection();
  const retrofitStatus = installation.retrofitDueOn
    ? ({ label: t('oldAppliance.proofMissing'), tone: 'bad' } as const)
    : null;
  return (
    <ListCard
      icon={INSTALLATION_ICONS[kind]}
      tone={isOutOfUse ? 'neutral' : undefined}
      title={getName(installation)}
      detail={getSummary(
        installation,
        file.units.find(({ id }) => id === unitId),
      )}
      status={isOutOfUse ? { label: t('decommissioned'), tone: 'neutral' } : retrofitStatus}
      onPress={() => navigation.dispatch(StackActions.push('Installation', { installationId }))}
    >
      {connection ? (
        <Text variant="detail" color="accentText">
          {connection}
        </Text>
      ) : null}
      <RecordSyncMark entity="installation" recordId={installationId} />
    </ListCard>
  );
}
