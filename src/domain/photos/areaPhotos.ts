import type { InstallationKind } from '../entities/installation';
import type { EntityRecord } from '../entities/registry';
import { listConnectedInstallations } from '../installations/connections';

type Installation = Pick<EntityRecord<'installation'>, 'id' | 'kind' | 'chimneyId' | 'fireplaceId'>;

interface PhotoArea {
  installationId: string;
  area: InstallationKind;
}

/** The photos of an installation's area, from whichever installation's screen they were taken. */
export function listAreaPhotos<Photo extends PhotoArea>(
  photos: readonly Photo[],
  target: PhotoArea,
  installations: readonly Installation[],
): Photo[] {
  const subjectId = findSubjectId(target, installations);
  return photos.filter(
    (photo) => photo.area === target.area && findSubjectId(photo, installations) === subjectId,
  );
}

/** A fireplace's area `chimney` shows its chimney. Of several connected ones, none is guessed. */
function findSubjectId(
  { installationId, area }: PhotoArea,
  installations: readonly Installation[],
): string {
  const installation = installations.find(({ id }) => id === installationId);
  if (!installation || installation.kind === area) return installationId;
  const [subject, otherSubject] = listConnectedInstallations(installation, installations).filter(
    ({ kind }) => kind === area,
  );
  return subject && !otherSubject ? subject.id : installationId;
}
