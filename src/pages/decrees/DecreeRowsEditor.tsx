import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import { useState, type ReactElement } from 'react';
import { Section } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { numberRows, type DecreeRow } from '../../domain/decrees/decreeRow';
import { insertRow } from '../../domain/decrees/editRow';
import { listFireplacesInScope, proposeRows } from '../../domain/decrees/proposeDecree';
import { listRequiredWork } from '../../domain/decrees/requiredWork';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { DecreeRowList } from './DecreeRowList';
import { DecreeRowSheet } from './DecreeRowSheet';
import { UncoveredWorkBanner } from './UncoveredWorkBanner';

interface DecreeRowsEditorProps {
  file: PropertyFile;
  unitId: string | null;
  /** Omit it for a decree that was issued earlier. Its rows keep their numbers. */
  issuedOn?: string;
  rows: readonly DecreeRow[];
  onChange(rows: DecreeRow[]): void;
}

/** The rows of a decree that is not saved yet. Each opens in a sheet. */
export function DecreeRowsEditor({
  file,
  unitId,
  issuedOn,
  rows,
  onChange,
}: DecreeRowsEditorProps): ReactElement {
  const { t } = useTranslation('decrees');
  const today = useToday();
  const [editedRow, setEditedRow] = useState<DecreeRow>();
  const fireplaces = listFireplacesInScope(file, unitId, today);
  const uncoveredWork = listRequiredWork(fireplaces, rows, today);
  const otherRows = rows.filter(({ number }) => number !== editedRow?.number);

  function addRow(): void {
    const work = uncoveredWork[0] ?? { task: 'sweep', fireplaces: [] };
    const knownSets = rows.map(({ periods }) => periods);
    setEditedRow(proposeRows([work], file, { keptRows: rows, knownSets, today })[0]);
  }

  function applyRows(newRows: DecreeRow[]): void {
    onChange(issuedOn === undefined ? newRows : numberRows(newRows));
    setEditedRow(undefined);
  }

  return (
    <Section title={t('rows.title')} action={{ label: t('rows.add'), icon: Add, onPress: addRow }}>
      <DecreeRowList rows={rows} issuedOn={issuedOn} onPressRow={setEditedRow} />
      <UncoveredWorkBanner file={file} uncoveredWork={uncoveredWork} />
      {editedRow && (
        <DecreeRowSheet
          file={file}
          fireplaces={fireplaces}
          issuedOn={issuedOn}
          initialRow={editedRow}
          otherRows={otherRows}
          onApply={(row) => applyRows(insertRow(otherRows, row, editedRow.number))}
          onRemove={() => applyRows(otherRows)}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </Section>
  );
}
