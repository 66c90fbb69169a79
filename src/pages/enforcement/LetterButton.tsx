import type { ReactElement } from 'react';
import { Button } from '../../components';
import type { Matter } from '../../domain/enforcement/matter';
import type { EnforcementStage } from '../../domain/entities/enforcementStep';
import { useMatterLetter } from './useMatterLetter';

export function LetterButton({
  matter,
  stage,
}: {
  matter: Matter;
  stage: EnforcementStage;
}): ReactElement {
  const getLetterAction = useMatterLetter(matter);
  return <Button isCompact variant="secondary" {...getLetterAction(stage)} />;
}
