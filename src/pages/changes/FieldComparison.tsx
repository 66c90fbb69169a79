import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormGrid, Row, Stack, Text } from '../../components';
import type { EntityName } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import { pickFields } from '../../domain/sync/recordValues';
import { useLanguage } from '../../hooks/useLanguage';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii, spacing } from '../../theme';
import { getReferenceNames } from './referenceNames';
import { useFieldText } from './useFieldText';

interface ComparedSide {
  label: string;
  values: UntypedValues;
}

interface FieldComparisonProps {
  entity: EntityName;
  left: ComparedSide;
  /** Without it, every filled field of `left` is listed. */
  right?: ComparedSide;
  /** A third version, shown after the two that are compared. */
  earlier?: ComparedSide | null;
}

export function listDifferingFields(left: UntypedValues, right: UntypedValues = {}): string[] {
  return Object.keys(left).filter((field) => !isEqual(left[field] ?? null, right[field] ?? null));
}

/** Two versions of a record side by side, in the fields of `left` that differ. */
export function FieldComparison({
  entity,
  left,
  right,
  earlier,
}: FieldComparisonProps): ReactElement {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { getFieldLabel } = useRecordLabels();
  const sides = [left, right, earlier].filter((side) => side != null);
  const FieldList = right ? Stack : FormGrid;
  const fields = listDifferingFields(left.values, right?.values);
  const versions = sides.map(({ values }) => pickFields(values, fields));
  const referenceNames = useLocalQuery(getReferenceNames, entity, versions, useLanguage());
  const { hasFieldLabel, formatFieldValue } = useFieldText(entity, referenceNames);

  return (
    <FieldList>
      {fields.filter(hasFieldLabel).map((field) => (
        <Stack key={field} gap="xs">
          <Text variant="caption" color={right ? 'text' : 'secondaryText'}>
            {getFieldLabel(entity, field)}
          </Text>
          <Row align="stretch" isWrapping>
            {sides.map(({ label, values }) => (
              <View key={label} style={[styles.side, right && styles.outlined]}>
                {right && (
                  <Text variant="small" color="secondaryText">
                    {label}
                  </Text>
                )}
                <Text variant="label" selectable>
                  {formatFieldValue(field, values[field]) || t('changed')}
                </Text>
              </View>
            ))}
          </Row>
        </Stack>
      ))}
    </FieldList>
  );
}

const useStyles = createStyles(({ colors, scale }) => ({
  side: { flexGrow: 1, flexShrink: 1, flexBasis: 110 * scale },
  // A filled box would look like an input or a button.
  outlined: {
    padding: spacing.sm,
    borderRadius: radii.well,
    borderWidth: 1,
    borderColor: colors.track,
  },
}));
