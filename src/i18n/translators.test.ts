import { getTranslator } from './translators';

test('keeps the texts of each language apart', () => {
  const texts = (['en', 'de'] as const).map((language) =>
    getTranslator(language, 'common')('save'),
  );
  expect(texts).toEqual(['Save', 'Speichern']);
});

test('applies the options of each call', () => {
  const t = getTranslator('en', 'planning');
  expect([1, 2].map((count) => t('streetCount', { count }))).toEqual(['1 street', '2 streets']);
});

test('puts the prefix before a key', () => {
  expect(getTranslator('en', 'common', 'tabs')('Calendar')).toBe('Calendar');
});
