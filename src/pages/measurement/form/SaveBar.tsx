import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BusyButton, Row, Text, Touchable, useIsNarrow, useLayout } from '../../../components';
import { describeMissingInputs } from '../../../domain/measurement/describeMeasurement';
import type { EntryEvaluation } from '../../../domain/measurement/evaluateEntry';
import { summarizeValues } from '../../../domain/measurement/formatQuantity';
import { VERDICT_TONES } from '../../../domain/measurement/verdictTones';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useTranslation } from '../../../hooks/useTranslation';
import { radii, spacing, TONE_COLORS, useTheme } from '../../../theme';

interface SaveBarProps {
  evaluation: EntryEvaluation;
  onShowVerdict(): void;
  onSave(): unknown;
}

/** Keeps the verdict, and the value that decides it, in view while the keypad is open. */
export function SaveBar({ evaluation, onShowVerdict, onSave }: SaveBarProps): ReactElement {
  const { t } = useTranslation(['measurement', 'common']);
  const { colors } = useTheme();
  const { language } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const isNarrow = useIsNarrow();
  const { isWide } = useLayout();
  const { assessment, isBlocked } = evaluation;
  const { verdict, results, values, missingInputs } = assessment;
  const tone = TONE_COLORS[isBlocked ? 'warning' : VERDICT_TONES[verdict]];

  function getSummary(): string {
    if (isBlocked || isNarrow) return '';
    if (verdict === 'incomplete') {
      const namedInputs = isWide ? missingInputs : missingInputs.slice(0, 1);
      return describeMissingInputs(namedInputs, language) ?? '';
    }
    const keyResult =
      results.find(({ status }) => status === 'exceeded') ??
      results.find(({ quantity }) => quantity === 'loss_pct') ??
      results.at(-1);
    return keyResult ? summarizeValues(values, [keyResult.quantity], language) : '';
  }

  const summary = getSummary();
  return (
    <Row>
      <Touchable
        aria-live="polite"
        onPress={onShowVerdict}
        style={[
          styles.verdict,
          { backgroundColor: colors[tone.wash], borderColor: colors[tone.text] },
        ]}
      >
        <Text variant={isNarrow ? 'small' : 'bodyStrong'} color={tone.text}>
          {isBlocked ? t('form.invalid') : getValueLabel('verdict', verdict)}
        </Text>
        {summary !== '' && <Text variant="detail">{summary}</Text>}
      </Touchable>
      <View style={styles.save}>
        <BusyButton label={t('common:save')} isCompact={isNarrow} onPress={onSave} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  save: { minWidth: '32%' },
});
