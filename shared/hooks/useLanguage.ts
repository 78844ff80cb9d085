import { useTranslation } from 'react-i18next';

import {
  applyLayoutDirection,
  type LanguagePreference,
  resolveLanguage,
  saveLanguagePreference,
} from '../locales/language';
import type { Language } from '../locales/resources';
import { type Action, useAction } from './useAction';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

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
