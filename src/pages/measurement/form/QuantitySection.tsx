import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  FieldFrame,
  Section,
  SegmentedControl,
  useContentWidth,
  type Action,
} from '../../../components';
import type { EntryEvaluation } from '../../../domain/measurement/evaluateEntry';
import { summarizeValues } from '../../../domain/measurement/formatQuantity';
import type { FieldGroup } from '../../../domain/measurement/formLayout';
import type { QuantityTexts } from '../../../domain/measurement/measurementEntry';
import type { MeasurementValues, QuantityName } from '../../../domain/measurement/quantities';
import { isBinaryQuantity } from '../../../domain/measurement/quantities';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { spacing, useTheme } from '../../../theme';
import { QuantityField } from './QuantityField';
import type { FieldFocus } from './useFieldFocus';

/** Numbers are short, so these fields stand side by side on a phone too. */
const MIN_COLUMN_WIDTH = 140;

interface QuantitySectionProps {
  group: FieldGroup;
  texts: QuantityTexts;
  lastValues: MeasurementValues;
  evaluation: EntryEvaluation;
  focus: FieldFocus;
  action?: Action;
  onChange(name: QuantityName, text: string): void;
  /** A further field, across the whole width. */
  children?: ReactNode;
}

export function QuantitySection({
  group,
  texts,
  lastValues,
  evaluation,
  focus,
  action,
  onChange,
  children,
}: QuantitySectionProps): ReactElement {
  const { t } = useTranslation('measurement');
  const fittingCount = useContentWidth() / (MIN_COLUMN_WIDTH * useTheme().scale);
  const maxColumnCount = fittingCount >= 4 ? 3 : fittingCount >= 2 ? 2 : 1;
  const columnCount = Math.min(maxColumnCount, group.quantities.length);
  const { language } = useFormat();
  const { blockingConditions, values } = evaluation.assessment;
  const calculationHint = blockingConditions.includes('o2OfAir')
    ? t('statements.o2OfAir')
    : summarizeValues(values, ['airRatio'], language);

  return (
    <Section
      title={t(`groups.${group.name}`)}
      action={action}
      hint={group.name === 'calculated' ? calculationHint : undefined}
    >
      <Card>
        <View style={styles.grid}>
          {group.quantities.map((name) =>
            isBinaryQuantity(name) ? (
              <View key={name} style={[styles.cell, styles.fullRow]}>
                <FieldFrame
                  label={t(`quantities.${name}`)}
                  error={evaluation.problems[name] && t('form.invalid')}
                >
                  <SegmentedControl
                    label={t(`quantities.${name}`)}
                    options={[
                      { value: '0', label: t(`binaryValues.${name}.no`) },
                      { value: '1', label: t(`binaryValues.${name}.yes`) },
                    ]}
                    value={texts[name] ?? null}
                    onChange={(text) => onChange(name, text === texts[name] ? '' : text)}
                  />
                </FieldFrame>
              </View>
            ) : (
              <View key={name} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <QuantityField
                  name={name}
                  text={texts[name] ?? ''}
                  lastValue={lastValues[name]}
                  evaluation={evaluation}
                  focus={focus}
                  onChange={(text) => onChange(name, text)}
                />
              </View>
            ),
          )}
          {children ? <View style={[styles.cell, styles.fullRow]}>{children}</View> : null}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  fullRow: { width: '100%' },
});
