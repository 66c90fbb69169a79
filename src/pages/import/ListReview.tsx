import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import FolderOpen from 'iconsax-react-nativejs/dist/cjs/FolderOpen';
import { useState, type ReactElement } from 'react';
import { Banner, IconButton, ListCard, SegmentedControl } from '../../components';
import { listIgnoredHeadings } from '../../domain/import/customerList';
import type { ImportField } from '../../domain/import/importFields';
import { useTranslation } from '../../hooks/useTranslation';
import { ChangeSection } from './ChangeSection';
import { ColumnSection } from './ColumnSection';
import { CountSection } from './CountSection';
import { ProblemSection, RemarkSection } from './FindingSections';
import { PropertyPreviewSection } from './PropertyPreviewSection';
import type { PreviewedList } from './useListReview';

const VIEWS = ['preview', 'columns'] as const;
type ReviewView = (typeof VIEWS)[number];

interface ListReviewProps {
  list: PreviewedList;
  isDisabled: boolean;
  onChooseFile(): unknown;
  onChangeColumn(columnIndex: number, field: ImportField | null): unknown;
}

export function ListReview({
  list: { file, preview },
  isDisabled,
  onChooseFile,
  onChangeColumn,
}: ListReviewProps): ReactElement {
  const { t } = useTranslation('import');
  const { columns, counts, problems, problemCount, properties } = preview;
  const hasStreetColumn = columns.some(({ field }) => field === 'property.street');
  const [view, setView] = useState<ReviewView>(hasStreetColumn ? 'preview' : 'columns');
  const ignoredHeadings = listIgnoredHeadings(columns);

  return (
    <>
      <ListCard
        icon={DocumentText}
        tone={problemCount > 0 ? 'bad' : 'good'}
        title={file.name}
        detail={problemCount > 0 ? t('problemCount', { count: problemCount }) : t('readyToImport')}
        trailing={
          <IconButton
            icon={FolderOpen}
            label={t('chooseOtherFile')}
            isDisabled={isDisabled}
            onPress={onChooseFile}
          />
        }
      />
      <SegmentedControl<ReviewView>
        label={t('views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {!hasStreetColumn && <Banner tone="bad" message={t('problems.missingStreetColumn')} />}
      {view === 'columns' && (
        <ColumnSection columns={columns} isDisabled={isDisabled} onChange={onChangeColumn} />
      )}
      {view === 'preview' && hasStreetColumn && (
        <>
          {problemCount > 0 ? (
            <ProblemSection problems={problems} problemCount={problemCount} />
          ) : (
            <CountSection title={t('plannedCounts')} counts={counts} />
          )}
          {ignoredHeadings.length > 0 && (
            <Banner
              tone="warning"
              title={t('columns.ignored', { count: ignoredHeadings.length })}
              message={ignoredHeadings.join(', ')}
              onPress={() => setView('columns')}
            />
          )}
          {problemCount === 0 && preview.changeCount > 0 && <ChangeSection {...preview} />}
          {preview.remarkCount > 0 && <RemarkSection {...preview} />}
          {properties.length > 0 && <PropertyPreviewSection properties={properties} />}
        </>
      )}
    </>
  );
}
