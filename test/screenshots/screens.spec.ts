import { expect, test } from '../journeys/support';
import { ROUTE_CASES } from '../phone/routeCases';
import { installationScenes } from './scenes/installations';
import { masterScenes } from './scenes/master';
import { propertyScenes } from './scenes/property';
import { signedOutScenes } from './scenes/signedOut';
import { syncScenes } from './scenes/sync';
import { tabScenes } from './scenes/tabs';
import { addRecords } from './support/addRecords';
import { hasSelectedScene, listSceneNames, runTour } from './support/runTour';

const DISPLAYS = [
  { language: 'de', scale: 1.5 },
  { language: 'en', scale: 1 },
] as const;

const GROUPS = [
  { title: 'tabs', user: 'employee', scenes: tabScenes },
  { title: 'property', user: 'employee', scenes: propertyScenes },
  { title: 'installations', user: 'employee', scenes: installationScenes },
  { title: 'master', user: 'master', scenes: masterScenes },
  { title: 'sync', user: 'employee', scenes: syncScenes },
  { title: 'signed out', user: null, scenes: signedOutScenes },
] as const;

test.use({ districtSize: 18 });
test.describe.configure({ timeout: 900_000 });

test('every route has a screenshot', () => {
  const sceneNames = listSceneNames(GROUPS.flatMap(({ scenes }) => scenes));
  expect(Object.keys(ROUTE_CASES).filter((route) => !sceneNames.includes(route))).toEqual([]);
});

for (const { language, scale } of DISPLAYS) {
  for (const { title, user, scenes } of GROUPS.filter((group) => hasSelectedScene(group.scenes))) {
    test(`${title} @${language}`, async ({ openApp, signIn, district }) => {
      await addRecords(district);
      const options = {
        language,
        settings: { scale, analyzerModel: 'a', qrInterface: true },
      } as const;
      const page = await (user ? signIn(user, options) : openApp(options));

      expect(await runTour({ page, language, district }, scenes)).toEqual([]);
    });
  }
}
