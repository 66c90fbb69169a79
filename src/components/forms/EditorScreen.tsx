import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';
import { useToast } from '../overlays/useToast';
import { Screen, type ScreenProps } from '../screen/Screen';
import { DraftForm, DraftNotice } from './DraftForm';
import { SubmitButton } from './Form';

interface EditorScreenProps<Values, Result> extends ScreenProps {
  draftKey: string;
  schema: Schema<Values>;
  baseValues: Values;
  onSave(values: Values, changes: Partial<Values>): Promise<Result>;
  /** Defaults to going back. */
  onSaved?(result: Result): void;
}

/** A form on a screen of its own, which keeps a draft until it is saved. */
export function EditorScreen<Values extends object, Result>({
  draftKey,
  schema,
  baseValues,
  onSave,
  onSaved,
  children,
  ...screen
}: EditorScreenProps<Values, Result>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();

  async function submitForm(values: Values, changes: Partial<Values>): Promise<void> {
    const result = await onSave(values, changes);
    showToast(t('saved'));
    if (onSaved) onSaved(result);
    else navigation.goBack();
  }

  return (
    <DraftForm draftKey={draftKey} schema={schema} baseValues={baseValues} onSubmit={submitForm}>
      <Screen {...screen} footer={<SubmitButton />}>
        <DraftNotice />
        {children}
      </Screen>
    </DraftForm>
  );
}
