import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useState, type ReactElement } from 'react';
import { Button, ButtonRow, Sheet, TextField } from '../../components';
import { MAX_TEXT_LENGTH } from '../../domain/drawing/marks';
import { useTranslation } from '../../hooks/useTranslation';

interface TextSheetProps {
  initialText: string;
  /** Also called when the sheet is dismissed, so that no typed text is lost. */
  onFinish(text: string): void;
}

export function TextSheet({ initialText, onFinish }: TextSheetProps): ReactElement {
  const { t } = useTranslation(['drawing', 'common']);
  const [text, setText] = useState(initialText);
  const finishTyping = (): void => onFinish(text.trim());
  return (
    <Sheet
      isVisible
      title={t(initialText ? 'editText' : 'addText')}
      onClose={finishTyping}
      footer={
        <ButtonRow>
          {initialText !== '' && (
            <Button
              variant="danger"
              icon={Trash}
              label={t('common:remove')}
              onPress={() => onFinish('')}
            />
          )}
          <Button label={t('common:done')} onPress={finishTyping} />
        </ButtonRow>
      }
    >
      <TextField
        label={t('tools.text')}
        value={text}
        onChange={setText}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={finishTyping}
      />
    </Sheet>
  );
}
