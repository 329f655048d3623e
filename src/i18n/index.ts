import {createInstance, type i18n as I18n} from 'i18next';
import type {Language} from './languages';
import de from './translations/de.json';
import en from './translations/en.json';
import fr from './translations/fr.json';
import hu from './translations/hu.json';
import it from './translations/it.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const TRANSLATIONS: Record<Language, typeof en> = {en, fr, de, it, hu};

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {[language]: {translation: TRANSLATIONS[language]}},
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
