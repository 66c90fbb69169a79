import { listCatalogueEntries } from '../../database/queries/defectCatalogue';
import { CATALOGUE_CODES, DEFECT_CATALOGUE } from '../../domain/defects/catalogue';
import { DEFECT_AREAS } from '../../domain/entities/defect';
import type { EntityValues } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFirm } from '../../hooks/useFirm';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';

/** `text` goes into the defect notice, so it is in the documents' language. */
export interface CatalogueOption extends EntityValues<'catalogueEntry'> {
  /** The `catalogueCode`. */
  value: string;
  label: string;
  detail: string;
  isBuiltIn: boolean;
}

/** The built-in entries and the master's, by area. */
export function useDefectCatalogue(): CatalogueOption[] {
  const { t } = useTranslation('defects');
  const { getValueLabel } = useRecordLabels();
  const documentLanguage = useFirm()?.language;
  const ownEntries = useLocalQuery(listCatalogueEntries) ?? [];

  const entries = [
    ...CATALOGUE_CODES.map((code) => ({
      ...DEFECT_CATALOGUE[code],
      value: code,
      label: t(`catalogue.${code}`),
      text: t(`catalogue.${code}`, { lng: documentLanguage }),
      isBuiltIn: true,
    })),
    ...ownEntries.map((entry) => ({
      ...entry,
      value: entry.id,
      label: entry.text,
      isBuiltIn: false,
    })),
  ];
  return DEFECT_AREAS.flatMap((area) => entries.filter((entry) => entry.area === area)).map(
    (entry) => ({
      ...entry,
      detail: joinDetails([
        getValueLabel('defectArea', entry.area),
        getValueLabel('defectSeverity', entry.severity),
      ]),
    }),
  );
}
