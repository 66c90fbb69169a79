import * as de from './de';
import * as en from './en';
import { i18n } from './i18n';

function listPlaceholders(resource: object, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) => {
    const path = prefix + key.replace(/_(one|other)$/, '');
    if (typeof value !== 'string') return listPlaceholders(value, `${path}.`);
    return (value.match(/{{.+?}}/g) ?? []).map((placeholder) => `${path} ${placeholder}`);
  });
}

test('German and English texts have the same placeholders', () => {
  expect(new Set(listPlaceholders(de))).toEqual(new Set(listPlaceholders(en)));
});

test.each(['Müller & <Söhne>', '$t(save)', '{{label}}', "$& $'", 'common:save'])(
  'user text %s is interpolated verbatim',
  (label) => {
    expect(i18n.t('clearField', { label })).toBe(`Clear ${label}`);
  },
);

test('plurals work without Intl.PluralRules', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const defaults = { defaultValue_one: 'ein Termin', defaultValue_other: 'Termine' };
  const texts = [0, 1, 2].map((count) => i18n.t('appointments', { ...defaults, count, lng: 'de' }));
  pluralRules.mockRestore();
  expect(texts).toEqual(['Termine', 'ein Termin', 'Termine']);
});
