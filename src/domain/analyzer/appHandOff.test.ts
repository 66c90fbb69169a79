import appConfig from '../../../app.config';
import { RESPONSE_SCHEMES } from './appHandOff';

test("the app registers the URL schemes to which testo's apps answer", () => {
  expect(appConfig.scheme).toEqual(expect.arrayContaining(RESPONSE_SCHEMES));
});
