import ArrowDown2 from 'iconsax-react-nativejs/dist/cjs/ArrowDown2';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { FittedText } from '../content/FittedText';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { CloseIcon } from '../icons/customIcons';
import { Icon } from '../icons/Icon';
import { useIsNarrow } from '../layout/useLayout';
import { FIELD_INNER_HEIGHT, FieldBox } from './FieldBox';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface ClearableFieldProps extends FieldProps {
  placeholder?: string;
  /** Shows a clear button while the field has a value. */
  onClear?(): void;
}

interface PickerFieldProps extends ClearableFieldProps {
  valueLabel: string | null | undefined;
  onPress(): unknown;
}

export function PickerField({
  valueLabel,
  placeholder,
  onPress,
  onClear,
  icon,
  isDisabled,
  ...frame
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const shownIcon = useIsNarrow() ? undefined : icon;
  const text = valueLabel || (placeholder ?? t(isDisabled ? 'notSet' : 'choose'));
  const canClear = onClear !== undefined && Boolean(valueLabel) && !isDisabled;
  return (
    <FieldFrame {...frame}>
      <FieldBox isInvalid={Boolean(frame.error)}>
        <Touchable
          aria-label={`${frame.label}: ${text}`}
          accessibilityHint={frame.error ?? undefined}
          disabled={isDisabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}
        >
          {shownIcon && <Icon icon={shownIcon} color="secondaryText" />}
          <FittedText
            variant="body"
            color={valueLabel && !isDisabled ? 'text' : 'secondaryText'}
            style={styles.value}
          >
            {text}
          </FittedText>
          {!canClear && !isDisabled && <Icon icon={ArrowDown2} size={16} color="secondaryText" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={CloseIcon}
            variant="plain"
            label={t('clearField', { label: frame.label })}
            onPress={onClear}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: FIELD_INNER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  value: { flex: 1, minWidth: 0 },
});
