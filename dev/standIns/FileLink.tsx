import type { ReactElement } from 'react';
import { getCacheFileName } from './fileSystem';

export function FileLink({ uri }: { uri: string }): ReactElement {
  const fileName = getCacheFileName(uri) ?? 'document.pdf';
  return (
    <a href={uri} download={fileName}>
      {fileName}
    </a>
  );
}
