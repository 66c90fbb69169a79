import { useState } from 'react';
import { useBusyAction } from '../../components';
import {
  assignColumn,
  type ColumnMapping,
  type ImportField,
} from '../../domain/import/importFields';
import { checkImportFileSize } from '../../domain/import/importLimits';
import type { ImportPreview, ImportRun } from '../../domain/import/importProtocol';
import { describeError } from '../../hooks/describeError';
import { useSession } from '../../hooks/useSession';
import { pickUploadFile, type UploadFile } from '../../services/files/fileExchange';
import { fetchImportPreview, startImportRun } from '../../services/import/importService';

export interface PreviewedList {
  file: UploadFile;
  preview: ImportPreview;
}

interface ListReview {
  list: PreviewedList | null;
  /** Why the file that was chosen last could not be read. */
  fileError: string | null;
  isBusy: boolean;
  chooseFile(): Promise<void>;
  changeColumn(columnIndex: number, field: ImportField | null): Promise<void>;
  startImport(): Promise<void>;
}

export function useListReview(onRunChange: (run: ImportRun) => void): ListReview {
  const { api, platform } = useSession();
  const [list, setList] = useState<PreviewedList | null>(null);
  const [fileError, setFileError] = useState<string | null>(null);
  // One request at a time, so that the import always matches the preview on the screen.
  const [runExclusively, isBusy] = useBusyAction((action: () => Promise<void>) => action());

  /** A corrected file keeps the columns that the user chose for its earlier version. */
  async function previewFile(file: UploadFile): Promise<ImportPreview> {
    const preview = await fetchImportPreview(api, file);
    if (!list || !haveSameColumns(preview, list.preview, 'heading')) return preview;
    if (haveSameColumns(preview, list.preview, 'field')) return preview;
    return fetchImportPreview(api, file, getMapping(list.preview));
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await pickUploadFile(platform, checkImportFileSize);
      if (!file) return;
      setList({ file, preview: await previewFile(file) });
      setFileError(null);
      onRunChange({ status: 'none' });
    } catch (error) {
      setFileError(describeError(error));
    }
  }

  async function changeColumn(columnIndex: number, field: ImportField | null): Promise<void> {
    if (!list) return;
    const mapping = assignColumn(getMapping(list.preview), columnIndex, field);
    setList({ ...list, preview: await fetchImportPreview(api, list.file, mapping) });
  }

  async function startImport(): Promise<void> {
    if (list) onRunChange(await startImportRun(api, list.file, getMapping(list.preview)));
  }

  return {
    // An earlier list must not be imported in place of the file that failed.
    list: fileError ? null : list,
    fileError,
    isBusy,
    chooseFile: () => runExclusively(chooseFile),
    changeColumn: (columnIndex, field) => runExclusively(() => changeColumn(columnIndex, field)),
    startImport: () => runExclusively(startImport),
  };
}

function getMapping({ columns }: ImportPreview): ColumnMapping {
  return columns.map(({ field }) => field);
}

function haveSameColumns(
  first: ImportPreview,
  second: ImportPreview,
  attribute: 'heading' | 'field',
): boolean {
  return (
    first.columns.length === second.columns.length &&
    first.columns.every((column, index) => column[attribute] === second.columns[index]?.[attribute])
  );
}
