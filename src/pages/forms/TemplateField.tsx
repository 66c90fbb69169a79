import type { ReactElement } from 'react';
import {
  FormDateField,
  FormDecimalField,
  FormSegmentedControl,
  FormTextField,
} from '../../components';
import type { FormField } from '../../domain/forms/formTemplates';
import { useTranslation } from '../../hooks/useTranslation';

export function TemplateField({ field }: { field: FormField }): ReactElement {
  const { t } = useTranslation(['letters', 'forms']);
  const label = t(`forms.fields.${field.name}`);
  const props = {
    name: `fields.${field.name}`,
    label: field.isRequired ? label : t('forms:optional', { label }),
  };

  switch (field.type) {
    case 'text':
      return <FormTextField {...props} />;
    case 'longText':
      return <FormTextField {...props} isMultiline />;
    case 'iban':
    case 'bic':
    case 'mandateReference':
      return <FormTextField {...props} kind="code" />;
    case 'date':
      return <FormDateField {...props} isClearable={!field.isRequired} />;
    case 'amount':
      return <FormDecimalField {...props} unit="€" />;
    case 'choice':
      return (
        <FormSegmentedControl
          {...props}
          options={(field.options ?? []).map((value) => ({
            value,
            label: t(`forms.options.${value}`),
          }))}
        />
      );
  }
}
