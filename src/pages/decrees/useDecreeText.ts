import { useMemo } from 'react';
import { createDecreeText, type DecreeText } from '../../domain/decrees/decreeText';
import { useFormat } from '../../hooks/useFormat';

export function useDecreeText(): DecreeText {
  const { language } = useFormat();
  return useMemo(() => createDecreeText(language), [language]);
}
