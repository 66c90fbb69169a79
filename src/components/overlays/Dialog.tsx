import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { OptionRow } from '../fields/OptionRow';
import { Stack } from '../layout/Stack';
import { ModalWindow } from './ModalWindow';
import type { OpenDialog } from './overlayContext';
import { SheetPanel } from './SheetPanel';

export function Dialog({ dialog }: { dialog: OpenDialog }): ReactElement {
  const { kind, title, message, choices, cancelLabel, resolveChoice } = dialog;
  const { t } = useTranslation();
  const [result, setResult] = useState<{ choiceIndex: number | null }>();

  function closeDialog(choiceIndex: number | null = null): void {
    // iOS cannot present a picker or another modal until this one is dismissed.
    if (Platform.OS === 'ios') setResult({ choiceIndex });
    else resolveChoice(choiceIndex);
  }

  const buttons = (
    <>
      {choices.map(({ label, isDestructive }, index) => (
        <Button
          key={index}
          label={label}
          variant={isDestructive ? 'danger' : 'main'}
          onPress={() => closeDialog(index)}
        />
      ))}
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={closeDialog} />
    </>
  );

  return (
    <ModalWindow
      isVisible={!result}
      label={title}
      onClose={closeDialog}
      onDismiss={() => result && resolveChoice(result.choiceIndex)}
    >
      <SheetPanel title={title} onClose={closeDialog} footer={kind === 'confirmation' && buttons}>
        {message ? <Text color="secondaryText">{message}</Text> : null}
        {kind === 'menu' && (
          <Stack gap="sm">
            {choices.map(({ label, detail, icon, isDestructive }, index) => (
              <OptionRow
                key={index}
                role="button"
                label={label}
                detail={detail}
                icon={icon}
                tone={isDestructive ? 'bad' : 'accent'}
                onPress={() => closeDialog(index)}
              />
            ))}
          </Stack>
        )}
      </SheetPanel>
    </ModalWindow>
  );
}
