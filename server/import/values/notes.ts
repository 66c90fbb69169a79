// The word is the same in German and English.
const KEPT_CELL_PREFIX = 'Import, ';

/** The line of a note that keeps a cell which was not taken literally. */
export function formatKeptCell(heading: string, text: string): string {
  return `${KEPT_CELL_PREFIX}${heading}: ${text}`;
}

export function hasOnlyKeptCells(note: string): boolean {
  return note.split('\n').every((line) => line.startsWith(KEPT_CELL_PREFIX));
}

/** Adds each line of the later notes that the note does not contain yet. */
export function joinNotes(
  note: string | undefined,
  ...laterNotes: (string | undefined)[]
): string | undefined {
  let joinedNote = note;
  for (const line of laterNotes.flatMap((laterNote) => laterNote?.split('\n') ?? [])) {
    if (!joinedNote) joinedNote = line;
    else if (!joinedNote.includes(line)) joinedNote += `\n${line}`;
  }
  return joinedNote;
}
