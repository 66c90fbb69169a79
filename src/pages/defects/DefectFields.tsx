import { useFormikContext } from 'formik';
import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import type { ReactElement } from 'react';
import {
  ChoiceField,
  DateField,
  FormChoiceField,
  FormDateField,
  FormSection,
  FormTextField,
  FullRow,
  useFieldProps,
  useFormField,
} from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { adjustDeadline, isDueAtOnce } from '../../domain/defects/deadline';
import { proposeInstallationId } from '../../domain/defects/defectInstallation';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { useInstallationText } from '../installations/useInstallationText';
import type { DefectFormValues } from './defectSchema';
import { useDefectCatalogue } from './useDefectCatalogue';

export function DefectFields({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('defects');
  const { getOptions } = useRecordLabels();
  const { getName, getSummary } = useInstallationText();
  const getProps = useFieldProps('defect');
  const catalogue = useDefectCatalogue();
  const { values, setValues } = useFormikContext<DefectFormValues>();
  const foundOnField = useFormField<string>('foundOn');
  const isDanger = isDueAtOnce(values.severity);

  function changeValues(changes: Partial<DefectFormValues>): void {
    void setValues({ ...values, ...changes, deadline: adjustDeadline(values, changes) });
  }

  function selectCatalogueEntry(catalogueCode: string): void {
    const entry = catalogue.find(({ value }) => value === catalogueCode);
    if (!entry) return;
    const { area, severity, text } = entry;
    const previousEntry = catalogue.find(({ value }) => value === values.catalogueCode);
    const typedText = values.text.replace(previousEntry?.text ?? '', '');
    changeValues({
      area,
      severity,
      catalogueCode,
      text: `${text} ${typedText.trim()}`.trim(),
      installationId: proposeInstallationId(
        { previousArea: previousEntry?.area, area, installationId: values.installationId },
        file.installations,
      ),
    });
  }

  return (
    <>
      <FormSection>
        <FullRow>
          <ChoiceField<string>
            icon={Book}
            label={getProps('catalogueCode').label}
            options={catalogue}
            value={values.catalogueCode}
            onChange={selectCatalogueEntry}
            onClear={() => changeValues({ catalogueCode: null })}
          />
        </FullRow>
        <FormTextField {...getProps('text')} isMultiline />
        <FormChoiceField {...getProps('area')} options={getOptions('defectArea')} />
        {file.installations.length > 0 && (
          <FormChoiceField
            {...getProps('installationId')}
            isClearable
            options={file.installations.map((installation) => ({
              value: installation.id,
              label: getName(installation),
              detail: getSummary(
                installation,
                file.units.find(({ id }) => id === installation.unitId),
              ),
            }))}
          />
        )}
      </FormSection>
      <FormSection hint={isDanger ? t('dangerHint') : undefined}>
        <FullRow>
          <ChoiceField
            label={getProps('severity').label}
            options={getOptions('defectSeverity')}
            value={values.severity}
            onChange={(severity) => changeValues({ severity })}
          />
        </FullRow>
        <DateField
          {...foundOnField}
          label={getProps('foundOn').label}
          onChange={(foundOn) => changeValues({ foundOn })}
        />
        <FormDateField {...getProps('deadline')} isDisabled={isDanger} />
      </FormSection>
    </>
  );
}

export function ClosingFields(): ReactElement {
  const { t } = useTranslation('defects');
  const getProps = useFieldProps('defect');
  return (
    <FormSection title={t('close.section')}>
      <FormDateField {...getProps('closedOn')} placeholder={t('close.stillOpen')} isClearable />
      <FormTextField {...getProps('closingNote')} isMultiline />
    </FormSection>
  );
}
