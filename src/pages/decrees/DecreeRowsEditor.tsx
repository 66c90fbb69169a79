import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components';
import { listDecrees } from '../../database/queries/decrees';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { numberRows, type DecreeRow } from '../../domain/decrees/decreeRow';
import { listFireplacesInScope, proposeRows } from '../../domain/decrees/proposeDecree';
import { listRequiredWork } from '../../domain/decrees/requiredWork';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { DecreeRowList } from './DecreeRowList';
import { DecreeRowSheet } from './DecreeRowSheet';
import { UncoveredWorkBanner } from './UncoveredWorkBanner';

interface DecreeRowsEditorProps {
  file: PropertyFile;
  unitId: string | null;
  /** Omit it for a decree that was issued earlier, whose yearly work has no start to choose. */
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
  const decrees = useLocalQuery(listDecrees, file.property.id);
  const [editedRow, setEditedRow] = useState<DecreeRow>();
  const fireplaces = decrees ? listFireplacesInScope({ ...file, decrees }, unitId, today) : [];
  const uncoveredWork = listRequiredWork(fireplaces, rows, today);
  const otherRows = rows.filter(({ number }) => number !== editedRow?.number);

  function addRow(): void {
    const work = uncoveredWork[0] ?? { task: 'sweep', fireplaces: [] };
    const knownSets = rows.map(({ periods }) => periods);
    setEditedRow(proposeRows([work], file, { keptRows: rows, knownSets, today })[0]);
  }

  function applyRows(newRows: DecreeRow[]): void {
    onChange(numberRows(newRows.sort((first, second) => first.number - second.number)));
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
          onApply={(row) => applyRows([...otherRows, row])}
          onRemove={() => applyRows(otherRows)}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </Section>
  );
}
