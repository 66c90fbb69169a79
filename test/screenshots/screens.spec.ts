import type { JourneyDistrict } from '../journeys/support';
import { expect, test } from '../journeys/support';
import { ROUTE_CASES } from '../phone/routeCases';
import { auditScenes } from './scenes/audit';
import { bankingScenes } from './scenes/banking';
import { certificateScenes } from './scenes/certificates';
import { decreeScenes } from './scenes/decrees';
import { emptyScenes } from './scenes/empty';
import { firstSyncScenes } from './scenes/firstSync';
import { installationScenes } from './scenes/installations';
import { lateWorkReviewScenes, lateWorkScenes, unsavedInputScenes } from './scenes/lateWork';
import { letterScenes, recordArchiveScenes } from './scenes/letters';
import { masterScenes } from './scenes/master';
import { monthEndScenes } from './scenes/monthEnd';
import { paymentScenes } from './scenes/payments';
import { planningScenes } from './scenes/planning';
import { propertyScenes } from './scenes/property';
import { registerScenes } from './scenes/register';
import { signedOutScenes } from './scenes/signedOut';
import { surveyScenes } from './scenes/surveys';
import { syncScenes } from './scenes/sync';
import { tabScenes } from './scenes/tabs';
import { addRecords } from './support/addRecords';
import { hasSelectedScene, listSceneNames, runTour } from './support/runTour';

const DISPLAYS = [
  { language: 'de', scale: 1.5 },
  { language: 'en', scale: 1 },
] as const;

const COLOR_SCHEME = process.env.COLOR_SCHEME === 'dark' ? 'dark' : 'light';

const GROUPS = [
  { title: 'tabs', user: 'employee', scenes: tabScenes },
  { title: 'property', user: 'employee', scenes: propertyScenes },
  { title: 'installations', user: 'employee', scenes: installationScenes },
  { title: 'master', user: 'master', scenes: masterScenes },
  { title: 'audit', user: 'master', scenes: auditScenes },
  { title: 'planning', user: 'master', scenes: planningScenes },
  { title: 'payments', user: 'master', scenes: paymentScenes },
  { title: 'month end', user: 'master', scenes: monthEndScenes },
  { title: 'banking', user: 'master', scenes: bankingScenes },
  { title: 'letters', user: 'employee', scenes: letterScenes },
  { title: 'record archive', user: 'master', scenes: recordArchiveScenes },
  { title: 'certificates', user: 'master', scenes: certificateScenes },
  { title: 'surveys', user: 'master', scenes: surveyScenes },
  { title: 'decrees', user: 'master', scenes: decreeScenes },
  { title: 'register', user: 'master', scenes: registerScenes },
  { title: 'sync', user: 'employee', scenes: syncScenes },
  { title: 'late work', user: 'employee', scenes: lateWorkScenes },
  { title: 'late work review', user: 'master', scenes: lateWorkReviewScenes },
  { title: 'unsaved input', user: 'employee', scenes: unsavedInputScenes },
  { title: 'empty district', user: 'master', scenes: emptyScenes },
  { title: 'first sync', user: null, scenes: firstSyncScenes },
  { title: 'signed out', user: null, scenes: signedOutScenes },
] as const;

test.describe.configure({ timeout: 900_000 });

test('every route has a screenshot', () => {
  const sceneNames = listSceneNames(GROUPS.flatMap(({ scenes }) => scenes));
  expect(Object.keys(ROUTE_CASES).filter((route) => !sceneNames.includes(route))).toEqual([]);
});

for (const { title, user, scenes } of GROUPS.filter((group) => hasSelectedScene(group.scenes))) {
  test.describe(title, () => {
    const isEmpty = scenes === emptyScenes;
    test.use({ districtSize: isEmpty ? 0 : 18 });

    for (const { language, scale } of DISPLAYS) {
      test(`@${language}`, async ({ openApp, signIn, district }) => {
        await (isEmpty ? deleteDocuments(district) : addRecords(district));
        const settings = { scale, analyzerModel: 'a', qrInterface: true } as const;
        const options = { language, settings, colorScheme: COLOR_SCHEME } as const;
        const page = await (user ? signIn(user, options) : openApp(options));
        const tour = { page, language, district, isDark: COLOR_SCHEME === 'dark' };

        expect(await runTour(tour, scenes)).toEqual([]);
      });
    }
  });
}

/** A generated district has documents of its own, even without a property. */
function deleteDocuments({ batch, write }: JourneyDistrict): Promise<void> {
  return write(async (writer) => {
    for (const { id } of batch.document!) await writer.deleteRecord('document', id);
  });
}
