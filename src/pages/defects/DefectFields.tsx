import { useFormikContext } from 'formik';
import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
import {
  CATALOGUE_CODES,
  DEFECT_CATALOGUE,
  type CatalogueCode,
} from '../../domain/defects/catalogue';
import { adjustDeadline, isDueAtOnce } from '../../domain/defects/deadline';
import { proposeInstallationId } from '../../domain/defects/defectInstallation';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFirm } from '../../hooks/useFirm';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useInstallationText } from '../installations/useInstallationText';
import type { DefectFormValues } from './defectSchema';

export function DefectFields({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('defects');
  const { getOptions, getValueLabel } = useRecordLabels();
  const { getName, getSummary } = useInstallationText();
  const getProps = useFieldProps('defect');
  const documentLanguage = useFirm()?.language;
  const { values, setValues } = useFormikContext<DefectFormValues>();
  const foundOnField = useFormField<string>('foundOn');
  const isDanger = isDueAtOnce(values.severity);

  function changeValues(changes: Partial<DefectFormValues>): void {
    void setValues({ ...values, ...changes, deadline: adjustDeadline(values, changes) });
  }

  /** The text goes into the defect notice, so it is written in the documents' language. */
  function getCatalogueText(code: CatalogueCode): string {
    return t(`catalogue.${code}`, { lng: documentLanguage });
  }

  function selectCatalogueEntry(catalogueCode: CatalogueCode): void {
    const entry = DEFECT_CATALOGUE[catalogueCode];
    const previousCode = CATALOGUE_CODES.find((code) => code === values.catalogueCode);
    const typedText = values.text.replace(previousCode ? getCatalogueText(previousCode) : '', '');
    changeValues({
      ...entry,
      catalogueCode,
      text: `${getCatalogueText(catalogueCode)} ${typedText.trim()}`.trim(),
      installationId: proposeInstallationId(
        {
          previousArea: previousCode && DEFECT_CATALOGUE[previousCode].area,
          area: entry.area,
          installationId: values.installationId,
        },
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
            options={CATALOGUE_CODES.map((code) => ({
              value: code,
              label: t(`catalogue.${code}`),
              detail: joinDetails([
                getValueLabel('defectArea', DEFECT_CATALOGUE[code].area),
                getValueLabel('defectSeverity', DEFECT_CATALOGUE[code].severity),
              ]),
            }))}
            value={values.catalogueCode}
            onChange={(code) => selectCatalogueEntry(code as CatalogueCode)}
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
