import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components';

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
