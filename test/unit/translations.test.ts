import cloneDeepWith from 'lodash-es/cloneDeepWith';
import { i18n } from '../../src/services/language/i18n';
import { firstSpokenLanguage, LANGUAGES } from '../../src/services/language/languages';

const placeholdersOf = (language) =>
  cloneDeepWith(i18n.getResourceBundle(language, 'translation'), (text) =>
    typeof text === 'string' ? [...new Set(text.match(/{{\w+/g))].sort() : undefined,
  );

test.each(LANGUAGES.slice(1))('%s has every text, with the same placeholders', (language) => {
  expect(placeholdersOf(language)).toEqual(placeholdersOf('en'));
});

test.each([
  [['de-AT'], 'de'],
  [['pt-BR', 'FR_ca', 'en'], 'fr'],
  [['est', 'ja'], 'en'],
  [[], 'en'],
])('a device set to %j speaks %s', (tags, language) => {
  expect(firstSpokenLanguage(tags)).toBe(language);
});
