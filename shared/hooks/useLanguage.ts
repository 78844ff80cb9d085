import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/useServices';
import {
  applyLayoutDirection,
  type LanguagePreference,
  loadLanguagePreference,
  resolveLanguage,
  saveLanguagePreference,
} from '../locales/language';
import type { Language } from '../locales/resources';
import { type Action, useAction } from './useAction';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useLanguagePreference(): LanguagePreference {
  const { platform } = useServices();
  return (
    useQuery({ queryKey: ['languagePreference'], queryFn: () => loadLanguagePreference(platform) }).data ?? 'device'
  );
}

/** A change of direction reloads the app. The cart is in the database, and the session stays unlocked. */
export function useChangeLanguage(): Action<LanguagePreference> {
  const { i18n } = useTranslation();
  return useAction(async ({ platform, session }, preference: LanguagePreference) => {
    const language = resolveLanguage(platform, preference);
    await saveLanguagePreference(platform, preference);
    if (language !== i18n.language) await session.allowUnlockedReload();
    await applyLayoutDirection(platform, language);
    await i18n.changeLanguage(language);
  });
}
