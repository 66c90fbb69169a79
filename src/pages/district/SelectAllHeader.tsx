import type { ReactElement } from 'react';
import { Section } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

interface SelectAllHeaderProps {
  title: string;
  isAllSelected: boolean;
  onChange(isAllSelected: boolean): void;
}

export function SelectAllHeader({
  title,
  isAllSelected,
  onChange,
}: SelectAllHeaderProps): ReactElement {
  const { t } = useTranslation('district');
  const label = t(isAllSelected ? 'selectNone' : 'selectAll');
  return <Section title={title} action={{ label, onPress: () => onChange(!isAllSelected) }} />;
}
