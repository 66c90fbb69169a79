import type { ReactElement } from 'react';
import { Text } from '../../components';

/** Below a card's detail: why its item is not selected, or needs a second look. */
export function CardWarning({
  lines,
}: {
  lines: readonly (string | false | null)[];
}): ReactElement | null {
  const text = lines.filter(Boolean).join('\n');
  if (!text) return null;
  return (
    <Text variant="small" color="warning">
      {text}
    </Text>
  );
}
