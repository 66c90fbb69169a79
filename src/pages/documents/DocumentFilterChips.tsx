import { memo, type ReactElement } from 'react';
import { Chip, ChipRow } from '../../components';
import { DOCUMENT_FILTERS, type DocumentFilter } from '../../documents/documentKind';
import { useTranslation } from '../../hooks/useTranslation';

interface DocumentFilterChipsProps {
  value: DocumentFilter;
  onChange(filter: DocumentFilter): void;
}

export const DocumentFilterChips = memo(function DocumentFilterChips({
  value,
  onChange,
}: DocumentFilterChipsProps): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <ChipRow isScrollable>
      {DOCUMENT_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`list.filters.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
});
