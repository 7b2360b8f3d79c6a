import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { LanguageStore } from '@/store/languageStore';

/** Supplies `store` with the device locales and the stored choice. Returns true once loaded. */
export function useLanguageSync(store: LanguageStore): boolean {
  const locales = useLocales();

  useEffect(() => store.getState().setDeviceLocales(locales), [locales, store]);
  useEffect(() => void store.getState().loadSelection(), [store]);

  return useStore(store, ({ isLoaded }) => isLoaded);
}
