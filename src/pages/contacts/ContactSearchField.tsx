import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components';
import { MAX_SEARCH_LENGTH } from '../../database/queries/propertySearch';
import { useTheme } from '../../theme';

interface ContactSearchFieldProps {
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export function ContactSearchField({ onChange, ...props }: ContactSearchFieldProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { scale } = useTheme();
  return (
    <SearchField
      {...props}
      label={t('searchLabel')}
      // A placeholder cannot wrap.
      placeholder={t(scale > 1 ? 'common:search' : 'searchPlaceholder')}
      onChange={(text) => onChange(text.slice(0, MAX_SEARCH_LENGTH))}
    />
  );
}
