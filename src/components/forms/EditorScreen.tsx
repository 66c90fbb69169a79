import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { useToast } from '../overlays/useToast';
import { Screen, type ScreenProps } from '../screen/Screen';
import { DraftForm, DraftNotice, type DraftFormProps } from './DraftForm';
import { SubmitButton } from './Form';

interface EditorScreenProps<Values, Result>
  extends
    ScreenProps,
    Pick<DraftFormProps<Values, Values, Result>, 'draftKey' | 'record' | 'schema' | 'onSave'> {
  baseValues: Values;
  /** Defaults to going back. */
  onSaved?(result: Result): void;
}

/** A form on a screen of its own, which keeps a draft until it is saved. */
export function EditorScreen<Values extends object, Result>({
  draftKey,
  schema,
  baseValues,
  record,
  onSave,
  onSaved,
  children,
  ...screen
}: EditorScreenProps<Values, Result>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();

  function finishEditing(result: Result): void {
    showToast(t('saved'));
    if (onSaved) onSaved(result);
    else navigation.goBack();
  }

  return (
    <DraftForm
      draftKey={draftKey}
      schema={schema}
      baseValues={baseValues}
      record={record}
      onSave={onSave}
      onSaved={finishEditing}
    >
      <Screen {...screen} footer={<SubmitButton />}>
        <DraftNotice />
        {children}
      </Screen>
    </DraftForm>
  );
}
