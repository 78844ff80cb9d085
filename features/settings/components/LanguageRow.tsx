import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components/ListRow';
import { useChangeLanguage, useLanguage, useLanguagePreference } from '@/shared/hooks/useLanguage';

import { ChoiceSheet } from './ChoiceSheet';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const preference = useLanguagePreference();
  const changeLanguage = useChangeLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="web"
        title={t('common.language')}
        value={t(`common.languages.${language}`)}
        valueColor="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('common.language')}
          options={[
            { value: 'device', label: t('settings.deviceLanguage') },
            { value: 'ar', label: t('common.languages.ar') },
            { value: 'en', label: t('common.languages.en') },
          ]}
          selectedValue={preference}
          onSelect={changeLanguage.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
