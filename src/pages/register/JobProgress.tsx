import type { ReactElement } from 'react';
import { Banner, ProgressBar, Row, Stack, Text } from '../../components';
import { describeError } from '../../hooks/describeError';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import type { JobState } from './useJob';

/** The progress of a running job, or why it failed. */
export function JobProgress({ state }: { state: JobState<unknown> }): ReactElement | null {
  const { t } = useTranslation(['register', 'common']);
  const { formatPercent } = useFormat();
  if (state.status === 'done') return null;
  if (state.status === 'failed') {
    const action = { label: t('common:retry'), onPress: state.retryJob };
    return <Banner tone="bad" message={describeError(state.error)} action={action} />;
  }
  return (
    <Stack gap="sm">
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">{t('files.progress')}</Text>
        <Text color="secondaryText">{formatPercent(state.progress.toFixed(2))}</Text>
      </Row>
      <ProgressBar label={t('files.progress')} progress={state.progress} />
      <Text variant="detail" color="secondaryText">
        {t('files.keepOpen')}
      </Text>
    </Stack>
  );
}
