import type { ServiceContext } from '../store/ServiceContext';
import { i18n } from './i18n';
import { firstSpokenLanguage, type Language } from './languages';

/** Speaks the language chosen in Settings, or else the device's. */
export function startLanguage({ services, getState, onChange }: ServiceContext): void {
  function speak(choice: Language | 'device'): void {
    void i18n.changeLanguage(choice === 'device' ? firstSpokenLanguage(services.deviceLanguages) : choice);
  }
  speak(getState().settings.language);
  onChange((state) => state.settings.language, speak);
}
