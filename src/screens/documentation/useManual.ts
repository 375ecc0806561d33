import { useTranslation } from 'react-i18next';
import { firstSpokenLanguage } from '../../services/language/languages';
import { readManual } from '../../services/manual/readManual';

/** The manual in the language of the interface. */
export function useManual() {
  const language = firstSpokenLanguage([useTranslation().i18n.language]);
  return { language, manual: readManual(language) };
}
