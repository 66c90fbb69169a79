import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing, textVariants, useTheme, type Tone } from '../../theme';
import { OptionalTouchable } from '../controls/OptionalTouchable';
import type { IconComponent } from '../icons/Icon';
import { SurfaceContext, useControlColor } from '../layout/surface';
import { useContentWidth, useIsNarrow } from '../layout/useLayout';
import { breakLines } from './breakLines';
import { Chevron } from './Chevron';
import { FittedText } from './FittedText';
import { IconWell } from './IconWell';
import { StatusPill, type Status } from './StatusPill';
import { Text } from './Text';
import { estimateTextWidth } from './textWidth';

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
  accessibilityLabel?: string;
  /** Further lines. They are inside the pressable area, so they hold no controls. */
  children?: ReactNode;
  /** Controls beside the pressable area. */
  trailing?: ReactNode;
  /** Controls below the pressable area. */
  footer?: ReactNode;
}

/** What each part takes from the texts' width, with its gap. */
const WIDTHS = { padding: 28, leading: 50, trailing: 56, chevron: 28, pillPadding: 20 };

function estimateFirstLineWidth({ title, caption, status }: ListCardProps): number {
  const { fontSize } = caption ? textVariants.caption : textVariants.bodyStrong;
  const statusWidth = estimateTextWidth(status?.label ?? '', textVariants.small.fontSize);
  return estimateTextWidth(caption || title, fontSize) + statusWidth;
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
  accessibilityLabel,
  children,
  trailing,
  footer,
}: ListCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const innerSurface = useContext(SurfaceContext) === 'page' ? 'card' : 'page';
  const cardStyle = [
    styles.card,
    { backgroundColor: useControlColor() },
    isSelected && styles.selected,
  ];
  const hasControls = Boolean(trailing || footer);
  const { scale } = useTheme();
  const leadingView = leading ?? (icon && !isNarrow && <IconWell icon={icon} tone={tone} />);
  const textWidth =
    useContentWidth() -
    WIDTHS.padding -
    (leadingView ? WIDTHS.leading : 0) -
    (trailing ? WIDTHS.trailing : WIDTHS.chevron);
  const statusPill = status && <StatusPill {...status} />;
  const isStatusInline =
    estimateFirstLineWidth({ title, caption, status }) * scale + WIDTHS.pillPadding <= textWidth;
  const titleText = (
    <FittedText variant="bodyStrong" availableWidth={textWidth} style={styles.shrinking}>
      {breakLines(title, textWidth, textVariants.bodyStrong.fontSize * scale)}
    </FittedText>
  );

  const summary = (
    <OptionalTouchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.summary, hasControls ? styles.filling : cardStyle]}
    >
      {leadingView}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          {caption ? (
            <Text variant="caption" color="accentText" style={styles.shrinking}>
              {caption}
            </Text>
          ) : (
            titleText
          )}
          {isStatusInline && statusPill}
        </View>
        {caption ? titleText : null}
        {detail ? (
          <Text variant="detail" color="secondaryText" numberOfLines={maxDetailLines}>
            {breakLines(detail, textWidth, textVariants.detail.fontSize * scale)}
          </Text>
        ) : null}
        {children}
        {statusPill && !isStatusInline && <View style={styles.lastLine}>{statusPill}</View>}
      </View>
      {onPress && !trailing && <Chevron />}
    </OptionalTouchable>
  );
  if (!hasControls) return summary;

  return (
    <SurfaceContext value={innerSurface}>
      <View style={cardStyle}>
        <View style={styles.row}>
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
  lastLine: { marginTop: spacing.xs },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
