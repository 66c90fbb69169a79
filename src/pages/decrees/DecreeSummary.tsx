import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import { loadDecreeRecords } from '../../database/queries/decrees';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { listUnprovenWork } from '../../domain/decrees/decreedWork';
import { findEarliestDuePeriod } from '../../domain/decrees/duePeriods';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { useDecreeText } from './useDecreeText';

/** The house file's way to the decree. An employee sees it only where there is something to read. */
export function DecreeSummary({ file }: { file: PropertyFile }): ReactElement | null {
  const { t } = useTranslation('decrees');
  const navigation = useNavigation();
  const { formatDatedPeriod } = useDecreeText();
  const isMaster = useSession().user.role === 'master';
  const today = useToday();
  const { id: propertyId, outsideFirm, foreignDecree } = file.property;
  const hasDecree = file.installations.some(({ decreeSchedules }) => decreeSchedules !== null);
  const canIssue = isMaster && !foreignDecree;
  if (!hasDecree && !outsideFirm && !canIssue) return null;

  const period = findEarliestDuePeriod(file.installations, today);
  const periodKey = period && period.lastDate < today ? 'openPeriod' : 'nextPeriod';
  return (
    <MenuSection>
      <MenuRow
        label={t('title')}
        detail={joinDetails([
          !hasDecree && t('none'),
          period && t(periodKey, { period: formatDatedPeriod(period) }),
          outsideFirm && t('outsideFirm.doneBy', { firm: outsideFirm }),
        ])}
        onPress={() => navigation.navigate('Decree', { propertyId })}
      />
      {isMaster && outsideFirm !== null && <ProofRow propertyId={propertyId} />}
    </MenuSection>
  );
}

function ProofRow({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation('decrees', { keyPrefix: 'proof' });
  const navigation = useNavigation();
  const { formatDatedPeriod } = useDecreeText();
  const today = useToday();
  const records = useLocalQuery(loadDecreeRecords, propertyId);
  const period = records && listUnprovenWork(records, today)[0]?.period;
  return (
    <MenuRow
      label={t('record')}
      detail={period && t('missing', { period: formatDatedPeriod(period) })}
      tone={period && 'bad'}
      onPress={() => navigation.navigate('OutsideProofEditor', { propertyId })}
    />
  );
}
