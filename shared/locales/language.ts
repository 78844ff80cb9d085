import type { PlatformServices } from '../platform/PlatformServices';
import type { Language } from './resources';

export type LanguagePreference = Language | 'device';

const PREFERENCE_KEY = 'language';
const RELOAD_GUARD_KEY = 'reloadedForLanguage';

export async function loadLanguagePreference(platform: PlatformServices): Promise<LanguagePreference> {
  const stored = await platform.keyValueStorage.getItem(PREFERENCE_KEY);
  return isLanguage(stored) ? stored : 'device';
}

export function saveLanguagePreference(platform: PlatformServices, preference: LanguagePreference): Promise<void> {
  return platform.keyValueStorage.setItem(PREFERENCE_KEY, preference);
}

export function resolveLanguage(platform: PlatformServices, preference: LanguagePreference): Language {
  if (preference !== 'device') return preference;
  const languageCodes = platform.app.getDeviceLanguages().map(tag => tag.split('-')[0]);
  return languageCodes.find(isLanguage) ?? 'ar';
}

/** Reloads the app if `language` needs the other layout direction. */
export async function applyLayoutDirection(
  { app, keyValueStorage }: PlatformServices,
  language: Language
): Promise<void> {
  const isRightToLeft = language === 'ar';
  if (app.isRightToLeft() === isRightToLeft) return keyValueStorage.removeItem(RELOAD_GUARD_KEY);
  app.setRightToLeft(isRightToLeft);
  // A host that resets the direction on every start, as Expo Go can, would otherwise reload forever.
  if ((await keyValueStorage.getItem(RELOAD_GUARD_KEY)) === language) return;
  await keyValueStorage.setItem(RELOAD_GUARD_KEY, language);
  await app.reload();
}

function isLanguage(code: string | null | undefined): code is Language {
  return code === 'ar' || code === 'en';
}
