import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Locale } from 'expo-localization';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { i18n } from '@/i18n';
import { FALLBACK_LANGUAGE, isSupportedLanguage } from '@/i18n/languages';
import type { Language } from '@/i18n/languages';

const STORAGE_KEY = 'language';

interface LanguageState {
  isLoaded: boolean;
  deviceLanguage: Language;
  /** The choice in the picker. Null follows `deviceLanguage`. */
  selectedLanguage: Language | null;
  /** `locales` is in the user's order of preference. */
  setDeviceLocales: (locales: Locale[]) => void;
  loadSelection: () => Promise<void>;
  /** Applies `language` immediately. Rejects if the choice could not be persisted. */
  selectLanguage: (language: Language | null) => Promise<void>;
}

export type LanguageStore = StoreApi<LanguageState>;

export function createLanguageStore(): LanguageStore {
  const store = createStore<LanguageState>((setState) => ({
    isLoaded: false,
    deviceLanguage: FALLBACK_LANGUAGE,
    selectedLanguage: null,

    setDeviceLocales(locales) {
      const languageCodes = locales.map(({ languageCode }) => languageCode);
      setState({ deviceLanguage: languageCodes.find(isSupportedLanguage) ?? FALLBACK_LANGUAGE });
    },

    async loadSelection() {
      // A failed read must not block the launch, since Home has the emergency number.
      const storedValue = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
      const selectedLanguage = isSupportedLanguage(storedValue) ? storedValue : null;
      setState({ isLoaded: true, selectedLanguage });
    },

    async selectLanguage(language) {
      setState({ selectedLanguage: language });
      if (language) await AsyncStorage.setItem(STORAGE_KEY, language);
      else await AsyncStorage.removeItem(STORAGE_KEY);
    },
  }));

  // Subscribed before any component, so the first frame is already in the right language.
  store.subscribe(({ selectedLanguage, deviceLanguage }) => {
    void i18n.changeLanguage(selectedLanguage ?? deviceLanguage);
  });
  return store;
}
