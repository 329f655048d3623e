import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../i18n';
import {selectLanguage} from '../i18n/languages';
import {loadPreferences, type Preferences} from '../services/preferences';
import type {SettingsStore} from '../services/storage/SettingsStore';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';
import {useStore} from './useStore';

const PreferencesContext = createContext<SettingsStore<Preferences> | null>(
  null,
);

export function PreferencesProvider({children}: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store, setStore] = useState<SettingsStore<Preferences> | null>(null);

  useEffect(() => {
    loadPreferences(services).then(setStore);
  }, [services]);

  return (
    store && (
      <PreferencesContext value={store}>
        <LanguageProvider>{children}</LanguageProvider>
      </PreferencesContext>
    )
  );
}

export function usePreferences(): [
  Preferences,
  (changes: Partial<Preferences>) => void,
] {
  const store = useRequiredContext(PreferencesContext, 'PreferencesProvider');
  return [useStore(store), store.update];
}

function LanguageProvider({children}: PropsWithChildren): ReactNode {
  const {deviceLocale} = useServices();
  const [preferences] = usePreferences();
  const language = selectLanguage([
    preferences.language,
    ...deviceLocale.getLanguageCodes(),
  ]);
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
