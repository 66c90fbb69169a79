import type { InstallationKind } from '../entities/installation';
import { listAreaPhotos } from './areaPhotos';

const INSTALLATIONS = [
  { id: 'boiler', kind: 'fireplace', chimneyId: 'flue', fireplaceId: null },
  { id: 'stove', kind: 'fireplace', chimneyId: 'flue', fireplaceId: null },
  { id: 'flue', kind: 'chimney', chimneyId: null, fireplaceId: null },
  { id: 'otherFlue', kind: 'chimney', chimneyId: null, fireplaceId: null },
] as const;

test.each<[InstallationKind, string, string[]]>([
  ['chimney', 'boiler', ['boiler', 'stove', 'flue']],
  ['chimney', 'flue', ['boiler', 'stove', 'flue']],
  ['fireplace', 'boiler', ['boiler']],
  ['fireplace', 'flue', ['flue']],
  ['connector', 'boiler', ['boiler']],
])('a %s photo from the screen of the %s shows on %j', (area, installationId, expectedIds) => {
  const photos = [{ area, installationId }];
  const showingIds = INSTALLATIONS.map(({ id }) => id).filter(
    (id) => listAreaPhotos(photos, { area, installationId: id }, INSTALLATIONS).length > 0,
  );
  expect(showingIds).toEqual(expectedIds);
});
