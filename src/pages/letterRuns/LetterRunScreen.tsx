import { useNavigation } from '@react-navigation/native';
import Play from 'iconsax-react-nativejs/dist/cjs/Play';
import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import { useEffect, useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  ProgressBar,
  Row,
  Screen,
  Stack,
  Text,
  useBusyAction,
} from '../../components';
import { countPendingPdfs } from '../../database/queries/pendingPdfs';
import { getRunProgress, type RunProgress } from '../../database/queries/runItems';
import { AppError } from '../../domain/errors/appError';
import type { LetterRunKind } from '../../domain/letterRuns/runItem';
import { describeError } from '../../hooks/describeError';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { advanceRun } from '../../services/letterRuns/letterRun';
import {
  MAX_ITEMS_PER_PRINT_JOB,
  printRunLetters,
  reprintRunLetters,
} from '../../services/letterRuns/runPrinting';
import { MailWaitBanner } from './MailWaitBanner';

interface RunProps {
  kind: LetterRunKind;
  progress: RunProgress;
}

export function LetterRunScreen(): ReactElement {
  const { t } = useTranslation('letterRuns');
  const { kind } = useRouteParams<'LetterRun'>();
  const session = useSession();
  const progress = useLocalQuery(getRunProgress, kind);
  const [continueRun, isAdvancing] = useBusyAction(() => advanceRun(session, kind));
  useEffect(() => void continueRun(), [continueRun]);
  if (!progress) return <Screen title={t(`${kind}.title`)} isLoading />;

  const isUnfinished = progress.counts.pending + progress.counts.issued > 0;
  return (
    <Screen
      title={t(`${kind}.title`)}
      avoidsKeyboard={false}
      footer={
        isUnfinished ? (
          <Button
            label={t(isAdvancing ? 'running' : 'continue')}
            icon={Play}
            isBusy={isAdvancing}
            onPress={continueRun}
          />
        ) : (
          <PrintButtons kind={kind} progress={progress} />
        )
      }
    >
      <RunStatus kind={kind} progress={progress} />
    </Screen>
  );
}

function RunStatus({ kind, progress: { itemCount, counts, skipReasons } }: RunProps): ReactElement {
  const { t } = useTranslation('letterRuns');
  const { navigate } = useNavigation();
  const { pending, queued, sent, failed, withdrawn, toPrint, printed, skipped } = counts;
  const pdfCount = pending + (useLocalQuery(countPendingPdfs) ?? 0);
  const letterCount = itemCount - skipped;
  return (
    <Stack>
      {letterCount > 0 && (
        <Card>
          <ProgressRow
            label={t(`${kind}.issued`)}
            doneCount={letterCount - pending}
            count={letterCount}
          />
          <ProgressRow label={t('mailed')} doneCount={sent} count={sent + queued} />
          <ProgressRow
            label={t('printed')}
            doneCount={printed}
            count={printed + toPrint + failed}
          />
        </Card>
      )}
      {pdfCount > 0 && (
        <Banner title={t('pendingPdfs', { count: pdfCount })} message={t('keepOpen')} />
      )}
      {queued > 0 && <MailWaitBanner />}
      {failed + withdrawn > 0 && (
        <Banner
          tone="bad"
          message={t('unsent', { count: failed + withdrawn })}
          onPress={() => navigate('Sync')}
        />
      )}
      {skipReasons.map(({ errorCode, count }) => (
        <Banner
          key={errorCode}
          tone="warning"
          title={t('skipped', { count })}
          message={describeError(new AppError(errorCode, 'The run skipped an item'))}
        />
      ))}
    </Stack>
  );
}

function ProgressRow({
  label,
  doneCount,
  count,
}: {
  label: string;
  doneCount: number;
  count: number;
}): ReactElement | null {
  const { t } = useTranslation('letterRuns');
  if (count === 0) return null;
  const share = t('share', { doneCount, totalCount: count });
  return (
    <Stack gap="xs">
      <Row
        accessible
        role="group"
        aria-label={`${label}: ${share}`}
        justify="space-between"
        isWrapping
      >
        <Text variant="bodyStrong">{label}</Text>
        <Text color="secondaryText">{share}</Text>
      </Row>
      <ProgressBar
        label={label}
        progress={doneCount / count}
        tone={doneCount === count ? 'good' : 'accent'}
      />
    </Stack>
  );
}

function PrintButtons({ kind, progress: { counts } }: RunProps): ReactElement {
  const { t } = useTranslation(['letterRuns', 'common']);
  const session = useSession();
  const navigation = useNavigation();
  const [layoutProgress, setLayoutProgress] = useState(0);
  const [printLetters, isPrinting] = useBusyAction((print: typeof printRunLetters) => {
    setLayoutProgress(0);
    return print(session, kind, setLayoutProgress);
  });
  const unprintedCount = counts.toPrint + counts.failed;
  return (
    <>
      {isPrinting && <ProgressBar label={t('preparingPrint')} progress={layoutProgress} />}
      {unprintedCount > 0 ? (
        <Button
          label={t('print', { count: Math.min(unprintedCount, MAX_ITEMS_PER_PRINT_JOB) })}
          icon={Printer}
          isBusy={isPrinting}
          onPress={() => printLetters(printRunLetters)}
        />
      ) : (
        <Button label={t('common:done')} onPress={() => navigation.goBack()} />
      )}
      {counts.printed > 0 && (
        <Button
          variant="plain"
          isCompact
          label={t('reprint')}
          onPress={() => printLetters(reprintRunLetters)}
        />
      )}
    </>
  );
}
