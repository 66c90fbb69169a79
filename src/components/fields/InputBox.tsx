import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { clampNumber } from '../../domain/numbers/clampNumber';
import { createStyles, spacing, textVariants, useTheme } from '../../theme';
import { TextMeasurer } from '../content/TextMeasurer';
import { Icon, type IconComponent } from '../icons/Icon';
import { FIELD_INNER_HEIGHT, FieldBox } from './FieldBox';

const PADDING_BESIDE_ICON = 42;
/** Leaves room for the cursor. */
const FITTED_WIDTH_RATIO = 0.96;

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  isInvalid?: boolean;
  /** Gives up as much of the display scale as it takes to show the whole value. */
  isFitted?: boolean;
  trailing?: ReactNode;
}

/** The app's only `TextInput`. It applies the display scale. */
export function InputBox({
  icon,
  isInvalid,
  isFitted,
  trailing,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, scale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [width, setWidth] = useState(Infinity);
  const [valueWidth, setValueWidth] = useState(0);
  const canShrink = isFitted && scale > 1;
  const textWidth = width - spacing.md - (icon ? PADDING_BESIDE_ICON : spacing.md);
  const fittedScale = clampNumber((scale * textWidth * FITTED_WIDTH_RATIO) / valueWidth, 1, scale);
  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
      {icon && (
        <View style={[styles.icon, input.multiline && styles.multilineIcon]}>
          <Icon icon={icon} color={isFocused ? 'accent' : 'secondaryText'} />
        </View>
      )}
      <TextInput
        {...input}
        aria-invalid={isInvalid}
        allowFontScaling={false}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        onLayout={canShrink ? ({ nativeEvent }) => setWidth(nativeEvent.layout.width) : undefined}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          icon && styles.besideIcon,
          canShrink && { fontSize: textVariants.body.fontSize * fittedScale },
          input.multiline && styles.multiline,
          input.readOnly && styles.readOnly,
        ]}
      />
      {canShrink && <TextMeasurer text={input.value ?? ''} onWidth={setValueWidth} />}
      {trailing}
    </FieldBox>
  );
}

const useStyles = createStyles(({ colors, scale }) => ({
  // The icon lies over the input's padding, so a tap on it focuses the input.
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  multilineIcon: { top: 14 * scale },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_INNER_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize * scale,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  besideIcon: { paddingLeft: PADDING_BESIDE_ICON },
  multiline: {
    minHeight: 2 * spacing.md + 3 * textVariants.body.lineHeight * scale,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  readOnly: { color: colors.secondaryText },
}));
