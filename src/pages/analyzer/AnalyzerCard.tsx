import { useNavigation } from '@react-navigation/native';
import Speedometer from 'iconsax-react-nativejs/dist/cjs/Speedometer';
import type { ReactElement } from 'react';
import { ListCard, type Status } from '../../components';
import {
  formatIdentificationNo,
  getCheckDueDate,
  isCheckDueSoon,
  isCheckExpired,
  type Analyzer,
} from '../../domain/analyzer/analyzerRegister';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { RecordSyncMark } from '../sync/RecordSyncMark';

/** A master can open it for editing. */
export function AnalyzerCard({ analyzer }: { analyzer: Analyzer }): ReactElement {
  const { t } = useTranslation(['analyzer', 'common']);
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const isMaster = useSession().user.role === 'master';
  const carrier = useRecord('user', analyzer.userId);

  function getStatus(): Status {
    if (isCheckExpired(analyzer, today)) return { label: t('common:overdue'), tone: 'bad' };
    if (isCheckDueSoon(analyzer, today)) return { label: t('register.due'), tone: 'warning' };
    return { label: t('register.valid'), tone: 'good' };
  }

  const status = getStatus();
  return (
    <ListCard
      icon={Speedometer}
      tone={status.tone}
      caption={t('register.checkDue', { date: formatDate(getCheckDueDate(analyzer)) })}
      title={analyzer.label}
      detail={joinDetails([formatIdentificationNo(analyzer), carrier?.name])}
      status={status}
      onPress={
        isMaster
          ? () => navigation.navigate('AnalyzerEditor', { analyzerId: analyzer.id })
          : undefined
      }
    >
      <RecordSyncMark entity="analyzer" recordId={analyzer.id} />
    </ListCard>
  );
}
