import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, spacing, textVariants, useTheme } from '../../theme';
import { Icon, type IconComponent } from '../icons/Icon';
import { FIELD_INNER_HEIGHT, FieldBox } from './FieldBox';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  isInvalid?: boolean;
  trailing?: ReactNode;
}

/** The app's only `TextInput`. It applies the display scale. */
export function InputBox({
  icon,
  isInvalid,
  trailing,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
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
          input.multiline && styles.multiline,
          input.readOnly && styles.readOnly,
        ]}
      />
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
  besideIcon: { paddingLeft: 42 },
  multiline: { minHeight: 96 * scale, paddingVertical: spacing.md, textAlignVertical: 'top' },
  readOnly: { color: colors.secondaryText },
}));
