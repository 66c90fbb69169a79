import type { ReactElement } from 'react';
import {
  buildFormValues,
  EditorScreen,
  FormSection,
  FormTextField,
  pickSchema,
  Screen,
  useFieldProps,
} from '../../components';
import { authorityFields } from '../../domain/documents/authority';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { updateFirm } from '../../services/firm/firmSettings';
import { optionalEmailSchema } from '../firm/firmSchema';

const authoritySchema = pickSchema(authorityFields, [
  'authorityName',
  'authorityDepartment',
  'authorityStreet',
  'authorityPostcode',
  'authorityCity',
]).shape({ authorityEmail: optionalEmailSchema });

export function AuthorityScreen(): ReactElement {
  const { t } = useTranslation('enforcement', { keyPrefix: 'authority' });
  const getFieldProps = useFieldProps('district');
  const district = useRecord('district', useSession().user.districtId);
  if (!district) return <Screen title={t('title')} isLoading />;

  return (
    <EditorScreen
      title={t('title')}
      draftKey="authority"
      schema={authoritySchema}
      baseValues={buildFormValues('district', authoritySchema, district)}
      record={district}
      onSave={(_values, changes, session) => updateFirm(session, changes)}
    >
      <FormSection hint={t('hint')}>
        <FormTextField {...getFieldProps('authorityName')} kind="name" isFitted />
        <FormTextField {...getFieldProps('authorityDepartment')} kind="name" isFitted />
        <FormTextField {...getFieldProps('authorityStreet')} kind="name" />
        <FormTextField {...getFieldProps('authorityPostcode')} kind="digits" />
        <FormTextField {...getFieldProps('authorityCity')} kind="name" />
        <FormTextField {...getFieldProps('authorityEmail')} kind="email" />
      </FormSection>
    </EditorScreen>
  );
}
