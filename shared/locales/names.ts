import type { Language } from './resources';

export interface BilingualName {
  nameAr: string;
  nameEn: string;
}

/** Returns the name in `language`. An English name is optional. */
export function getPrimaryName({ nameAr, nameEn }: BilingualName, language: Language): string {
  return language === 'en' && nameEn ? nameEn : nameAr;
}

/** Returns the name that getPrimaryName did not, or an empty string. */
export function getSecondaryName({ nameAr, nameEn }: BilingualName, language: Language): string {
  return language === 'en' && nameEn ? nameAr : nameEn;
}
