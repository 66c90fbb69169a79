import { startTransition, useState, type ReactElement } from 'react';
import { SearchField } from '../../components';
import { MAX_SEARCH_LENGTH } from '../../database/queries/propertySearch';
import { useTranslation } from '../../hooks/useTranslation';
import { useTheme } from '../../theme';

interface ContactSearchFieldProps {
  onSearch(text: string): void;
  autoFocus?: boolean;
}

/** Holds its own text, so that a typed character shows before the results render. */
export function ContactSearchField({ onSearch, autoFocus }: ContactSearchFieldProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { scale } = useTheme();
  const [text, setText] = useState('');

  function changeText(input: string): void {
    const newText = input.slice(0, MAX_SEARCH_LENGTH);
    setText(newText);
    startTransition(() => onSearch(newText));
  }

  return (
    <SearchField
      autoFocus={autoFocus}
      value={text}
      label={t('searchLabel')}
      // A placeholder cannot wrap.
      placeholder={t(scale > 1 ? 'common:search' : 'searchPlaceholder')}
      onChange={changeText}
    />
  );
}
