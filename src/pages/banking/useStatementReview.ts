import { useState } from 'react';
import { useBusyAction } from '../../components';
import {
  checkStatementSize,
  type OpenLine,
  type StatementCounts,
} from '../../domain/banking/statements';
import { describeError } from '../../hooks/describeError';
import { useSession } from '../../hooks/useSession';
import { importStatement } from '../../services/banking/statements';
import { pickUploadFile } from '../../services/files/fileExchange';

export type ListedLine = OpenLine & { key: string };

export interface ReviewedStatement {
  fileName: string;
  counts: StatementCounts;
  openLines: ListedLine[];
}

interface StatementReview {
  statement: ReviewedStatement | null;
  /** Why the file that was chosen last was not imported. */
  fileError: string | null;
  isImporting: boolean;
  chooseFile(): Promise<void>;
  closeLines(lines: ListedLine[], outcome: 'booked' | 'ignored'): void;
}

/** The open lines live only here. Importing the file again brings them back. */
export function useStatementReview(): StatementReview {
  const session = useSession();
  const [statement, setStatement] = useState<ReviewedStatement | null>(null);
  const [fileError, setFileError] = useState<string | null>(null);

  const [chooseFile, isImporting] = useBusyAction(async () => {
    try {
      const file = await pickUploadFile(session.platform, checkStatementSize);
      if (!file) return;
      const { counts, openLines } = await importStatement(session, file.content);
      const importId = session.platform.cryptography.createUuid();
      const listedLines = openLines
        .map((openLine, index) => ({ ...openLine, key: `${importId}/${index}` }))
        .sort((left, right) => Number(left.doubt === null) - Number(right.doubt === null));
      setStatement({ fileName: file.name, counts, openLines: listedLines });
      setFileError(null);
    } catch (error) {
      setFileError(describeError(error));
    }
  });

  function closeLines(lines: ListedLine[], outcome: 'booked' | 'ignored'): void {
    const closedLines = new Set(lines);
    setStatement((previous) => {
      if (!previous) return null;
      const counts = { ...previous.counts };
      for (const { line } of lines)
        counts[outcome === 'booked' && line.isReturn ? 'returned' : outcome] += 1;
      const openLines = previous.openLines.filter((line) => !closedLines.has(line));
      return { ...previous, counts, openLines };
    });
  }

  return { statement, fileError, isImporting, chooseFile, closeLines };
}
