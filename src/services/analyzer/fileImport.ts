import type { AnalyzerReading } from '../../domain/analyzer/analyzerReading';
import { assertAnalyzerDataSize, readAnalyzerBytes } from '../../domain/analyzer/readAnalyzerData';
import type { Platform } from '../../ports/platform';

/** Lets the user pick an analyzer's export. Returns no reading if they cancel. */
export async function importFromFile({
  documentPicker,
  fileSystem,
}: Pick<Platform, 'documentPicker' | 'fileSystem'>): Promise<AnalyzerReading[]> {
  // No media type is registered for .tjf files.
  const file = await documentPicker.pickDocument(['*/*']);
  if (!file) return [];
  assertAnalyzerDataSize(file.sizeInBytes ?? 0);
  return readAnalyzerBytes(await fileSystem.readUri(file.uri));
}
