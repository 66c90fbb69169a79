import { useMemo } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { createDecreeText, type DecreeText } from '../../i18n/decreeText';

export function useDecreeText(): DecreeText {
  const { language } = useFormat();
  return useMemo(() => createDecreeText(language), [language]);
}
