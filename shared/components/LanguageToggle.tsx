import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeLanguage, useLanguage } from '../hooks/useLanguage';
import { Chip } from './Chip';

export function LanguageToggle(): ReactNode {
  const { t } = useTranslation();
  const otherLanguage = useLanguage() === 'ar' ? 'en' : 'ar';
  const changeLanguage = useChangeLanguage();
  return (
    <Chip icon="web" label={t(`common.languages.${otherLanguage}`)} onPress={() => changeLanguage.run(otherLanguage)} />
  );
}
