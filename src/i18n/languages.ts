export const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  hu: 'Magyar',
};

export type Language = keyof typeof LANGUAGE_NAMES;

function isLanguage(code: string): code is Language {
  return code in LANGUAGE_NAMES;
}

export const LANGUAGES = Object.keys(LANGUAGE_NAMES).filter(isLanguage);

/** The first supported code, or English. */
export function selectLanguage(preferredCodes: string[]): Language {
  return preferredCodes.find(isLanguage) ?? 'en';
}
