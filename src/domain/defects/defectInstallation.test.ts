import { proposeInstallationId } from './defectInstallation';

const INSTALLATIONS = [
  { id: 'chimney', kind: 'chimney', unitId: null },
  { id: 'boiler1', kind: 'fireplace', unitId: '1' },
  { id: 'boiler2', kind: 'fireplace', unitId: '2' },
  { id: 'connector1', kind: 'connector', unitId: '1' },
] as const;

test.each([
  ['proposes the only installation of the area', undefined, 'chimney', null, 'chimney'],
  ['proposes none of two', undefined, 'fireplace', null, null],
  ["clears the previous entry's installation", 'chimney', 'gasInstallation', 'chimney', null],
  ['keeps a chosen installation', undefined, 'gasInstallation', 'boiler2', 'boiler2'],
  ['keeps the installation within its area', 'fireplace', 'fireplace', 'boiler2', 'boiler2'],
  ["does not propose another flat's", undefined, 'connector', 'boiler2', 'boiler2'],
] as const)('a catalogue entry %s', (_name, previousArea, area, installationId, expected) => {
  expect(proposeInstallationId({ previousArea, area, installationId }, INSTALLATIONS)).toBe(
    expected,
  );
});
