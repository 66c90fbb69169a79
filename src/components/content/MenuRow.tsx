import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../theme';
import { memoizeControl } from '../controls/memoizeControl';
import { OptionalTouchable } from '../controls/OptionalTouchable';
import type { IconComponent } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { useIsNarrow } from '../layout/useLayout';
import { Chevron } from './Chevron';
import { FittedText } from './FittedText';
import { IconWell } from './IconWell';
import { Text } from './Text';

export interface RowLabelProps {
  label: string;
  detail?: string | null;
  /** Beside the label, or below it where both do not fit. */
  value?: string | null;
  icon?: IconComponent;
  tone?: Tone;
}

export const RowLabel = memo(function RowLabel({
  label,
  detail,
  value,
  icon,
  tone,
}: RowLabelProps): ReactElement {
  const shownIcon = useIsNarrow() ? undefined : icon;
  const labelText = (
    <Text color={tone === 'bad' ? 'bad' : 'text'} style={styles.shrinking}>
      {label}
    </Text>
  );
  return (
    <Row gap="md" style={styles.label}>
      {shownIcon && <IconWell icon={shownIcon} tone={tone} size={34} />}
      <View style={styles.filling}>
        {value ? (
          <View style={styles.firstLine}>
            {labelText}
            <Text color="secondaryText" style={styles.shrinking}>
              {value}
            </Text>
          </View>
        ) : (
          labelText
        )}
        {detail ? (
          <FittedText variant="detail" color="secondaryText">
            {detail}
          </FittedText>
        ) : null}
      </View>
    </Row>
  );
});

interface MenuRowProps extends RowLabelProps {
  onPress?(): unknown;
  trailing?: ReactNode;
}

export const MenuRow = memoizeControl(function MenuRow({
  onPress,
  trailing,
  ...label
}: MenuRowProps): ReactElement {
  const summary = (
    <OptionalTouchable
      onPress={onPress}
      style={[styles.summary, Boolean(trailing) && styles.filling]}
    >
      <RowLabel {...label} />
      {onPress && !trailing && <Chevron />}
    </OptionalTouchable>
  );
  if (!trailing) return summary;
  return (
    <Row>
      {summary}
      {trailing}
    </Row>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1, minHeight: sizes.field, paddingVertical: 9 },
  filling: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
});
