import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/cjs/EyeSlash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', isFitted: true },
  phone: { inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url', isFitted: true },
  password: VERBATIM,
  digits: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false, isFitted: true },
} satisfies Record<string, InputBoxProps>;

export interface TextFieldProps
  extends FieldProps, Omit<InputBoxProps, 'value' | 'onChange' | 'onChangeText'> {
  value: string | null;
  onChange(text: string): void;
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  isMultiline?: boolean;
  unit?: string;
}

export function TextField({
  label,
  error,
  hint,
  frameRef,
  value,
  onChange,
  kind = 'text',
  isMultiline,
  isDisabled,
  unit,
  trailing,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} frameRef={frameRef}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint ?? unit}
        {...INPUT_PROPS_BY_KIND[kind]}
        {...input}
        value={value ?? ''}
        onChangeText={onChange}
        multiline={isMultiline}
        readOnly={isDisabled}
        secureTextEntry={kind === 'password' && !isRevealed}
        isInvalid={Boolean(error)}
        trailing={
          <>
            {unit ? (
              <Text variant="label" color="secondaryText" style={styles.unit}>
                {unit}
              </Text>
            ) : null}
            {kind === 'password' && (
              <IconButton
                icon={isRevealed ? EyeSlash : Eye}
                variant="plain"
                label={t(isRevealed ? 'hidePassword' : 'showPassword')}
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )}
            {trailing}
          </>
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: spacing.md } });
