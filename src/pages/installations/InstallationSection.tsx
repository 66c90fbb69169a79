import type { ReactElement } from 'react';
import { Section, useExpandableList } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import type { EntityRecord } from '../../domain/entities/registry';
import { InstallationCard } from './InstallationCard';

interface InstallationSectionProps {
  title: string;
  file: PropertyFile;
  installations: readonly EntityRecord<'installation'>[];
}

export function InstallationSection({
  file,
  installations,
  title,
}: InstallationSectionProps): ReactElement | null {
  const { visibleItems, showAllButton } = useExpandableList(installations);
  if (installations.length === 0) return null;
  return (
    <Section title={title}>
      {visibleItems.map((installation) => (
        <InstallationCard key={installation.id} file={file} installation={installation} />
      ))}
      {showAllButton}
    </Section>
  );
}
