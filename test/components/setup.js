require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes lacks these, so the app and its libraries must work without them.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

// i18next would otherwise show the key itself.
require('../../src/services/language/i18n').i18n.options.parseMissingKeyHandler = (key) => {
  throw new Error(`No translation matches the key ${key}.`);
};

// Reanimated finishes starting on a real frame, so the clock is faked only after that, and only once.
beforeAll(async () => {
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  jest.useFakeTimers();
});
