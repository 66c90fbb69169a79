import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Stack, StatusPill, Text, useIsNarrow } from '../../../components';
import type { EntryEvaluation } from '../../../domain/measurement/evaluateEntry';
import { summarizeValues } from '../../../domain/measurement/formatQuantity';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { VERDICT_TONES } from '../verdictTone';

interface SaveBarProps {
  evaluation: EntryEvaluation;
  isSaving: boolean;
  onSave(): unknown;
}

/** Keeps the verdict and the value that decides it in view while the keypad is open. */
export function SaveBar({
  evaluation: { assessment, isBlocked },
  isSaving,
  onSave,
}: SaveBarProps): ReactElement {
  const { t } = useTranslation(['measurement', 'common']);
  const { language } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const isNarrow = useIsNarrow();
  const { verdict, results, values } = assessment;
  const exceeded = results.find(({ status }) => status === 'exceeded');
  const summary = summarizeValues(values, [exceeded?.quantity ?? 'loss_pct'], language);

  return (
    <Row justify="space-between">
      <Stack gap="xs" role="status" aria-live="polite" style={styles.verdict}>
        {isBlocked ? (
          <StatusPill tone="warning" label={t('form.invalid')} />
        ) : (
          <StatusPill tone={VERDICT_TONES[verdict]} label={getValueLabel('verdict', verdict)} />
        )}
        {summary !== '' && !isBlocked && !isNarrow && <Text variant="caption">{summary}</Text>}
      </Stack>
      <Button label={t('common:save')} isCompact={isNarrow} isBusy={isSaving} onPress={onSave} />
    </Row>
  );
}

const styles = StyleSheet.create({ verdict: { flex: 1 } });
