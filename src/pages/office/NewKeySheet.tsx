import Export from 'iconsax-react-nativejs/dist/cjs/Export';
import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import { useState, type ReactElement } from 'react';
import { requestOfficeKey } from '../../api/officeApi';
import {
  Banner,
  Button,
  ButtonRow,
  Form,
  FormTextField,
  Sheet,
  SubmitButton,
  useAction,
  useForm,
} from '../../components';
import { newOfficeKeySchema } from '../../domain/office/officeKey';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { CodeBox } from './CodeBox';

interface NewKeySheetProps {
  onCreated(): unknown;
  onClose(): void;
}

/** Asks for the key's name, then shows its secret. */
export function NewKeySheet({ onCreated, onClose }: NewKeySheetProps): ReactElement {
  const { t } = useTranslation(['office', 'common']);
  const { api, platform } = useSession();
  const [secret, setSecret] = useState('');
  const shareSecret = useAction(() => platform.sharing.shareText(secret));
  const form = useForm({
    initialValues: { name: '' },
    schema: newOfficeKeySchema,
    async onSubmit({ name }) {
      setSecret((await requestOfficeKey(api, name)).secret);
      onCreated();
    },
  });

  const secretButtons = (
    <ButtonRow>
      <Button isCompact variant="secondary" label={t('common:done')} onPress={onClose} />
      <Button isCompact label={t('common:share')} icon={Export} onPress={shareSecret} />
    </ButtonRow>
  );

  return (
    <Form form={form}>
      <Sheet
        isVisible
        title={t(secret ? 'keys.createdTitle' : 'keys.new')}
        onClose={onClose}
        footer={secret ? secretButtons : <SubmitButton label={t('keys.create')} icon={Key} />}
      >
        {secret ? (
          <>
            <CodeBox text={secret} />
            <Banner tone="warning" message={t('keys.shownOnce')} />
          </>
        ) : (
          <FormTextField
            autoFocus
            name="name"
            label={t('keys.name')}
            hint={t('keys.nameHint')}
            onSubmitEditing={form.submitForm}
          />
        )}
      </Sheet>
    </Form>
  );
}
