import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing, type Tone } from '../../theme';
import { OptionalTouchable } from '../controls/OptionalTouchable';
import { SelectionMark } from '../fields/SelectionMark';
import type { IconComponent } from '../icons/Icon';
import { SurfaceContext, useControlColor } from '../layout/surface';
import { IsGridCellContext, useIsNarrow } from '../layout/useLayout';
import { Chevron } from './Chevron';
import { FittedText } from './FittedText';
import { IconWell } from './IconWell';
import { StatusPill, type Status } from './StatusPill';
import { Text } from './Text';

interface ListCardProps {
  title: string;
  detail?: string | null;
  maxDetailLines?: number;
  /** Above the title. */
  caption?: string | null;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon well. */
  leading?: ReactNode;
  status?: Status | null;
  onPress?(): unknown;
  isSelected?: boolean;
  /** Makes the card a checkbox, whose mark replaces the icon well. */
  isChecked?: boolean;
  accessibilityLabel?: string;
  /** Further lines. They are inside the pressable area, so they hold no controls. */
  children?: ReactNode;
  /** Controls beside the pressable area. */
  trailing?: ReactNode;
  /** Controls below the pressable area. */
  footer?: ReactNode;
}

export function ListCard({
  title,
  detail,
  maxDetailLines,
  caption,
  icon,
  tone,
  leading,
  status,
  onPress,
  isSelected,
  isChecked,
  accessibilityLabel,
  children,
  trailing,
  footer,
}: ListCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const innerSurface = useContext(SurfaceContext) === 'page' ? 'card' : 'page';
  const heightStyle = useContext(IsGridCellContext) && styles.growing;
  const cardStyle = [
    styles.card,
    heightStyle,
    { backgroundColor: useControlColor() },
    isSelected && styles.selected,
  ];
  const isCheckbox = isChecked !== undefined;
  const hasControls = Boolean(trailing || footer);
  const leadingView = leading ?? (icon && !isNarrow && <IconWell icon={icon} tone={tone} />);
  const titleText = (
    <FittedText variant="bodyStrong" style={styles.shrinking}>
      {title}
    </FittedText>
  );

  const summary = (
    <OptionalTouchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.summary, hasControls ? styles.filling : cardStyle]}
    >
      {isCheckbox ? <SelectionMark shape="checkbox" isSelected={isChecked} /> : leadingView}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          {caption ? (
            <Text variant="caption" color="accentText" style={styles.shrinking}>
              {caption}
            </Text>
          ) : (
            titleText
          )}
          {status && <StatusPill {...status} />}
        </View>
        {caption ? titleText : null}
        {detail ? (
          <FittedText variant="detail" color="secondaryText" numberOfLines={maxDetailLines}>
            {detail}
          </FittedText>
        ) : null}
        {children}
      </View>
      {onPress && !trailing && !isCheckbox && <Chevron />}
    </OptionalTouchable>
  );
  if (!hasControls) return summary;

  return (
    <SurfaceContext value={innerSurface}>
      <View style={cardStyle}>
        <View style={[styles.row, heightStyle]}>
          {summary}
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </SurfaceContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { minHeight: 78, borderRadius: radii.card, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
  row: { minHeight: 74, flexDirection: 'row' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  growing: { flexGrow: 1 },
  filling: { flex: 1 },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  texts: { flex: 1, gap: 2 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
