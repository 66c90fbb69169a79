/** Adds `line` to a note that does not contain it yet. */
export function appendLine(note: string | undefined, line: string): string {
  if (!note) return line;
  return note.includes(line) ? note : `${note}\n${line}`;
}
