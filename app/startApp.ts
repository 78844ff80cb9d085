import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import type { i18n as Translator } from 'i18next';

import type { ServiceContext } from '@/shared/context/ServiceContext';
import { createTranslator } from '@/shared/locales/i18n';
import { applyLayoutDirection, loadLanguagePreference, resolveLanguage } from '@/shared/locales/language';
import type { PlatformServices } from '@/shared/platform/PlatformServices';
import { fontAssets } from '@/shared/theme/fontAssets';

import { getServiceContext } from './getServiceContext';

export interface StartedApp {
  context: ServiceContext;
  translator: Translator;
}

/** Everything that must finish before the first screen. */
export async function startApp(platform: PlatformServices): Promise<StartedApp> {
  const language = resolveLanguage(platform, await loadLanguagePreference(platform));
  await applyLayoutDirection(platform, language);
  const [context] = await Promise.all([
    getServiceContext(platform),
    loadFonts({ ...fontAssets, ...MaterialCommunityIcons.font }),
  ]);
  return { context, translator: createTranslator(language) };
}
