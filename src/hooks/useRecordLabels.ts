import { createRecordLabels, type RecordLabels } from '../i18n/recordLabels';
import { useLanguage } from './useLanguage';

const RECORD_LABELS = { de: createRecordLabels('de'), en: createRecordLabels('en') };

export function useRecordLabels(): RecordLabels {
  return RECORD_LABELS[useLanguage()];
}
