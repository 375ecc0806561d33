import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from '../../../assets/translations/common.json';
import parameters from '../../../assets/translations/parameters.json';
import main from '../../../assets/translations/main.json';
import presets from '../../../assets/translations/presets.json';
import settings from '../../../assets/translations/settings.json';
import source from '../../../assets/translations/source.json';
import manual from '../../../assets/translations/manual.json';
import midi from '../../../assets/translations/midi.json';
import stage from '../../../assets/translations/stage.json';
import { LANGUAGES, type Language } from './languages';

const translationOf = <Tongue extends Language>(language: Tongue) => ({
  common: common[language],
  parameters: parameters[language],
  main: main[language],
  presets: presets[language],
  settings: settings[language],
  source: source[language],
  manual: manual[language],
  midi: midi[language],
  stage: stage[language],
});

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof translationOf<'en'>> };
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: translationOf(language) }]),
  ),
  // Translations go into Text elements, never into markup, so escaping would show as entities.
  interpolation: { escapeValue: false },
});
